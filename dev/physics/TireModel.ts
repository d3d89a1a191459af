import { millisecondsInMinute } from "date-fns/constants";
import { ATMOSPHERIC_KPA, convertToKelvin } from "@/domain/advisories/gasLaw";
import type { PositionParts } from "@/domain/positions";

export interface DrivingConditions {
  ambientC: number;
  isMoving: boolean;
  /** The fraction of the rolling warm-up that road spray removes; 0 on a dry road. */
  rainCoolingFraction: number;
  /** The steady-state temperature rise from sunshine on each side. */
  sunHeatC: Record<PositionParts["side"], number>;
}

export interface TireParameters extends Pick<PositionParts, "side" | "slot"> {
  /** Gauge pressure at the initial ambient temperature. */
  coldKpa: number;
  /** The steady-state temperature rise from rolling. */
  warmUpC: number;
  timeConstantMs: number;
}

// The outer tire of a dual pair shades the inner one.
const INNER_SUN_FRACTION = 0.3;

/** Returns `value` after a first-order lag has moved it toward `target` for `elapsedMs`. */
export function applyLag(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number,
): number {
  return target + (value - target) * Math.exp(-elapsedMs / timeConstantMs);
}

/** An ideal gas in a constant volume, whose temperature lags behind its heat sources. */
export class TireModel {
  leakKpaPerMinute = 0;
  /** The steady-state temperature rise from a dragging brake, while moving. */
  brakeHeatC = 0;
  tempC: number;
  /** Gauge pressure. Assigning it adds or releases air. */
  kpa: number;

  constructor(
    readonly parameters: TireParameters,
    ambientC: number,
  ) {
    this.tempC = ambientC;
    this.kpa = parameters.coldKpa;
  }

  advanceTime(elapsedMs: number, conditions: DrivingConditions): void {
    const targetC = this.getSteadyStateTempC(conditions);
    const tempC = applyLag(this.tempC, targetC, elapsedMs, this.parameters.timeConstantMs);
    const pressureRatio = convertToKelvin(tempC) / convertToKelvin(this.tempC);
    const absoluteKpa = (this.kpa + ATMOSPHERIC_KPA) * pressureRatio;
    const leakedKpa = (this.leakKpaPerMinute * elapsedMs) / millisecondsInMinute;
    this.tempC = tempC;
    this.kpa = Math.max(0, absoluteKpa - ATMOSPHERIC_KPA - leakedKpa);
  }

  private getSteadyStateTempC(conditions: DrivingConditions): number {
    const { side, slot, warmUpC } = this.parameters;
    const sunHeatC = conditions.sunHeatC[side] * (slot === "inner" ? INNER_SUN_FRACTION : 1);
    const rollingHeatC = warmUpC * (1 - conditions.rainCoolingFraction) + this.brakeHeatC;
    return conditions.ambientC + sunHeatC + (conditions.isMoving ? rollingHeatC : 0);
  }
}
