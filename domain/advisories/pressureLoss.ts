import type { Advisory } from "./advisory";
import { ATMOSPHERIC_KPA, getPressureDrop } from "./gasLaw";
import type { PressureWindow } from "./pressureWindows";
import type { Sample } from "./tireHistory";

// Drops and margins are fractions of absolute pressure: 0.01 is about 1.2 psi in a truck tire.
const NOISE_MARGIN = 0.0137;
/** Sensor noise does not shrink with the pressure, so a low-pressure tire needs a floor. */
const MIN_NOISE_MARGIN_KPA = 10;
const MARGIN_PER_COOLING_DROP = 0.65;
const MARGIN_PER_WARM_UP_RISE = 0.3;
/** The fastest that tires cool, which peers that have not reported since cannot show. */
const MARGIN_PER_PEER_AGE_MINUTE = 0.008;
const FAST_LEAK_DROP_KPA = 20;

/**
 * Reports a leak if, in any of `windows` (shortest first), the pressure has dropped by a margin
 * more than cooling explains. The margin grows while temperatures change, and with
 * `peerAgeMinutes`, the age of the newest readings from other tires.
 */
export function detectPressureLoss(
  reading: Sample,
  windows: readonly PressureWindow[],
  peerAgeMinutes: number,
): Advisory | null {
  const noiseMargin = Math.max(
    NOISE_MARGIN,
    MIN_NOISE_MARGIN_KPA / (reading.kpa + ATMOSPHERIC_KPA),
  );
  const peerAgeMargin = MARGIN_PER_PEER_AGE_MINUTE * peerAgeMinutes;
  let thermalMargin = 0;
  for (const window of windows) {
    thermalMargin = Math.max(
      thermalMargin,
      MARGIN_PER_COOLING_DROP * window.coolingDrop,
      MARGIN_PER_WARM_UP_RISE * -window.coolingDrop,
    );
    const margin = Math.hypot(noiseMargin, thermalMargin, peerAgeMargin);
    if (window.drop > window.coolingDrop + margin) return createAdvisory(reading, window);
  }
  const [shortestWindow] = windows;
  return shortestWindow && isFastLeak(reading, shortestWindow)
    ? createAdvisory(reading, shortestWindow)
    : null;
}

/** Tests the unsmoothed `reading`, because smoothing would delay a fast leak by one report. */
function isFastLeak(reading: Sample, { start, coolingDrop }: PressureWindow): boolean {
  if (start.kpa - reading.kpa < FAST_LEAK_DROP_KPA) return false;
  return getPressureDrop(start, reading) > coolingDrop + NOISE_MARGIN;
}

function createAdvisory(reading: Sample, { start, drop, axleDrop }: PressureWindow): Advisory {
  const leakDrop = Math.max(drop, getPressureDrop(start, reading)) - axleDrop;
  const lostKpa = leakDrop * (start.kpa + ATMOSPHERIC_KPA);
  const minutes = Math.max(1, (reading.at - start.at) / 60_000);
  return { type: "pressureLoss", kpaPerMinute: lostKpa / minutes };
}
