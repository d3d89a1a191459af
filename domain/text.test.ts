import { formatCount, formatList } from "./text";

it.each([
  [0, "0 tires"],
  [1, "1 tire"],
  [2, "2 tires"],
])("formats the count %d as %j", (count, expected) => {
  expect(formatCount(count, "tire")).toBe(expected);
});

it("uses an irregular plural", () => {
  expect(formatCount(2, "battery", "batteries")).toBe("2 batteries");
});

it.each([
  [[], ""],
  [["A"], "A"],
  [["A", "B"], "A and B"],
  [["A", "B", "C"], "A, B and C"],
])("formats the list %j as %j", (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
