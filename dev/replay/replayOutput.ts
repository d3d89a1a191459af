import type { PhoneOutput } from "@/dev/fakes/phoneEnvironment";
import type { TireSnapshot } from "@/domain/tires";
import { hasAdvisory } from "@/domain/tireSummary";
import type { AlarmEvent } from "@/services/monitor/AlarmTracker";
import type { TireChange } from "@/services/monitor/TireStores";

/** One output line without its `file` and `elapsedMs`. */
export type OutputFields = { type: string } & Record<string, string | number | boolean | null>;

const PRINTED_TRANSITIONS: AlarmEvent["transition"][] = [
  "raised",
  "escalated",
  "acknowledged",
  "cleared",
];

export function describePhoneOutput(output: PhoneOutput): OutputFields[] {
  switch (output.type) {
    case "tone":
      return [{ type: "tone" }];
    case "speech":
      return [{ type: "speech", text: output.text }];
    case "dongle":
      return [{ type: "dongle", code: output.code }];
    case "notification":
      return [{ type: "notification", title: output.title, body: output.body }];
    default:
      return [];
  }
}

export function describeAlarmEvent({ transition, alarm }: AlarmEvent): OutputFields[] {
  if (!PRINTED_TRANSITIONS.includes(transition)) return [];
  const { position, reason, value } = alarm.record;
  return [
    { type: "alarm", transition, unitNumber: alarm.tire.unitNumber, position, reason, value },
  ];
}

export function describeNewAdvisories({ previous, current }: TireChange): OutputFields[] {
  const { unitNumber, position } = current;
  return current.advisories
    .filter((advisory) => !hasAdvisory(previous, advisory.type))
    .map((advisory) => ({ type: "advisory", advisoryType: advisory.type, unitNumber, position }));
}

export function describeTire({
  unitNumber,
  position,
  state,
  reason,
  reading,
}: TireSnapshot): OutputFields {
  return {
    type: "tire",
    unitNumber,
    position,
    state,
    reason,
    kpa: reading?.kpa ?? null,
    tempC: reading?.tempC ?? null,
    batteryPct: reading?.batteryPct ?? null,
    leakFlag: reading?.leakFlag ?? null,
  };
}
