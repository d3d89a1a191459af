import { clock } from "./clock";

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000 });
});

test("calls the callback after delayMs", () => {
  const callTimes: number[] = [];

  clock.startTimeout(() => callTimes.push(clock.getTime()), 500);
  jest.runAllTimers();

  expect(callTimes).toEqual([1_500]);
});

test("does not call the callback of a canceled timeout", () => {
  const callback = jest.fn();
  const cancelTimeout = clock.startTimeout(callback, 500);

  cancelTimeout();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
