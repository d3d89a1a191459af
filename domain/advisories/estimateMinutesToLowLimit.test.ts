import { estimateMinutesToLowLimit } from "./estimateMinutesToLowLimit";

it("rounds the estimate down", () => {
  expect(estimateMinutesToLowLimit(700, 620, 3)).toBe(26);
});

it("returns at least one minute", () => {
  expect(estimateMinutesToLowLimit(620, 620, 3)).toBe(1);
});

it("returns null below the limit", () => {
  expect(estimateMinutesToLowLimit(619, 620, 3)).toBeNull();
});

it("returns null without a loss", () => {
  expect(estimateMinutesToLowLimit(700, 620, 0)).toBeNull();
});
