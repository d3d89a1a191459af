import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

it("runs the task while the driver is coupled", () => {
  expect(app.phone.backgroundTask.isRunning()).toBe(true);
});

it.each([
  ["uncoupling", () => app.driver.coupling.uncoupleUnits()],
  ["sign-out", () => app.services.session.signOut()],
])("stops the task on %s", async (_description, runAction) => {
  runAction();
  await flushPromises();
  expect(app.phone.backgroundTask.isRunning()).toBe(false);
});

it("stops the task when background location is revoked", async () => {
  app.phone.setPermission("backgroundLocation", "denied");
  await app.clock.advanceTime(60_000);
  expect(app.phone.backgroundTask.isRunning()).toBe(false);
});

it("restarts a task that the system stopped when the app returns to the foreground", async () => {
  await app.updatePhone({ isForeground: false });
  app.phone.backgroundTask.stopEvents();
  await app.updatePhone({ isForeground: true });
  expect(app.phone.backgroundTask.isRunning()).toBe(true);
});

it("keeps a running task when its restart is refused", async () => {
  await app.updatePhone({ isForeground: false, isTaskStartRefused: true });
  await app.updatePhone({ isForeground: true });
  expect(app.phone.backgroundTask.isRunning()).toBe(true);
});

describe("a relaunch in the background that cannot start the task", () => {
  beforeEach(async () => {
    await app.updatePhone({ isForeground: false, isTaskStartRefused: true });
    await app.restartApp();
  });

  it("asks the driver to open the app", () => {
    expect(app.listVisibleNotifications()).toMatchObject([
      { body: "Haulgauge cannot run in the background. Open it to keep watching your tires." },
    ]);
  });

  it("recovers in the foreground", async () => {
    await app.updatePhone({ isForeground: true, isTaskStartRefused: false });
    expect(app.driver.monitoring.backgroundTask.store.getState().hasFailed).toBe(false);
    expect(app.listVisibleNotifications()).toEqual([]);
  });
});
