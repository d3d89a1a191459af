import { createOpenAlarm, createReading, createTire } from "@/tests/support/tireValues";
import { formatAlarmLine, formatPressureLossLine } from "./voiceLines";

const US_UNITS = { pressureUnit: "psi", tempUnit: "F" };
const METRIC_UNITS = { pressureUnit: "bar", tempUnit: "C" };

it.each([
  ["low pressure, 86 psi", { kpa: 590 }, US_UNITS],
  ["high pressure, 9.0 bar", { kpa: 900 }, METRIC_UNITS],
  ["leak detected, 102 psi", { leakFlag: true }, US_UNITS],
  ["high temperature, 176 degrees Fahrenheit", { tempC: 80 }, US_UNITS],
  ["high temperature, 80 degrees Celsius", { tempC: 80 }, METRIC_UNITS],
])("speaks %s", (condition, values, units) => {
  const line = formatAlarmLine(createOpenAlarm(values), units);
  expect(line).toBe(`Tractor, axle one, left: ${condition}`);
});

it("spells out the trailer and axle numbers", () => {
  const alarm = createOpenAlarm({ kpa: 586 }, { unitIndex: 2, position: "A6-R-I" });
  expect(formatAlarmLine(alarm, US_UNITS)).toBe(
    "Trailer two, axle six, right inner: low pressure, 85 psi",
  );
});

it("appends the count of other tires", () => {
  expect(formatAlarmLine(createOpenAlarm({ kpa: 590 }), US_UNITS, 15)).toBe(
    "Tractor, axle one, left: low pressure, 86 psi, and 15 more tires",
  );
});

it("does not call a normal pressure low", () => {
  const alarm = { ...createOpenAlarm({ kpa: 590 }), reading: createReading({ kpa: 700 }) };
  expect(formatAlarmLine(alarm, US_UNITS)).toBe("Tractor, axle one, left: back in range, 102 psi");
});

it("names a tire that is losing air", () => {
  const tire = createTire({ unitIndex: 1, position: "A2-L-O" });
  expect(formatPressureLossLine(tire)).toBe("Trailer one, axle two, left outer: losing air");
});
