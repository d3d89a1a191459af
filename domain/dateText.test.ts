import { formatAge, formatDateTime, formatDuration } from "./dateText";

const NOW = new Date(2027, 2, 10, 9, 0).getTime();

test.each([
  [new Date(2027, 2, 10, 6, 12), "6:12 AM"],
  [new Date(2027, 2, 9, 23, 59), "Yesterday, 11:59 PM"],
  [new Date(2027, 0, 4, 13, 5), "Jan 4, 1:05 PM"],
  [new Date(2025, 2, 10, 6, 12), "Mar 10, 2025, 6:12 AM"],
])("formatDateTime formats %p as %s", (date, expected) => {
  expect(formatDateTime(date.toISOString(), NOW)).toBe(expected);
});

test.each([
  [45_000, "45 s"],
  [14 * 60_000, "14 min"],
  [125 * 60_000, "2 h 5 min"],
])("formatDuration formats %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-400, "0s"],
  [99_999, "99s"],
  [14 * 60_000, "14m"],
  [190 * 60_000, "3h"],
])("formatAge formats %d ms as %s", (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
