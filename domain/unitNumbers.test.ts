import { getSearchKey, getSortKey, getUnitNumberKey } from "./unitNumbers";

it.each([
  ["ignores case and surrounding spaces", " T-101 ", "u-t-101"],
  ["treats a no-break space as a space", "T\u00a01", "u-t%201"],
  ["collapses repeated spaces", "T  1", "u-t%201"],
  ["composes accents", "E\u0301", "u-%C3%A9"],
  ["encodes a path separator", "A/B", "u-a%2Fb"],
  ["avoids a reserved document ID", "..", "u-.."],
])("the unit number key %s", (_, unitNumber, expected) => {
  expect(getUnitNumberKey(unitNumber)).toBe(expected);
});

it("sorts unit numbers in natural order", () => {
  const unitNumbers = ["T-10", "t-2", "100", "T-1", "9"];
  unitNumbers.sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  expect(unitNumbers).toEqual(["9", "100", "T-1", "t-2", "T-10"]);
});

it("removes case, spaces and hyphens from the search key", () => {
  expect(getSearchKey(" TR - 20 1")).toBe("tr201");
});
