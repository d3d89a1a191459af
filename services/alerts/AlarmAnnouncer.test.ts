import { startCoupledApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

const LEFT_LINE = "Tractor, axle one, left: low pressure, 86 psi";
const RIGHT_LINE = "Tractor, axle one, right: low pressure, 86 psi";
const ESCALATED_LINE = "Tractor, axle one, left: low pressure, 44 psi";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

function emitLowPackets(...positions) {
  for (const position of positions) app.emitPacket(position, { kpa: 590 });
}

describe("announcements", () => {
  it("starts the tone in the same task as the packet", () => {
    emitLowPackets("A1-L");
    expect(app.listOutputs("tone")).toEqual([{ type: "tone", tone: "alarm", volume: 1 }]);
  });

  it("plays nothing for a warn packet", async () => {
    app.emitPacket("A1-L", { kpa: 650 });
    await app.clock.advanceTime(70_000);
    expect(app.listOutputs("tone")).toEqual([]);
  });

  it("speaks in the chosen unit", async () => {
    app.services.prefs.updatePrefs({ pressureUnit: "kPa" });
    await app.raiseAlarm("A2-L-O", TRAILER_ID);
    expect(app.listSpokenLines()).toEqual([
      "Trailer one, axle two, left outer: low pressure, 590 kPa",
    ]);
  });

  it("speaks three waiting alarms individually, the worst first", async () => {
    app.emitPacket("A1-R", { kpa: 900 });
    app.emitPacket("A1-L", { kpa: 590 });
    app.emitPacket("A2-L-O", { leakFlag: true });
    await app.clock.advanceTime(30_000);
    expect(app.listSpokenLines()).toEqual([
      "Tractor, axle two, left outer: leak detected, 102 psi",
      LEFT_LINE,
      "Tractor, axle one, right: high pressure, 131 psi",
    ]);
  });

  it("speaks the worst of four waiting alarms and counts the rest", async () => {
    emitLowPackets("A1-R", "A2-L-O", "A2-L-I");
    app.emitPacket("A1-L", { kpa: 300 });
    await app.clock.advanceTime(30_000);
    expect(app.listSpokenLines()).toEqual([`${ESCALATED_LINE}, and 3 more tires`]);
  });
});

describe("acknowledgement", () => {
  it.each([500, 2000])("stops the audio %i ms into the alert", async (elapsedMs) => {
    emitLowPackets("A1-L");
    await app.clock.advanceTime(elapsedMs);
    await app.acknowledgeAlarms();
    expect(app.phone.audio.isPlaying()).toBe(false);
  });

  it("covers every counted alarm with one tap", async () => {
    app.emitUnitPackets(TRACTOR_ID, { kpa: 590 });
    await app.clock.advanceTime(5000);
    await app.acknowledgeAlarms();
    expect(app.listOpenAlarms().filter((alarm) => alarm.ackAt)).toHaveLength(10);
  });

  it("covers an alarm that is waiting for a repeat", async () => {
    emitLowPackets("A1-L", "A1-R");
    await app.clock.advanceTime(60_500);
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(120_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, RIGHT_LINE]);
  });

  it("does not silence an alarm that is waiting for its first announcement", async () => {
    emitLowPackets("A1-L", "A1-R");
    await app.clock.advanceTime(2000);
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(10_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, RIGHT_LINE]);
  });

  it("does not silence an alarm whose first announcement a restart prevented", async () => {
    emitLowPackets("A1-L", "A1-R");
    await app.restartApp();
    await app.clock.advanceTime(2000);
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(10_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, RIGHT_LINE]);
  });

  it("does not silence an escalation that arrived during the alarm's voice line", async () => {
    emitLowPackets("A1-L");
    await app.clock.advanceTime(2000);
    app.emitPacket("A1-L", { kpa: 300 });
    await app.acknowledgeAlarms();
    await app.clock.advanceTime(10_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, ESCALATED_LINE]);
  });

  it("does not silence a later escalation", async () => {
    await app.raiseAlarm();
    await app.acknowledgeAlarms();
    app.emitPacket("A1-L", { kpa: 300 });
    await app.clock.advanceTime(5000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, ESCALATED_LINE]);
  });
});

describe("repeats", () => {
  beforeEach(() => app.raiseAlarm());

  it.each([
    [59_999, 1],
    [60_000, 2],
    [180_000, 4],
  ])("after %i ms has played the tone %i times", async (elapsedMs, toneCount) => {
    await app.clock.advanceTime(elapsedMs - 5000);
    expect(app.listOutputs("tone")).toHaveLength(toneCount);
  });

  it("speaks the current value", async () => {
    app.emitPacket("A1-L", { kpa: 560 });
    await app.clock.advanceTime(60_000);
    expect(app.listSpokenLines()).toEqual([
      LEFT_LINE,
      "Tractor, axle one, left: low pressure, 81 psi",
    ]);
  });

  it("repeats within 75 s on location events alone while timers are stopped", async () => {
    await app.updatePhone({ isForeground: false });
    await app.clock.advanceTime(10_001);
    app.emitPacket("A1-L", { kpa: 300 });
    app.outputs = [];
    await app.clock.advanceTime(74_000);
    expect(app.listOutputs("tone")).toHaveLength(0);
    await app.clock.advanceTime(1000);
    expect(app.listOutputs("tone")).toHaveLength(1);
  });

  it("repeats on another tire's packet without timers or location events", async () => {
    await app.updatePhone({ isForeground: false });
    app.phone.backgroundTask.stopEvents();
    await app.clock.advanceTime(60_000);
    app.emitPacket("A1-R");
    expect(app.listOutputs("tone")).toHaveLength(2);
  });

  it("repeats after the clock is set back", async () => {
    await app.updatePhone({ clockOffsetMs: -3_600_000 });
    await app.clock.advanceTime(60_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE, LEFT_LINE]);
  });

  it.each([
    ["acknowledgement", () => app.acknowledgeAlarms()],
    ["clearing", () => app.emitPackets(3, "A1-L")],
    ["uncoupling", () => app.driver.coupling.uncoupleUnits()],
    ["sign-out", () => app.signOut()],
  ])("stops after %s", async (_description, runAction) => {
    await runAction();
    await app.clock.advanceTime(180_000);
    expect(app.listSpokenLines()).toEqual([LEFT_LINE]);
  });

  it("stops once the tire is stale", async () => {
    await app.clock.advanceTime(20 * 60_000);
    expect(app.listSpokenLines()).toHaveLength(10);
  });

  it("resumes with a stale tire's next abnormal packet", async () => {
    await app.clock.advanceTime(11 * 60_000);
    app.outputs = [];
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toEqual([LEFT_LINE]);
  });
});
