import { createOpenAlarm, createReading } from "@/tests/support/tireValues";
import { compareSeverity, getCurrentReason, reduceAlarm } from "./alarmLifecycle";

const TIMESTAMP = "2027-03-01T15:00:00.000Z";
const LOW = { kpa: 590 };
const NORMAL = { kpa: 700 };
const WARN = { kpa: 630 };

/** Raises an alarm with the first packet and returns the step that the last one causes. */
function reducePackets([firstValues, ...laterValues]) {
  return laterValues.reduce(
    ({ alarm }, values) => reduceAlarm(alarm, createReading(values), TIMESTAMP),
    { alarm: createOpenAlarm(firstValues) },
  );
}

describe("raising", () => {
  it("raises nothing for a warn reading", () => {
    expect(createOpenAlarm(WARN)).toBeNull();
  });

  it.each([
    [LOW, "low", 590],
    [{ kpa: 900 }, "high", 900],
    [{ tempC: 80 }, "temp", 80],
    [{ leakFlag: true, kpa: 590 }, "leak", 590],
  ])("records %j as %s with value %i", (values, reason, value) => {
    expect(createOpenAlarm(values).record).toMatchObject({ reason, value });
  });
});

describe("clearing", () => {
  it("stays open after two normal packets", () => {
    expect(reducePackets([LOW, NORMAL, NORMAL]).transition).toBe("recovering");
  });

  it("sets clearedAt after three normal packets", () => {
    expect(reducePackets([LOW, NORMAL, NORMAL, NORMAL]).alarm.record.clearedAt).toBe(TIMESTAMP);
  });

  it("counts a warn packet as normal", () => {
    expect(reducePackets([LOW, WARN, WARN, WARN]).transition).toBe("cleared");
  });

  it.each([LOW, { kpa: 300 }])("restarts the count after %j", (values) => {
    const packets = [LOW, NORMAL, NORMAL, values, NORMAL, NORMAL];
    expect(reducePackets(packets).transition).toBe("recovering");
  });
});

describe("escalation", () => {
  it.each([
    ["a drop of 10 %", [LOW, { kpa: 531 }]],
    ["small drops that add up to 10 %", [LOW, { kpa: 560 }, { kpa: 531 }]],
    ["a drop of 10 % from a later peak", [{ kpa: 400 }, { kpa: 600 }, { kpa: 540 }]],
    ["a drop of 10 % from a normal packet", [LOW, NORMAL, { kpa: 610 }]],
    ["a drop of 7 kPa in an almost empty tire", [{ kpa: 20 }, { kpa: 13 }]],
    ["a drop of 10 % in a leak alarm", [{ leakFlag: true }, { leakFlag: true, kpa: 630 }]],
    ["a rise of 10 % in a high alarm", [{ kpa: 900 }, { kpa: 990 }]],
    ["a rise of 10 °C", [{ tempC: 80 }, { tempC: 90 }]],
    ["a more severe reason", [LOW, { ...LOW, leakFlag: true }]],
    ["a new, less severe reason", [LOW, { ...LOW, tempC: 80 }]],
  ])("escalates on %s", (_description, packets) => {
    expect(reducePackets(packets).transition).toBe("escalated");
  });

  it.each([
    ["a drop under 10 %", [LOW, { kpa: 531.1 }]],
    ["a drop under 10 % since the last escalation", [LOW, { kpa: 500 }, { kpa: 460 }]],
    ["a drop under 7 kPa in an almost empty tire", [{ kpa: 20 }, { kpa: 14 }]],
    ["an empty tire that stays empty", [{ kpa: 0 }, { kpa: 0 }]],
    ["a rise under 10 % in a high alarm", [{ kpa: 900 }, { kpa: 989.9 }]],
    ["a rise under 10 °C", [{ tempC: 80 }, { tempC: 89 }]],
    ["a reason that returns", [{ ...LOW, leakFlag: true }, LOW, { ...LOW, leakFlag: true }]],
  ])("does not escalate on %s", (_description, packets) => {
    expect(reducePackets(packets).transition).toBe("continued");
  });

  it("gives the same record the new reason and value", () => {
    const { record } = reducePackets([LOW, { ...LOW, tempC: 80 }]).alarm;
    expect(record).toMatchObject({ id: "alarm-1", reason: "temp", value: 80 });
  });

  it("keeps the recorded value without an escalation", () => {
    expect(reducePackets([LOW, { kpa: 570 }]).alarm.record.value).toBe(590);
  });
});

describe("getCurrentReason", () => {
  it("falls back to a remaining condition once the recorded one is gone", () => {
    expect(getCurrentReason(reducePackets([{ ...LOW, leakFlag: true }, LOW]).alarm)).toBe("low");
  });

  it("is null while the tire is back in range", () => {
    expect(getCurrentReason(reducePackets([LOW, NORMAL]).alarm)).toBeNull();
  });
});

it("orders alarms by reason and then by distance from the limit", () => {
  const packets = [{ kpa: 850 }, { kpa: 900 }, { tempC: 80 }, { tempC: 95 }, LOW, { kpa: 300 }];
  const alarms = [...packets, { leakFlag: true }].map((values) => createOpenAlarm(values));
  const values = alarms.sort(compareSeverity).map((alarm) => alarm.record.value);
  expect(values).toEqual([700, 300, 590, 95, 80, 900, 850]);
});
