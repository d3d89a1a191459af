import { Backoff } from "./Backoff";

let delays;
let backoff;

beforeEach(() => {
  delays = [];
  backoff = new Backoff({ start: (delayMs) => delays.push(delayMs), cancel: jest.fn() });
});

it("doubles the delay up to one minute", () => {
  for (let index = 0; index < 7; index += 1) backoff.scheduleRetry();
  expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it("returns to the initial delay after a reset", () => {
  backoff.scheduleRetry();
  backoff.reset();
  backoff.scheduleRetry();
  expect(delays).toEqual([2000, 2000]);
});
