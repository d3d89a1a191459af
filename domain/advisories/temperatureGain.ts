import { getPressureDrop, getTemperatureDrop } from "./gasLaw";
import { getSampleAt, type TireHistory } from "./tireHistory";

const WARM_UP_WINDOW_MS = 20 * 60_000;
const MIN_PRESSURE_RISE = 0.03;
/** A sensor on the valve reports at least a quarter of the air's temperature change. */
const MAX_GAIN = 4;

/** The largest rises that a sensor has reported within one window, as fractions. */
export interface WarmUp {
  pressureRise: number;
  temperatureRise: number;
}

export function updateWarmUp(warmUp: WarmUp, tire: TireHistory): WarmUp {
  const start = getSampleAt(tire, tire.latest.at - WARM_UP_WINDOW_MS);
  return {
    pressureRise: Math.max(warmUp.pressureRise, -getPressureDrop(start, tire.smoothed)),
    temperatureRise: Math.max(warmUp.temperatureRise, -getTemperatureDrop(start, tire.smoothed)),
  };
}

/** Returns the change of the air's temperature per degree that the sensor reports. */
export function getTemperatureGain({ pressureRise, temperatureRise }: WarmUp): number {
  if (pressureRise < MIN_PRESSURE_RISE) return MAX_GAIN;
  return Math.min(MAX_GAIN, pressureRise / temperatureRise);
}
