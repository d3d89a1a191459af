import { formatPosition, listPositions, parsePosition } from "./positions";

it("lists positions from front to rear and left to right", () => {
  const axles = [
    { index: 1, dual: false },
    { index: 2, dual: true },
  ];
  expect(listPositions(axles)).toEqual(["A1-L", "A1-R", "A2-L-O", "A2-L-I", "A2-R-I", "A2-R-O"]);
});

it.each([
  ["A1-L", { axleIndex: 1, side: "left", slot: null }],
  ["A6-R-I", { axleIndex: 6, side: "right", slot: "inner" }],
])("parses %s", (position, expected) => {
  expect(parsePosition(position)).toEqual(expected);
});

it.each(["A0-L", "A7-L", "a1-l", "A1-L-X"])("throws for the position %s", (position) => {
  expect(() => parsePosition(position)).toThrow(`position "${position}" does not match`);
});

it.each([
  ["A1-R", "Axle 1, right"],
  ["A2-L-O", "Axle 2, left outer"],
])("formats %s as %j", (position, expected) => {
  expect(formatPosition(position)).toBe(expected);
});
