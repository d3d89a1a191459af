import { startCoupledApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

const PRESSURE_LOSS_LINE = "Tractor, axle one, left: losing air";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

/** Holds axle 1 at 770 kPa for 5 minutes, then drops A1-L to 680 kPa over 3 minutes. */
async function emitSlowLeak() {
  for (const kpa of [...Array(10).fill(770), 755, 740, 725, 710, 695, 680]) {
    app.emitPacket("A1-R", { kpa: 770 });
    app.emitPacket("A1-L", { kpa });
    await app.clock.advanceTime(30_000);
  }
}

function listAdvisoryTypes(position) {
  return app.getTire(position).advisories.map((advisory) => advisory.type);
}

describe("a pressure loss", () => {
  it("is spoken once", async () => {
    await emitSlowLeak();
    await app.clock.advanceTime(180_000);
    expect(app.listSpokenLines()).toEqual([PRESSURE_LOSS_LINE]);
  });

  it("is not spoken again after a trailer change", async () => {
    await emitSlowLeak();
    await app.coupleUnits(TRACTOR_ID);
    app.emitPacket("A1-L", { kpa: 665 });
    await app.clock.advanceTime(5000);
    expect(app.listSpokenLines()).toEqual([PRESSURE_LOSS_LINE]);
  });

  it("is notified once in the background", async () => {
    await app.updatePhone({ isForeground: false });
    await emitSlowLeak();
    expect(app.listOutputs("notification")).toMatchObject([
      { title: "A tire on T-101 is losing air", body: PRESSURE_LOSS_LINE },
    ]);
  });

  it("does not change the tire's state", async () => {
    await emitSlowLeak();
    expect(listAdvisoryTypes("A1-L")).toEqual(["pressureLoss"]);
    expect(app.getTire("A1-L").state).toBe("ok");
  });

  it("writes nothing to the server", async () => {
    app.connection.writeCount = 0;
    await emitSlowLeak();
    expect(app.connection.writeCount).toBe(0);
  });

  it("does not block clearing", async () => {
    await emitSlowLeak();
    await app.raiseAlarm();
    app.emitPackets(3, "A1-L", { kpa: 625 });
    expect(app.listOpenAlarms()).toEqual([]);
  });
});

it.each([
  ["lowBattery", { batteryPct: 20 }],
  ["dualMismatch", { kpa: 690 }],
  ["wheelOverTemperature", { tempC: 60 }],
])("shows a %s advisory without sound or a change of state", async (type, values) => {
  const { sensors } = app.server.getUnit(TRACTOR_ID);
  for (let index = 0; index < 6; index += 1) {
    for (const position of Object.keys(sensors)) {
      app.emitPacket(position, { kpa: 780, ...(position === "A2-L-O" ? values : {}) });
    }
    await app.clock.advanceTime(30_000);
  }
  expect(listAdvisoryTypes("A2-L-O")).toEqual([type]);
  expect(app.getTire("A2-L-O").state).toBe("ok");
  expect(app.outputs).toEqual([]);
});

describe("signal loss in the background", () => {
  beforeEach(async () => {
    await app.updatePhone({ isForeground: false });
    app.emitUnitPackets(TRAILER_ID);
    await app.clock.advanceTime(500_000);
    app.emitPacket("A1-L");
    await app.clock.advanceTime(500_000);
  });

  it("posts one silent notification, for the unit whose tires are all stale", () => {
    expect(app.outputs).toMatchObject([{ title: "No signal from TR-5307", kind: "silent" }]);
  });

  it("removes the notification when a tire reports again", () => {
    app.emitPacket("A1-L-O", {}, TRAILER_ID);
    expect(app.listVisibleNotifications()).toEqual([]);
  });
});

it("removes the no-signal notifications on uncoupling", async () => {
  await app.updatePhone({ isForeground: false });
  await app.clock.advanceTime(10 * 60_000);
  expect(app.listVisibleNotifications()).toHaveLength(2);
  app.driver.coupling.uncoupleUnits();
  expect(app.listVisibleNotifications()).toEqual([]);
});
