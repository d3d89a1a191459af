import {
  deriveLimitsFromColdPressure,
  parsePressure,
  parseTemperature,
  validateColdPressure,
  validateLimitOrder,
  validateMakeOrModel,
  validatePressureLimit,
  validateTemperatureLimit,
  validateUnitNumber,
  validateVin,
  validateYear,
} from "./vehicleValidation";

describe("text fields", () => {
  it("requires a unit number", () => {
    expect(validateUnitNumber("  ")).toBe("Enter a unit number.");
  });

  it("accepts a unit number of 20 characters after trimming", () => {
    expect(validateUnitNumber(` ${"Ü".repeat(20)} `)).toBeNull();
  });

  it("rejects a unit number of 21 characters", () => {
    expect(validateUnitNumber("T".repeat(21))).toBe("Use 20 characters or fewer.");
  });

  it.each(["", "3akjhhdr0ns000001"])("accepts the VIN %j", (text) => {
    expect(validateVin(text)).toBeNull();
  });

  it.each(["3AKJHHDR0NS00000", "3AKJHHDRONS000001"])("rejects the VIN %j", (text) => {
    expect(validateVin(text)).toBe("Enter 17 letters and digits. A VIN has no I, O or Q.");
  });

  it("accepts a make of 40 characters", () => {
    expect(validateMakeOrModel("M".repeat(40))).toBeNull();
  });

  it("rejects a make of 41 characters", () => {
    expect(validateMakeOrModel("M".repeat(41))).toBe("Use 40 characters or fewer.");
  });

  it.each(["", "1900", "2100", "2021.0"])("accepts the year %j", (text) => {
    expect(validateYear(text)).toBeNull();
  });

  it.each(["21", "1899", "2101", "2021.5", "new"])("rejects the year %j", (text) => {
    expect(validateYear(text)).toBe("Enter a year from 1900 to 2100.");
  });
});

describe.each([
  [validatePressureLimit, "psi", "15", "174", "Enter a pressure from 15 to 174 psi."],
  [validatePressureLimit, "kPa", "100", "1200", "Enter a pressure from 100 to 1200 kPa."],
  [validatePressureLimit, "bar", "1", "12", "Enter a pressure from 1 to 12 bar."],
  [validateTemperatureLimit, "F", "104", "248", "Enter a temperature from 104 to 248 °F."],
  [validateTemperatureLimit, "C", "40", "120", "Enter a temperature from 40 to 120 °C."],
  [validateColdPressure, "psi", "17", "139", "Enter a pressure from 17 to 139 psi."],
  [validateColdPressure, "kPa", "112", "960", "Enter a pressure from 112 to 960 kPa."],
  [validateColdPressure, "bar", "1.2", "9.6", "Enter a pressure from 1.2 to 9.6 bar."],
])("%p in %s", (validate, unit, min, max, message) => {
  it.each([min, max])("accepts the stated bound %s", (text) => {
    expect(validate(text, unit)).toBeNull();
  });

  it.each(["", "high", `${Number(min) - 1}`, `${Number(max) + 1}`])("rejects %j", (text) => {
    expect(validate(text, unit)).toBe(message);
  });
});

describe("limit values", () => {
  it.each([
    ["90", "psi", 620.5],
    ["6,2", "bar", 620],
    ["1,034", "bar", 103.4],
    ["1,034", "kPa", 1034],
    ["1.034,5", "kPa", 1034.5],
    ["1\u00a0034", "kPa", 1034],
    ["620,500", "kPa", 620.5],
  ])("parses %s %s as %d kPa", (text, unit, expectedKpa) => {
    expect(parsePressure(text, unit)).toBe(expectedKpa);
  });

  it("rounds a temperature to 0.1 °C", () => {
    expect(parseTemperature("170", "F")).toBe(76.7);
  });

  it("accepts a high limit above the low limit", () => {
    expect(validateLimitOrder({ lowKpa: 700, highKpa: 700.1 })).toBeNull();
  });

  it("rejects equal low and high limits", () => {
    expect(validateLimitOrder({ lowKpa: 700, highKpa: 700 })).toBe(
      "The high limit must be above the low limit.",
    );
  });

  it("derives limits 10 % below and 25 % above the cold pressure", () => {
    expect(deriveLimitsFromColdPressure(758.4)).toEqual({ lowKpa: 682.6, highKpa: 948 });
  });
});
