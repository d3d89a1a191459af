import { computeCheckDigit, isCheckDigitValid } from "./checkDigit";

describe("computeCheckDigit", () => {
  it.each([
    // The weights sum to 89, and 89 mod 11 is 1.
    ["11111111011111111", "1"],
    // Z is 9, position 1 weighs 8, and 72 mod 11 is 6.
    ["Z0000000000000000", "6"],
    // N is 5, position 17 weighs 2, and a remainder of 10 is written X.
    ["0000000000000000N", "X"],
  ])("gives %s the check digit %s", (vin, expected) => {
    expect(computeCheckDigit(vin)).toBe(expected);
  });
});

describe("isCheckDigitValid", () => {
  it("accepts a matching check digit", () => {
    expect(isCheckDigitValid("11111111111111111")).toBe(true);
  });

  it("rejects a VIN with one changed character", () => {
    expect(isCheckDigitValid("11111111121111111")).toBe(false);
  });
});
