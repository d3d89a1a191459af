import type { Reading } from "@/domain/model";

export const SAMPLE_INTERVAL_MS = 30_000;
/** Covers 30 minutes. */
const MAX_SAMPLE_COUNT = 61;
const MAX_INTERPOLATED_GAP_MS = 25 * 60_000;
const SMOOTHING_TIME_CONSTANT_MS = 36_000;
/** A larger change between readings is not noise, so it is not smoothed. */
const MAX_NOISE_KPA = 20;
const MAX_COMPARABLE_SKEW_MS = 60_000;

export type Sample = Pick<Reading, "at" | "kpa" | "tempC">;

export interface TireHistory {
  readonly latest: Sample;
  /** `latest` with sensor noise filtered out. */
  readonly smoothed: Sample;
  /** Smoothed values at a fixed interval, so that cost does not depend on the report rate. */
  readonly samples: readonly Sample[];
}

function blendSamples(start: Sample, end: Sample, endWeight: number, at: number): Sample {
  return {
    at,
    kpa: start.kpa + endWeight * (end.kpa - start.kpa),
    tempC: start.tempC + endWeight * (end.tempC - start.tempC),
  };
}

export function interpolateSample(start: Sample, end: Sample, at: number): Sample {
  if (at >= end.at) return end;
  if (at <= start.at) return start;
  return blendSamples(start, end, (at - start.at) / (end.at - start.at), at);
}

function smoothReading(previous: Sample, reading: Sample): Sample {
  const isNoise = Math.abs(reading.kpa - previous.kpa) <= MAX_NOISE_KPA;
  const decay = isNoise ? Math.exp((previous.at - reading.at) / SMOOTHING_TIME_CONSTANT_MS) : 0;
  return blendSamples(previous, reading, 1 - decay, reading.at);
}

/** Returns `history` extended to `reading`. A null `history` or a long gap starts a new one. */
export function extendHistory(history: TireHistory | null, reading: Sample): TireHistory {
  if (!history || reading.at - history.latest.at > MAX_INTERPOLATED_GAP_MS) {
    return { latest: reading, smoothed: reading, samples: [reading] };
  }
  const smoothed = smoothReading(history.smoothed, reading);
  const samples = history.samples.slice();
  const lastSampleAt = (samples.at(-1) ?? reading).at;
  for (let at = lastSampleAt + SAMPLE_INTERVAL_MS; at <= reading.at; at += SAMPLE_INTERVAL_MS) {
    samples.push(interpolateSample(history.smoothed, smoothed, at));
  }
  return { latest: reading, smoothed, samples: samples.slice(-MAX_SAMPLE_COUNT) };
}

/** Returns the smoothed sample at time `at`, clamped to the time span of the history. */
export function getSampleAt({ samples, smoothed }: TireHistory, at: number): Sample {
  const first = samples[0] ?? smoothed;
  const index = Math.max(0, Math.floor((at - first.at) / SAMPLE_INTERVAL_MS));
  return interpolateSample(samples[index] ?? smoothed, samples[index + 1] ?? smoothed, at);
}

/**
 * Returns the sample of `history` to compare with the latest reading of `other`. Tires warm up
 * within minutes, so a reading is not comparable with a much older one.
 */
export function getAlignedSample(history: TireHistory, other: TireHistory): Sample {
  const skewMs = history.latest.at - other.latest.at;
  return skewMs <= MAX_COMPARABLE_SKEW_MS ? history.latest : getSampleAt(history, other.latest.at);
}
