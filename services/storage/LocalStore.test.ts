import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

function corruptKeys(keyPart, text) {
  const { items } = app.phone.storage;
  const keys = [...items.keys()].filter((key) => key.includes(keyPart));
  if (keys.length === 0) throw new Error(`No storage key contains "${keyPart}"`);
  for (const key of keys) items.set(key, text);
}

describe("corrupt storage", () => {
  describe.each(['{"truncated', '{"unknownField":1}'])("with the value %s", (text) => {
    it.each(["/prefs", "/session", "/coupling", "/checkpoint", "/units/", "/cursor", "haulgauge/"])(
      "in %s does not stop alerts",
      async (keyPart) => {
        corruptKeys(keyPart, text);
        await app.restartApp();
        await app.raiseAlarm();
        expect(app.listSpokenLines()).toHaveLength(1);
      },
    );
  });

  it("monitors offline without the fleet cache", async () => {
    await app.updatePhone({ isOnline: false });
    corruptKeys("/units/", "{");
    await app.restartApp();
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toHaveLength(1);
  });

  it("uploads the records behind a corrupt queue entry", async () => {
    await app.updatePhone({ isOnline: false });
    await app.raiseAlarm("A1-L");
    corruptKeys("/queue/", "{");
    await app.raiseAlarm("A1-R");
    await app.restartApp();
    await app.updatePhone({ isOnline: true });
    expect(app.listServerAlarms().map((alarm) => alarm.position)).toContain("A1-R");
  });
});

describe("full storage", () => {
  beforeEach(() => app.updatePhone({ storageFault: "full" }));

  it("does not stop alerts", async () => {
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toHaveLength(1);
  });

  it("does not stop uploads", async () => {
    await app.raiseAlarm();
    expect(app.listServerAlarms()).toHaveLength(1);
  });

  it("sets hasWriteError", async () => {
    await app.raiseAlarm();
    expect(app.services.localStore.store.getState().hasWriteError).toBe(true);
  });

  it("stores the failed writes once there is space", async () => {
    await app.updatePhone({ isOnline: false });
    await app.raiseAlarm();
    await app.updatePhone({ storageFault: "none" });
    await app.clock.advanceTime(10_000);
    await app.restartApp();
    expect(app.listQueuedOperations()).toMatchObject([{ alarm: { value: 590 } }]);
  });

  it("does not undo a sign-out at the next launch", async () => {
    await app.signOut();
    await app.restartApp();
    expect(app.services.session.store.getState().user).toBeNull();
  });
});

describe("storage that is unreadable at launch", () => {
  beforeEach(async () => {
    await app.updatePhone({ isOnline: false });
    await app.raiseAlarm("A1-R");
    await app.updatePhone({ storageFault: "unreadable" });
    await app.restartApp();
    await app.updatePhone({ isOnline: true });
    await app.clock.advanceTime(6000);
  });

  it("does not stop alerts", async () => {
    await app.raiseAlarm("A1-L");
    expect(app.listSpokenLines().at(-1)).toBe("Tractor, axle one, left: low pressure, 86 psi");
  });

  it("does not stop uploads", async () => {
    await app.raiseAlarm("A1-L");
    expect(app.listServerAlarms()).toMatchObject([{ position: "A1-L" }]);
  });

  it("keeps the stored queue for the next launch", async () => {
    await app.updatePhone({ storageFault: "none" });
    await app.clock.advanceTime(60_000);
    await app.restartApp();
    expect(app.listServerAlarms()).toMatchObject([{ position: "A1-R" }]);
  });
});
