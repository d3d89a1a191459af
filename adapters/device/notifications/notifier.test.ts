import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { flushNativeCalls, moveClock } from "@/tests/support/native/nativeCalls";
import { expoNotifications, fakeNotifications } from "@/tests/support/native/notifications";
import { describePlatform } from "@/tests/support/native/platform";
import { createNotifier } from "./notifier";

const logger = { logError: jest.fn() };
let notifier: ReturnType<typeof createNotifier>;

async function postAlarm() {
  notifier.notify("Low pressure", "Tractor, axle 1, left", { id: "alarm-1", kind: "alarm" });
  await flushNativeCalls();
}

beforeEach(() => {
  fakeAppState.setState("background");
  notifier = createNotifier(logger);
});

describe("notify", () => {
  test("posts an audible, time-sensitive alarm with the Acknowledge action", async () => {
    await postAlarm();

    expect(fakeNotifications.posted.get("alarm-1")).toMatchObject({
      title: "Low pressure",
      body: "Tractor, axle 1, left",
      sound: "alarm.wav",
      interruptionLevel: "timeSensitive",
      actions: [{ buttonTitle: "Acknowledge", options: { opensAppToForeground: false } }],
    });
  });

  test("shows a notice in the foreground", async () => {
    fakeAppState.setState("active");

    notifier.notify("Bluetooth is off", "Turn it on.");
    await flushNativeCalls();

    expect([...fakeNotifications.posted.values()]).toMatchObject([
      { title: "Bluetooth is off", sound: true, actions: [] },
    ]);
  });

  test("posts a silent notification without sound", async () => {
    notifier.notify("No signal", "Trailer 1", { id: "stale", kind: "silent" });
    await flushNativeCalls();

    expect(fakeNotifications.posted.get("stale")?.sound).toBe(false);
  });

  test("postpones a delayed notification that has the same ID", async () => {
    notifier.notify("Stopped", "", { id: "status", delayMs: 60_000 });
    notifier.notify("Stopped", "", { id: "status", delayMs: 180_000 });
    await flushNativeCalls();

    expect([...fakeNotifications.scheduled.values()]).toMatchObject([
      { trigger: { type: "timeInterval", seconds: 180 } },
    ]);
  });

  test("replaces a posted notification with a delayed one", async () => {
    notifier.notify("Posted", "", { id: "status" });
    notifier.notify("Delayed", "", { id: "status", delayMs: 60_000 });
    await flushNativeCalls();

    expect(fakeNotifications.getPostedTitles()).toEqual([]);
    expect(fakeNotifications.scheduled.size).toBe(1);
  });

  test("replaces a delayed notification with a posted one", async () => {
    notifier.notify("Delayed", "", { id: "status", delayMs: 60_000 });
    notifier.notify("Posted", "", { id: "status" });
    await flushNativeCalls();

    expect(fakeNotifications.getPostedTitles()).toEqual(["Posted"]);
    expect(fakeNotifications.scheduled.size).toBe(0);
  });

  test("logs a failed call", async () => {
    const error = new Error("Service unavailable");
    expoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(error);

    await postAlarm();

    expect(logger.logError.mock.calls).toEqual([
      ['Scheduling notification "Low pressure" failed', error],
    ]);
  });

  test("posts an alarm although the preceding call failed", async () => {
    expoNotifications.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error("Failed"));

    await postAlarm();

    expect(fakeNotifications.getPostedTitles()).toEqual(["Low pressure"]);
  });

  describePlatform("android", () => {
    test("posts an alarm on the alarm stream with maximum importance", async () => {
      await postAlarm();

      expect(fakeNotifications.posted.get("alarm-1")?.channel).toMatchObject({
        importance: "max",
        audioAttributes: { usage: "alarm" },
      });
    });

    test("posts a silent notification on a channel without sound or vibration", async () => {
      notifier.notify("No signal", "Trailer 1", { id: "stale", kind: "silent" });
      await flushNativeCalls();

      expect(fakeNotifications.posted.get("stale")?.channel).toMatchObject({
        sound: null,
        enableVibrate: false,
      });
    });
  });
});

describe("cancelNotification", () => {
  test.each([0, 60_000])("removes a notification just sent with delayMs %i", async (delayMs) => {
    notifier.notify("Stopped", "", { id: "status", delayMs });
    notifier.cancelNotification("status");
    await flushNativeCalls();

    expect(fakeNotifications.posted.size).toBe(0);
    expect(fakeNotifications.scheduled.size).toBe(0);
  });
});

describe("watchAcknowledgements", () => {
  const listener = jest.fn();

  beforeEach(postAlarm);

  test("reports a press of Acknowledge once", async () => {
    notifier.watchAcknowledgements(listener);

    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");

    expect(listener.mock.calls).toEqual([["alarm-1"]]);
  });

  test("reports a second press after the alarm is posted again", async () => {
    notifier.watchAcknowledgements(listener);
    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");
    moveClock(1_000);
    await postAlarm();

    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test("does not report a press on the notification's body", async () => {
    notifier.watchAcknowledgements(listener);

    await fakeNotifications.pressNotification("alarm-1", null);

    expect(listener).not.toHaveBeenCalled();
  });

  test("dismisses the acknowledged notification", async () => {
    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");
    await flushNativeCalls();

    expect(fakeNotifications.getPostedTitles()).toEqual([]);
  });

  test("reports the press that launched the process", async () => {
    fakeNotifications.responseListeners.clear();
    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");

    createNotifier(logger).watchAcknowledgements(listener);

    expect(listener.mock.calls).toEqual([["alarm-1"]]);
  });

  test("reports nothing after unsubscribing", async () => {
    const unsubscribe = notifier.watchAcknowledgements(listener);

    unsubscribe();
    await fakeNotifications.pressNotification("alarm-1", "Acknowledge");

    expect(listener).not.toHaveBeenCalled();
  });

  describePlatform("android", () => {
    test("reports a press that reaches only the background task", async () => {
      notifier.watchAcknowledgements(listener);
      fakeNotifications.responseListeners.clear();

      await fakeNotifications.pressNotification("alarm-1", "Acknowledge");

      expect(listener.mock.calls).toEqual([["alarm-1"]]);
    });
  });
});
