import type { Advisory } from "./advisory";
import { ATMOSPHERIC_KPA, getPressureDrop } from "./gasLaw";
import type { PressureWindow, PressureWindows } from "./pressureWindows";
import type { Sample } from "./tireHistory";

// Drops and margins are fractions of absolute pressure: 0.01 is about 1.2 psi in a truck tire.
const BASE_MARGIN = 0.011;
const NOISE_STANDARD_DEVIATIONS = 3.7;
const MARGIN_PER_THERMAL_CHANGE = 0.3;
/** The fastest that tires cool, which peers that have not reported since cannot show. */
const MARGIN_PER_PEER_AGE_MINUTE = 0.007;
/** 3 psi, less the noise that smoothing removed from the window's start. */
const FAST_LEAK_DROP_KPA = 18;
const FAST_LEAK_MARGIN = 0.012;
const FAST_LEAK_COOLING_FACTOR = 1.5;

/** What can make a sealed tire drop by more than the cooling estimate. */
interface ErrorSources {
  /** The standard deviation of the sensor's readings. */
  noiseKpa: number;
  /** The tire's recent rise beyond that of its axle, as a fraction. */
  excessRise: number;
  /** The age of the newest readings from other tires. */
  peerAgeMinutes: number;
}

/** Reports a leak if, in any of `windows`, the drop exceeds the cooling estimate by a margin. */
export function detectPressureLoss(
  reading: Sample,
  windows: PressureWindows,
  { noiseKpa, excessRise, peerAgeMinutes }: ErrorSources,
): Advisory | null {
  // The cooling estimate lags by up to 5 minutes: one report interval, or the thermometer's lag.
  const coolingLagMargin = Math.max(0, windows[5].coolingDrop);
  const commonMargin = Math.hypot(
    BASE_MARGIN,
    (NOISE_STANDARD_DEVIATIONS * noiseKpa) / (reading.kpa + ATMOSPHERIC_KPA),
    excessRise,
    MARGIN_PER_PEER_AGE_MINUTE * peerAgeMinutes,
    coolingLagMargin,
  );
  for (const window of Object.values(windows)) {
    const margin = Math.hypot(commonMargin, MARGIN_PER_THERMAL_CHANGE * window.coolingDrop);
    if (window.drop > window.coolingDrop + margin) return createAdvisory(reading, window);
  }
  if (!isFastLeak(reading, windows[2])) return null;
  return createAdvisory(reading, {
    ...windows[2],
    drop: getPressureDrop(windows[2].start, reading),
  });
}

/** Tests the unsmoothed `reading`, because smoothing would delay a fast leak by one report. */
function isFastLeak(reading: Sample, { start, coolingDrop }: PressureWindow): boolean {
  if (start.kpa - reading.kpa < FAST_LEAK_DROP_KPA) return false;
  const maxCoolingDrop = FAST_LEAK_COOLING_FACTOR * coolingDrop;
  return getPressureDrop(start, reading) > maxCoolingDrop + FAST_LEAK_MARGIN;
}

function createAdvisory(reading: Sample, { start, drop, axleDrop }: PressureWindow): Advisory {
  const lostKpa = (drop - axleDrop) * (start.kpa + ATMOSPHERIC_KPA);
  const minutes = Math.max(1, (reading.at - start.at) / 60_000);
  return { type: "pressureLoss", kpaPerMinute: lostKpa / minutes };
}
