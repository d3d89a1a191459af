import { Scheduler } from "./Scheduler";

let wallTime;
let scheduler;

beforeEach(() => {
  wallTime = 1_000_000;
  // Platform timers never fire, as in the background on Android.
  const clock = { getTime: () => wallTime, startTimeout: () => jest.fn() };
  scheduler = new Scheduler(clock, { logError: jest.fn() });
});

function startTimer(delayMs, callback = jest.fn()) {
  const timer = scheduler.createTimer(callback);
  timer.start(delayMs);
  return { timer, callback };
}

function processDeadlinesAfter(durationMs) {
  wallTime += durationMs;
  scheduler.processDeadlines();
}

it.each([
  [999, 0],
  [1000, 1],
])("after %i ms has run a 1000 ms timer %i times", (durationMs, callCount) => {
  const { callback } = startTimer(1000);
  processDeadlinesAfter(durationMs);
  processDeadlinesAfter(0);
  expect(callback).toHaveBeenCalledTimes(callCount);
});

it("does not run a cancelled timer", () => {
  const { timer, callback } = startTimer(1000);
  timer.cancel();
  processDeadlinesAfter(1000);
  expect(callback).not.toHaveBeenCalled();
});

it("replaces the deadline of a restarted timer", () => {
  const { timer, callback } = startTimer(1000);
  timer.start(5000);
  processDeadlinesAfter(4999);
  expect(callback).not.toHaveBeenCalled();
});

it("runs the remaining timers after a callback throws", () => {
  startTimer(1000, () => {
    throw new Error("Callback failure");
  });
  const { callback } = startTimer(1000);
  processDeadlinesAfter(1000);
  expect(callback).toHaveBeenCalledTimes(1);
});

it("does not postpone a deadline when the wall clock is set back", () => {
  const { callback } = startTimer(1000);
  processDeadlinesAfter(-500_000);
  processDeadlinesAfter(1000);
  expect(callback).toHaveBeenCalledTimes(1);
});

it("rejects a request with unavailable after its timeout", async () => {
  const request = scheduler.applyTimeout(new Promise(() => undefined));
  processDeadlinesAfter(10_000);
  await expect(request).rejects.toMatchObject({ code: "unavailable" });
});
