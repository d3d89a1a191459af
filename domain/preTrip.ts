import type { TireSnapshot } from "./tires";
import { ADVISORY_TITLES, formatTireStatus } from "./tireText";

export interface PreTripResult {
  status: "attention" | "checking" | "ready";
  /** Tires with a finding, plus failed alert checks. */
  problemCount: number;
  waitingCount: number;
}

/** Returns what the driver should check on `tire`: its state first, then its advisories. */
export function listTireFindings(tire: TireSnapshot): string[] {
  const advisoryFindings = tire.advisories.map(({ type }) => ADVISORY_TITLES[type]);
  if (tire.state !== "ok" && !tire.isWaiting) return [formatTireStatus(tire), ...advisoryFindings];
  if (tire.hasOpenAlarm) return ["Alarm still open", ...advisoryFindings];
  return advisoryFindings;
}

/** Returns the `tires` that have a finding: open alarms first, otherwise in the given order. */
export function listTiresWithFindings(tires: readonly TireSnapshot[]): TireSnapshot[] {
  return [
    ...tires.filter((tire) => tire.hasOpenAlarm),
    ...tires.filter((tire) => !tire.hasOpenAlarm && listTireFindings(tire).length > 0),
  ];
}

/** A problem is reported at once; "ready" requires a reading from every tire. */
export function evaluatePreTrip(
  tires: readonly TireSnapshot[],
  failedAlertCheckCount: number,
): PreTripResult {
  const counts = {
    problemCount: listTiresWithFindings(tires).length + failedAlertCheckCount,
    waitingCount: tires.filter((tire) => tire.isWaiting).length,
  };
  if (counts.problemCount > 0) return { status: "attention", ...counts };
  return { status: counts.waitingCount > 0 ? "checking" : "ready", ...counts };
}
