import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { startCoupledApp } from "@/tests/support/TestApp";

const AFTER_VOICE_LINE = "2027-03-01T14:00:05.000Z";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

it("uploads a record whose only measurement is the value", async () => {
  await app.raiseAlarm();
  expect(app.listServerAlarms()).toEqual([
    {
      id: expect.any(String),
      couplingId: app.getCoupling().coupling.id,
      driverId: "driver",
      vehicleId: "t-101",
      position: "A1-L",
      reason: "low",
      value: 590,
      raisedAt: "2027-03-01T14:00:00.000Z",
      ackAt: null,
      clearedAt: null,
      endedAt: null,
      resolvedBy: null,
    },
  ]);
});

it("writes no record for a warn packet", async () => {
  app.emitPacket("A1-L", { kpa: 650 });
  await flushPromises();
  expect(app.listServerAlarms()).toEqual([]);
});

describe("an open alarm", () => {
  beforeEach(() => app.raiseAlarm());

  it("is not uploaded again while it is no worse", async () => {
    app.connection.writeCount = 0;
    app.emitPackets(5, "A1-L", { kpa: 580 });
    await flushPromises();
    expect(app.connection.writeCount).toBe(0);
  });

  it("keeps the time of its first acknowledgement", async () => {
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(10_000);
    await app.acknowledgeAlarms();
    expect(app.listServerAlarms()).toMatchObject([{ ackAt: AFTER_VOICE_LINE }]);
  });

  it("stays open after acknowledgement", async () => {
    await app.acknowledgeAlarms();
    expect(app.listOpenAlarms()).toHaveLength(1);
  });

  it("resets ackAt on the same record when it escalates", async () => {
    await app.acknowledgeAlarms();
    app.emitPacket("A1-L", { kpa: 500 });
    await flushPromises();
    expect(app.listServerAlarms()).toMatchObject([{ value: 500, ackAt: null }]);
  });

  it("stays open while the tile follows two normal packets", () => {
    app.emitPackets(2, "A1-L");
    expect(app.getTire("A1-L")).toMatchObject({ state: "ok", hasOpenAlarm: true });
  });

  it("clears after three normal packets", async () => {
    app.emitPackets(3, "A1-L");
    await flushPromises();
    expect(app.listServerAlarms()).toMatchObject([{ clearedAt: AFTER_VOICE_LINE, endedAt: null }]);
  });

  it("does not clear on another tire's packets", () => {
    app.emitPackets(3, "A1-R");
    expect(app.listOpenAlarms()).toHaveLength(1);
  });

  it("is followed by a new record once it has cleared", async () => {
    app.emitPackets(3, "A1-L");
    await app.raiseAlarm();
    expect(app.listServerAlarms()).toHaveLength(2);
  });

  it("gets endedAt and no clearedAt when the driver uncouples", async () => {
    app.driver.coupling.uncoupleUnits();
    await flushPromises();
    expect(app.listServerAlarms()).toMatchObject([{ clearedAt: null, endedAt: AFTER_VOICE_LINE }]);
  });
});

describe("after an admin's release", () => {
  beforeEach(async () => {
    await app.raiseAlarm();
    await app.releaseCoupling();
  });

  it("ends the record on the phone", () => {
    expect(app.listOpenAlarms()).toMatchObject([{ endedAt: AFTER_VOICE_LINE }]);
  });

  it("keeps repeating the alarm", async () => {
    await app.clock.advanceTime(60_000);
    expect(app.listSpokenLines()).toHaveLength(2);
  });

  it("uploads no change to the ended record", async () => {
    app.connection.writeCount = 0;
    await app.acknowledgeAlarms();
    expect(app.connection.writeCount).toBe(0);
  });

  it("opens a new record for the next abnormal packet", async () => {
    await app.raiseAlarm();
    expect(app.listServerAlarms()).toMatchObject([
      { endedAt: AFTER_VOICE_LINE },
      { endedAt: null },
    ]);
  });

  it("opens no second record on a restart", async () => {
    await app.restartApp();
    expect(app.listServerAlarms()).toHaveLength(1);
  });

  it("keeps an acknowledgement across a restart", async () => {
    await app.acknowledgeAlarms();
    await app.restartApp();
    expect(app.listOpenAlarms()).toMatchObject([{ ackAt: AFTER_VOICE_LINE }]);
  });

  it("does not restore a cleared alarm on a restart", async () => {
    app.emitPackets(3, "A1-L");
    await app.restartApp();
    expect(app.listOpenAlarms()).toEqual([]);
  });
});
