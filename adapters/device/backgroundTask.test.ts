import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { fakeLocation } from "@/tests/support/native/location";
import { describePlatform } from "@/tests/support/native/platform";
import { fakeTasks } from "@/tests/support/native/taskManager";
import { createBackgroundTask } from "./backgroundTask";

const logger = { logError: jest.fn() };
const listener = jest.fn();
let task: ReturnType<typeof createBackgroundTask>;

beforeEach(() => {
  task = createBackgroundTask(logger);
});

test("reports a parked truck's event without its coordinates", async () => {
  task.watchEvents(listener);
  await task.startTask();

  await fakeLocation.emitStationaryFix();

  expect(listener.mock.calls).toEqual([[]]);
});

test("reports an event that has no fix", async () => {
  task.watchEvents(listener);
  await task.startTask();

  await fakeLocation.emitError("Location unknown");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports events after a headless relaunch, without a new start", async () => {
  await task.startTask();
  fakeTasks.executors.clear();

  createBackgroundTask(logger).watchEvents(listener);
  await fakeLocation.emitStationaryFix();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports nothing after unsubscribing", async () => {
  const unsubscribe = task.watchEvents(listener);
  await task.startTask();

  unsubscribe();
  await fakeLocation.emitStationaryFix();

  expect(listener).not.toHaveBeenCalled();
});

test("ignores a stop if the task is not registered", async () => {
  await expect(task.stopTask()).resolves.toBeUndefined();
});

test("is stopped after a start and an immediate stop", async () => {
  await Promise.all([task.startTask(), task.stopTask()]);

  expect(fakeTasks.registeredNames.size).toBe(0);
});

test("is running after a stop and an immediate start", async () => {
  await task.startTask();

  await Promise.all([task.stopTask(), task.startTask()]);

  expect(fakeTasks.registeredNames.size).toBe(1);
});

describePlatform("android", () => {
  test("runs a foreground service with an event every 15 s", async () => {
    await task.startTask();

    expect(fakeLocation.options).toMatchObject({
      timeInterval: 15_000,
      foregroundService: { notificationTitle: "Watching your tires", killServiceOnDestroy: false },
    });
  });

  test.each([
    [999, true],
    [1000, false],
  ])(
    "%d ms after an event, the callback that enables timers is pending: %s",
    async (elapsedMs, expected) => {
      await task.startTask();
      await fakeLocation.emitStationaryFix();

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(fakeTasks.isCallbackPending).toBe(expected);
    },
  );

  test("keeps running if a restart is rejected in the background", async () => {
    await task.startTask();
    fakeAppState.setState("background");

    await expect(task.startTask()).rejects.toThrow("cannot start in the background");
    expect(fakeTasks.registeredNames.size).toBe(1);
  });
});

describePlatform("ios", () => {
  test("shows the background location indicator", async () => {
    await task.startTask();

    expect(fakeLocation.options.showsBackgroundLocationIndicator).toBe(true);
  });
});
