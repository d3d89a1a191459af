import type { AdvisoryType } from "./advisories/advisory";
import { formatCount } from "./text";
import type { TireSnapshot } from "./tires";

export interface TireSummary {
  /** The most urgent condition among the tires. */
  level: "alarm" | "warn" | "noSignal" | "waiting" | "noSensors" | "ok";
  /** Names the two most urgent conditions, such as "1 alarm, 1 warning". */
  headline: string;
  boundCount: number;
  reportingCount: number;
  foregroundOnlyCount: number;
}

interface Condition {
  level: TireSummary["level"];
  singular: string;
  plural: string;
  matchesTire: (tire: TireSnapshot) => boolean;
}

const HEADLINE_CONDITION_COUNT = 2;

export function hasAdvisory(tire: TireSnapshot, type: AdvisoryType): boolean {
  return tire.advisories.some((advisory) => advisory.type === type);
}

export function hasNoSignal(tire: TireSnapshot): boolean {
  return tire.state === "stale" && !tire.isWaiting;
}

function createAdvisoryCondition(type: AdvisoryType, singular: string, plural: string): Condition {
  const matchesTire = (tire: TireSnapshot): boolean =>
    !tire.hasOpenAlarm && hasAdvisory(tire, type);
  return { level: "warn", singular, plural, matchesTire };
}

/** Ordered from most to least urgent. */
const CONDITIONS: Condition[] = [
  {
    level: "alarm",
    singular: "alarm",
    plural: "alarms",
    matchesTire: (tire) => tire.hasOpenAlarm || tire.state === "alarm",
  },
  createAdvisoryCondition("pressureLoss", "tire losing air", "tires losing air"),
  createAdvisoryCondition("wheelOverTemperature", "tire running hot", "tires running hot"),
  {
    level: "warn",
    singular: "warning",
    plural: "warnings",
    matchesTire: (tire) => !tire.hasOpenAlarm && tire.state === "warn",
  },
  {
    level: "noSignal",
    singular: "tire has no signal",
    plural: "tires have no signal",
    matchesTire: hasNoSignal,
  },
  createAdvisoryCondition("dualMismatch", "uneven pair", "uneven pairs"),
  createAdvisoryCondition("lowBattery", "low battery", "low batteries"),
];

function describeTires(
  boundTires: readonly TireSnapshot[],
): Pick<TireSummary, "level" | "headline"> {
  if (boundTires.length === 0) return { level: "noSensors", headline: "No sensors assigned" };
  const conditions = CONDITIONS.filter((condition) => boundTires.some(condition.matchesTire));
  const [mostUrgent] = conditions;
  if (mostUrgent) {
    const phrases = conditions
      .slice(0, HEADLINE_CONDITION_COUNT)
      .map(({ matchesTire, singular, plural }) =>
        formatCount(boundTires.filter(matchesTire).length, singular, plural),
      );
    return { level: mostUrgent.level, headline: phrases.join(", ") };
  }
  if (boundTires.some((tire) => tire.isWaiting)) {
    return { level: "waiting", headline: "Waiting for sensors" };
  }
  return { level: "ok", headline: "All tires OK" };
}

export function summarizeTires(tires: readonly TireSnapshot[]): TireSummary {
  const boundTires = tires.filter((tire) => tire.state !== "unbound");
  return {
    ...describeTires(boundTires),
    boundCount: boundTires.length,
    reportingCount: boundTires.filter((tire) => tire.state !== "stale").length,
    foregroundOnlyCount: boundTires.filter((tire) => tire.isForegroundOnly).length,
  };
}
