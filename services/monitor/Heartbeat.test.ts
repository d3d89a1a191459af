import { TEST_LOGINS } from "@/dev/seed/logins";
import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

function getOutageMs() {
  return app.driver.monitoring.heartbeat.store.getState().outageMs;
}

describe("an outage", () => {
  it("reports how long the app was not running", async () => {
    await app.restartApp(900_000);
    expect(getOutageMs()).toBe(900_000);
  });

  it("reports how long the system had stopped the background task", async () => {
    await app.updatePhone({ isForeground: false });
    app.phone.backgroundTask.stopEvents();
    await app.clock.advanceTime(900_000);
    await app.updatePhone({ isForeground: true });
    expect(getOutageMs()).toBe(900_000);
  });

  it("is not reported after a quick restart", async () => {
    await app.restartApp(30_000);
    expect(getOutageMs()).toBeNull();
  });

  it("is not reported while location events arrive", async () => {
    await app.updatePhone({ isForeground: false });
    await app.clock.advanceTime(900_000);
    await app.updatePhone({ isForeground: true });
    expect(getOutageMs()).toBeNull();
  });

  it("is not reported for the time that the driver was signed out", async () => {
    await app.signOut();
    await app.clock.advanceTime(900_000);
    await app.signIn(TEST_LOGINS.driver);
    expect(getOutageMs()).toBeNull();
  });

  it("survives a restart", async () => {
    await app.restartApp(900_000);
    await app.restartApp();
    expect(getOutageMs()).toBe(900_000);
  });

  it("stays dismissed after a restart", async () => {
    await app.restartApp(900_000);
    app.driver.monitoring.heartbeat.dismissOutage();
    await app.restartApp();
    expect(getOutageMs()).toBeNull();
  });
});

describe("the watchdog notification", () => {
  it("is posted 5 minutes after the system kills the app", async () => {
    app.phone.killApp();
    await app.clock.advanceTime(300_000);
    expect(app.listOutputs("notification")).toMatchObject([{ title: "Monitoring stopped" }]);
  });

  it.each([
    ["while the app runs", () => undefined],
    ["after uncoupling", () => app.driver.coupling.uncoupleUnits()],
    ["after sign-out", () => app.signOut()],
  ])("is not posted %s", async (_description, runAction) => {
    await runAction();
    await app.clock.advanceTime(900_000);
    expect(app.listOutputs("notification")).toEqual([]);
  });
});
