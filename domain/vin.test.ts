import { isVinFormatValid, normalizeVin } from "./vin";

describe("normalizeVin", () => {
  it("converts to upper case and removes whitespace and hyphens", () => {
    expect(normalizeVin(" 1xk-yd49x 0pj900274\n")).toBe("1XKYD49X0PJ900274");
  });
});

describe("isVinFormatValid", () => {
  it("accepts 17 letters and digits", () => {
    expect(isVinFormatValid("1XKYD49X0PJ900274")).toBe(true);
  });

  it.each([
    ["16 characters", "1XKYD49X0PJ90027"],
    ["18 characters", "1XKYD49X0PJ9002744"],
    ["the letter I", "IXKYD49X0PJ900274"],
    ["the letter O", "1XKYD49XOPJ900274"],
    ["the letter Q", "1XKYD49XQPJ900274"],
    ["punctuation", "1XKYD49X/PJ900274"],
  ])("rejects %s", (_description, vin) => {
    expect(isVinFormatValid(vin)).toBe(false);
  });
});
