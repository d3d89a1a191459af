import { millisecondsInMinute } from "date-fns/constants";
import type { Reading } from "@/domain/model";

const SAMPLE_INTERVAL_MS = millisecondsInMinute / 2;
const MAX_SAMPLE_COUNT = 100;

export type Sample = Pick<Reading, "at" | "kpa" | "tempC">;

/**
 * A tire's readings, resampled at a fixed interval so that memory and look-up time do not depend
 * on how often its sensor reports.
 */
export interface TireHistory {
  readonly samples: readonly Sample[];
  readonly latest: Sample;
}

function interpolateSample(start: Sample, end: Sample, at: number): Sample {
  if (at >= end.at) return end;
  if (at <= start.at) return start;
  const fraction = (at - start.at) / (end.at - start.at);
  return {
    at,
    kpa: start.kpa + fraction * (end.kpa - start.kpa),
    tempC: start.tempC + fraction * (end.tempC - start.tempC),
  };
}

/** Returns `history` extended to `reading`. A null `history` starts a new one. */
export function extendHistory(history: TireHistory | null, reading: Sample): TireHistory {
  if (!history) return { samples: [reading], latest: reading };
  const { samples, latest } = history;
  const newSamples: Sample[] = [];
  const lastSampleAt = (samples.at(-1) ?? latest).at;
  for (let at = lastSampleAt + SAMPLE_INTERVAL_MS; at <= reading.at; at += SAMPLE_INTERVAL_MS) {
    newSamples.push(interpolateSample(latest, reading, at));
  }
  if (newSamples.length === 0) return { samples, latest: reading };
  return { samples: samples.concat(newSamples).slice(-MAX_SAMPLE_COUNT), latest: reading };
}

/** Returns the interpolated sample at time `at`, clamped to the time span of `history`. */
export function getSampleAt({ samples, latest }: TireHistory, at: number): Sample {
  if (at >= latest.at) return latest;
  const first = samples[0] ?? latest;
  const index = Math.max(0, Math.floor((at - first.at) / SAMPLE_INTERVAL_MS));
  return interpolateSample(samples[index] ?? latest, samples[index + 1] ?? latest, at);
}

/**
 * Returns the sample of `history` to compare with the latest reading of `other`. Tires warm up
 * within minutes, so a reading is not comparable with a much older one.
 */
export function getAlignedSample(history: TireHistory, other: TireHistory): Sample {
  const skewMs = history.latest.at - other.latest.at;
  return skewMs <= millisecondsInMinute ? history.latest : getSampleAt(history, other.latest.at);
}
