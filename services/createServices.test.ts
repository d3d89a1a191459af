import { TEST_LOGINS } from "@/dev/seed/logins";
import { startCoupledApp, TRACTOR_ID } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

async function updateProfile(changes) {
  app.server.updateUser({ ...TEST_LOGINS.driver.user, ...changes });
  await app.clock.advanceTime(120_000);
}

describe("sign-out", () => {
  it("ends scanning without an announcement", async () => {
    await app.signOut();
    expect(app.phone.scanner.activeScan).toBeNull();
    expect(app.outputs).toEqual([]);
  });

  it("keeps the coupling", async () => {
    await app.signOut();
    expect(app.server.getUnit(TRACTOR_ID).vehicle.coupledBy).toBe("driver");
  });

  it("stops an alert in progress", async () => {
    app.emitPacket("A1-L", { kpa: 590 });
    await app.signOut();
    expect(app.phone.audio.isPlaying()).toBe(false);
  });
});

describe("a changed profile", () => {
  it("stops monitoring when the account is disabled", async () => {
    await updateProfile({ disabled: true });
    expect(app.phone.scanner.activeScan).toBeNull();
  });

  it.each([
    [{ disabled: true }, "Tire monitoring stopped. Your account was disabled."],
    [{ role: "admin" }, "Tire monitoring stopped. Your account was changed."],
  ])("announces %j once, aloud and by notification", async (changes, text) => {
    await app.updatePhone({ isForeground: false });
    await updateProfile(changes);
    expect(app.listSpokenLines()).toEqual([text]);
    expect(app.listVisibleNotifications()).toMatchObject([{ body: text }]);
  });

  it("does not interrupt monitoring for a new displayName", async () => {
    const { driver } = app;
    await updateProfile({ displayName: "Luis Ortega Jr." });
    expect(app.driver).toBe(driver);
  });
});

describe("a second user on the same phone", () => {
  beforeEach(async () => {
    await app.updatePhone({ isOnline: false });
    await app.raiseAlarm();
    await app.signOut();
    await app.updatePhone({ isOnline: true });
    await app.signIn(TEST_LOGINS.secondDriver);
  });

  it("sees none of the first user's coupling, alarms or queue", () => {
    expect(app.getCoupling()).toBeNull();
    expect(app.listOpenAlarms()).toEqual([]);
    expect(app.listQueuedOperations()).toEqual([]);
  });

  it("does not upload the first user's queue", () => {
    expect(app.listServerAlarms()).toEqual([]);
  });

  it("leaves that queue to upload when its owner returns", async () => {
    await app.signOut();
    await app.signIn(TEST_LOGINS.driver);
    expect(app.listServerAlarms()).toMatchObject([{ driverId: "driver", value: 590 }]);
  });
});
