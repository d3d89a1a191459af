import {
  convertToCelsius,
  convertToKpa,
  formatPressure,
  formatTemperature,
  parseDecimal,
} from "./measurements";

it.each([
  [650, "psi", "94 psi"],
  [650.5, "kPa", "651 kPa"],
  [650, "bar", "6.5 bar"],
  [655, "bar", "6.6 bar"],
  [700, "bar", "7.0 bar"],
  [-1, "bar", "0.0 bar"],
])("formats %d kPa in %s as %j", (kpa, unit, expected) => {
  expect(formatPressure(kpa, unit)).toBe(expected);
});

it.each([
  [75, "F", "167 °F"],
  [-40, "F", "-40 °F"],
  [-0.2, "C", "0 °C"],
])("formats %d °C in %s as %j", (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

it("converts psi to kPa", () => {
  expect(convertToKpa(100, "psi")).toBeCloseTo(689.47);
});

it("converts °F to °C", () => {
  expect(convertToCelsius(212, "F")).toBe(100);
});

it.each([
  [" 6.5 ", 6.5],
  ["6,5", 6.5],
  ["6.", 6],
  [",5", 0.5],
  ["-3", -3],
])("parses the decimal %j", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(["", ".", "1e3", "0x10", "1,2,3", "90 psi", "Infinity"])("rejects the decimal %j", (text) =>
  expect(parseDecimal(text)).toBeNull(),
);
