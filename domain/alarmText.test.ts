import { formatAlarmValue, formatTireLocation } from "./alarmText";

it("names the unit, axle and side of a tire", () => {
  expect(formatTireLocation({ unitIndex: 1, position: "A2-L-O" })).toBe(
    "Trailer 1, axle 2, left outer",
  );
});

it.each([
  ["low", 590, "86 psi"],
  ["leak", 700, "102 psi"],
  ["temp", 80, "176 °F"],
])("formats a %s alarm's value %i as %s", (reason, value, text) => {
  expect(formatAlarmValue({ reason, value }, { pressureUnit: "psi", tempUnit: "F" })).toBe(text);
});
