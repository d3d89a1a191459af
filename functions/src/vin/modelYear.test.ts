import { decodeModelYear } from "./modelYear";

describe("decodeModelYear", () => {
  it.each([
    ["Y", 2000],
    ["9", 2009],
    ["A", 2010],
    ["N", 2022],
    ["V", 2027],
  ])("decodes %s as %i in 2027", (yearCode, expected) => {
    expect(decodeModelYear(yearCode, 2027)).toBe(expected);
  });

  it("allows the next model year", () => {
    expect(decodeModelYear("W", 2027)).toBe(2028);
  });

  it("uses the previous cycle for a code two years ahead", () => {
    expect(decodeModelYear("X", 2027)).toBe(1999);
  });

  it.each(["0", "U", "Z"])("returns null for the unused code %s", (yearCode) => {
    expect(decodeModelYear(yearCode, 2027)).toBeNull();
  });
});
