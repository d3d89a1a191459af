import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { SeededRandom } from "./SeededRandom";
import type { DrivingConditions } from "./TireModel";

export const SHIFT_DURATION_MS = 8 * millisecondsInHour;

const AMBIENT_DRIFT_C = 8;
const NO_SUN = { left: 0, right: 0 };

interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface ShiftPlan {
  startAmbientC: number;
  ambientDriftC: number;
  stops: TimeSpan[];
  rain: TimeSpan & { coolingFraction: number };
  sun: TimeSpan & { heatC: DrivingConditions["sunHeatC"] };
}

function drawTimeSpan(random: SeededRandom, minMinutes: number, maxMinutes: number): TimeSpan {
  const durationMs = random.drawUniform(minMinutes, maxMinutes) * millisecondsInMinute;
  const startMs = random.drawUniform(0, SHIFT_DURATION_MS - durationMs);
  return { startMs, endMs: startMs + durationMs };
}

/** Draws the weather and the stops of one shift. Rain and sun start and end abruptly. */
export function drawShiftPlan(random: SeededRandom): ShiftPlan {
  return {
    startAmbientC: random.drawUniform(-15, 35),
    ambientDriftC: random.drawItem([-AMBIENT_DRIFT_C, AMBIENT_DRIFT_C]),
    stops: Array.from({ length: random.drawItem([2, 3, 4]) }, () => drawTimeSpan(random, 10, 60)),
    rain: {
      ...drawTimeSpan(random, 20, 120),
      coolingFraction: random.drawBoolean(0.5) ? random.drawUniform(0.3, 0.6) : 0,
    },
    sun: {
      ...drawTimeSpan(random, 60, 300),
      heatC: { ...NO_SUN, [random.drawItem(["left", "right"])]: random.drawUniform(2, 8) },
    },
  };
}

function includesTime(span: TimeSpan, elapsedMs: number): boolean {
  return elapsedMs >= span.startMs && elapsedMs < span.endMs;
}

export function getDrivingConditions(plan: ShiftPlan, elapsedMs: number): DrivingConditions {
  return {
    ambientC: plan.startAmbientC + plan.ambientDriftC * Math.min(1, elapsedMs / SHIFT_DURATION_MS),
    isMoving: !plan.stops.some((stop) => includesTime(stop, elapsedMs)),
    rainCoolingFraction: includesTime(plan.rain, elapsedMs) ? plan.rain.coolingFraction : 0,
    sunHeatC: includesTime(plan.sun, elapsedMs) ? plan.sun.heatC : NO_SUN,
  };
}
