import { interpolateSample, type Sample } from "./tireHistory";

/** A sensor repeats each measurement in a burst of packets, which would measure no noise. */
const MIN_READING_INTERVAL_MS = 20_000;
/** A larger residual is a real pressure change, such as a puncture. */
const MAX_RESIDUAL_KPA = 6;
/** A residual also contains half of the noise of each neighbor: 1 + 0.5² + 0.5². */
const RESIDUAL_VARIANCE_FACTOR = 1.5;
const MAX_SAMPLE_COUNT = 60;
/** A sensor that reports a constant value still has its quantization error. */
const MIN_NOISE_KPA = 1;

export interface SensorNoise {
  /** A running mean, in kPa². */
  variance: number;
  sampleCount: number;
  /** The last two readings that were used, oldest first. */
  readings: readonly Sample[];
}

export const INITIAL_SENSOR_NOISE: SensorNoise = { variance: 4.5, sampleCount: 3, readings: [] };

/** Adds the previous reading's residual from the straight line between its two neighbors. */
export function updateSensorNoise(noise: SensorNoise, reading: Sample): SensorNoise {
  const first = noise.readings.at(-2);
  const middle = noise.readings.at(-1);
  if (middle && reading.at - middle.at < MIN_READING_INTERVAL_MS) return noise;
  if (!first || !middle) return { ...noise, readings: [...noise.readings, reading] };

  const expectedKpa = interpolateSample(first, reading, middle.at).kpa;
  const residualKpa = Math.min(MAX_RESIDUAL_KPA, Math.abs(middle.kpa - expectedKpa));
  const sampleVariance = residualKpa ** 2 / RESIDUAL_VARIANCE_FACTOR;
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, noise.sampleCount + 1);
  const variance = noise.variance + (sampleVariance - noise.variance) / sampleCount;
  return { variance, sampleCount, readings: [middle, reading] };
}

/** Returns the standard deviation of one pressure reading. */
export function getNoiseKpa({ variance }: SensorNoise): number {
  return Math.max(MIN_NOISE_KPA, Math.sqrt(variance));
}
