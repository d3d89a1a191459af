import { lookUpVin } from "./lookUpVin";
import { TRACTOR_MANUFACTURERS } from "./tractorManufacturers";
import { TRAILER_MANUFACTURERS } from "./trailerManufacturers";

function lookUpPrefix(prefix, yearCode) {
  return lookUpVin(`${prefix}0${yearCode}A900001`, 2027);
}

describe("lookUpVin", () => {
  it.each([
    ["3AKJHHDR", "Freightliner", "Cascadia"],
    ["5KJJBZDR", "Western Star", "57X"],
    ["1XKYD49X", "Kenworth", "T680"],
    ["1XPBD49X", "Peterbilt", "579"],
    ["4V4NC9EH", "Volvo", "VNL"],
    ["1M1AN4GY", "Mack", "Anthem"],
    ["1M1AN07Y", "Mack", "Pinnacle"],
    ["3HSDZAPR", "International", "LT"],
    ["1JJV532D", "Wabash", "DuraPlate"],
    ["1GR1P062", "Great Dane", null],
  ])("decodes %s as make %s and model %s", (prefix, make, model) => {
    expect(lookUpPrefix(prefix, "N")).toEqual({ make, model, year: 2022 });
  });

  it.each(["1XKYD49X", "1XKYD4EX"])("ignores position 7 of %s for the year", (prefix) => {
    expect(lookUpPrefix(prefix, "R").year).toBe(2024);
  });

  it.each([
    ["F", "Coronado"],
    ["G", "122SD"],
  ])("decodes Freightliner's reused code GN with year code %s as %s", (yearCode, expected) => {
    expect(lookUpPrefix("3AKJGND6", yearCode).model).toBe(expected);
  });

  it("gives no model for a year before the code was assigned", () => {
    expect(lookUpPrefix("3HSDZAPR", "G")).toEqual({
      make: "International",
      model: null,
      year: 2016,
    });
  });

  it("keeps the make and model when the year code is invalid", () => {
    expect(lookUpPrefix("1XKYD49X", "0")).toEqual({ make: "Kenworth", model: "T680", year: null });
  });

  it("returns null for an unknown manufacturer", () => {
    expect(lookUpPrefix("ZZZAAAAA", "N")).toBeNull();
  });

  it("assigns each WMI to one manufacturer", () => {
    const wmis = [...TRACTOR_MANUFACTURERS, ...TRAILER_MANUFACTURERS].flatMap(({ wmis }) => wmis);
    expect(wmis.filter((wmi, index) => wmis.indexOf(wmi) !== index)).toEqual([]);
  });
});
