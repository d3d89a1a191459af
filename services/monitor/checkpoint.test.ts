import { startCoupledApp, TRACTOR_ID } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

describe("a restart during an alarm", () => {
  beforeEach(async () => {
    await app.raiseAlarm();
    app.outputs = [];
  });

  it("keeps the alarm without a second record", async () => {
    const [record] = app.listOpenAlarms();
    await app.restartApp();
    await app.raiseAlarm();
    expect(app.listOpenAlarms()).toEqual([record]);
    expect(app.listServerAlarms()).toEqual([record]);
  });

  it("announces an unacknowledged alarm again", async () => {
    await app.restartApp();
    await app.clock.advanceTime(30_000);
    expect(app.listSpokenLines()).toEqual(["Tractor, axle one, left: low pressure, 86 psi"]);
  });

  it("keeps an acknowledged alarm silent", async () => {
    await app.acknowledgeAlarms();
    await app.restartApp();
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toEqual([]);
  });

  it("keeps an alarm silent whose reading went stale during the downtime", async () => {
    await app.restartApp(600_000);
    await app.clock.advanceTime(70_000);
    expect(app.listSpokenLines()).toEqual([]);
  });

  it("measures an escalation from the pressure before the restart", async () => {
    app.emitPacket("A1-L", { kpa: 560 });
    await app.acknowledgeAlarms();
    await app.restartApp();
    app.emitPacket("A1-L", { kpa: 531 });
    expect(app.listOpenAlarms()).toMatchObject([{ value: 531, ackAt: null }]);
  });

  it("restarts the count of normal packets", async () => {
    app.emitPackets(2, "A1-L");
    await app.clock.advanceTime(60_000);
    await app.restartApp();
    app.emitPackets(2, "A1-L");
    expect(app.listOpenAlarms()).toHaveLength(1);
  });
});

describe("the last reading", () => {
  beforeEach(() => app.emitPacket("A1-L", { kpa: 712 }));

  it("is stored within a minute", async () => {
    await app.clock.advanceTime(60_000);
    await app.restartApp();
    expect(app.getTire("A1-L")).toMatchObject({ state: "ok", reading: { kpa: 712 } });
  });

  it("is stored when the app leaves the foreground", async () => {
    await app.updatePhone({ isForeground: false });
    await app.restartApp();
    expect(app.getTire("A1-L").reading.kpa).toBe(712);
  });

  it("goes stale on time although the clock was set back before a restart", async () => {
    await app.clock.advanceTime(60_000);
    await app.updatePhone({ clockOffsetMs: -86_400_000 });
    await app.restartApp();
    await app.clock.advanceTime(540_000);
    expect(app.getTire("A1-L").state).toBe("stale");
  });

  it("is discarded when the driver uncouples", async () => {
    await app.clock.advanceTime(60_000);
    app.driver.coupling.uncoupleUnits();
    await app.restartApp();
    await app.coupleUnits(TRACTOR_ID);
    expect(app.getTire("A1-L").reading).toBeNull();
  });
});

it("writes to storage once a minute and never to the server without alarms", async () => {
  app.phone.storage.writeCount = 0;
  app.connection.writeCount = 0;
  for (let index = 0; index < 20; index += 1) {
    app.emitUnitPackets(TRACTOR_ID);
    await app.clock.advanceTime(30_000);
  }
  expect([app.phone.storage.writeCount, app.connection.writeCount]).toEqual([10, 0]);
});
