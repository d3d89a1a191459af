import type { PressureWindow } from "./pressureWindows";

/** Tires of one axle warm up at rates that differ by up to this factor. */
const MAX_WARM_UP_RATIO = 1.5;
/** Limits how far a hot or inflated tire desensitizes the leak detector. */
const MAX_EXCESS_RISE = 0.03;
const DECAY_TIME_CONSTANT_MS = 60 * 60_000;

/**
 * The peak pressure rise that the rest of the axle did not share, as a fraction. It shows local
 * heat, from sun or a dragging brake, which the tire can lose again without a leak.
 */
export interface ExcessRise {
  peak: number;
  at: number;
}

export const INITIAL_EXCESS_RISE: ExcessRise = { peak: 0, at: -Infinity };

export function getDecayedRise({ peak, at }: ExcessRise, now: number): number {
  // The clamp keeps a clock that was set back from amplifying the peak.
  return peak * Math.exp(-Math.max(0, now - at) / DECAY_TIME_CONSTANT_MS);
}

export function updateExcessRise(
  excessRise: ExcessRise,
  { drop, axleDrop }: PressureWindow,
  now: number,
): ExcessRise {
  const axleRise = Math.max(0, -axleDrop);
  const rise = Math.min(MAX_EXCESS_RISE, -drop - MAX_WARM_UP_RATIO * axleRise);
  return rise > getDecayedRise(excessRise, now) ? { peak: rise, at: now } : excessRise;
}
