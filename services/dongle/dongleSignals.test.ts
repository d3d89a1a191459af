import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

async function emitOkThenWarn(position) {
  app.emitPacket(position, { kpa: 652 });
  app.emitPacket(position, { kpa: 650 });
  await flushPromises();
}

it("sends 1 on a raise, a repeat and an escalation", async () => {
  await app.raiseAlarm();
  await app.clock.advanceTime(60_000);
  app.emitPacket("A1-L", { kpa: 300 });
  expect(app.listDongleCodes()).toEqual([1, 1, 1]);
});

describe("code 2", () => {
  it("is sent when a tire goes from ok to warn", async () => {
    await emitOkThenWarn("A1-L");
    expect(app.listDongleCodes()).toEqual([2]);
  });

  it("is not sent for a first packet", () => {
    app.emitPacket("A1-L", { kpa: 650 });
    expect(app.listDongleCodes()).toEqual([]);
  });

  it("is not sent while an alarm is open", async () => {
    await app.raiseAlarm();
    await emitOkThenWarn("A1-R");
    expect(app.listDongleCodes()).toEqual([1]);
  });

  it.each([
    [1_799_999, [2]],
    [1_800_000, [2, 2]],
  ])("for two warnings %i ms apart is sent as %j", async (intervalMs, codes) => {
    await emitOkThenWarn("A1-L");
    await app.clock.advanceTime(intervalMs);
    await emitOkThenWarn("A1-R");
    expect(app.listDongleCodes()).toEqual(codes);
  });
});

describe("code 3", () => {
  beforeEach(() => app.raiseAlarm());

  it("is sent once, when the last open alarm clears", async () => {
    await app.raiseAlarm("A1-R");
    app.emitPackets(3, "A1-L");
    app.emitPackets(3, "A1-R");
    await flushPromises();
    expect(app.listDongleCodes()).toEqual([1, 1, 3]);
  });

  it("is sent when uncoupling ends the alarm", () => {
    app.driver.coupling.uncoupleUnits();
    expect(app.listDongleCodes()).toEqual([1, 3]);
  });

  it("is not sent when a new record replaces one that an admin's release ended", async () => {
    await app.releaseCoupling();
    await app.raiseAlarm();
    expect(app.listDongleCodes()).toEqual([1, 1]);
  });
});

describe("after reconnecting", () => {
  beforeEach(async () => {
    await app.updatePhone({ isDongleInRange: false });
    await app.raiseAlarm();
    await app.updatePhone({ isDongleInRange: true });
  });

  it("sends 1 for an unacknowledged alarm", async () => {
    await app.clock.advanceTime(10_000);
    expect(app.listDongleCodes()).toEqual([1]);
  });

  it("sends nothing for an acknowledged alarm", async () => {
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(10_000);
    expect(app.listDongleCodes()).toEqual([]);
  });
});

it("sends 3 after reconnecting if the alarm cleared in the meantime", async () => {
  await app.raiseAlarm();
  await app.updatePhone({ isDongleInRange: false });
  app.emitPackets(3, "A1-L");
  await app.updatePhone({ isDongleInRange: true });
  await app.clock.advanceTime(2000);
  expect(app.listDongleCodes()).toEqual([1, 3]);
});
