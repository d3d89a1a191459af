import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { startCoupledApp, TRACTOR_ID } from "@/tests/support/TestApp";

const SWAP = { vehicleId: TRACTOR_ID, fromPosition: "A1-L", toPosition: "A1-R" };
const LEFT_SENSOR_ID = "AB12CD";
const RIGHT_SENSOR_ID = "3C91B7";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

async function rotateSensors(changes = {}) {
  app.driver.coupling.rotateSensors({ ...SWAP, ...changes });
  await flushPromises();
}

function listFrontSensorIds() {
  return [app.getTire("A1-L").sensorId, app.getTire("A1-R").sensorId];
}

function bindOnServer(position, sensorId) {
  const { sensors } = app.server.getUnit(TRACTOR_ID);
  app.server.editUnit(TRACTOR_ID, {}, { ...sensors, [position]: sensorId });
}

it("swaps the bindings on the server", async () => {
  await rotateSensors();
  const { sensors } = app.server.getUnit(TRACTOR_ID);
  expect(sensors).toMatchObject({ "A1-L": RIGHT_SENSOR_ID, "A1-R": LEFT_SENSOR_ID });
});

it("logs a swap as one entry", async () => {
  await rotateSensors();
  expect([...app.server.rotations.values()]).toMatchObject([
    { ...SWAP, sensorId: LEFT_SENSOR_ID, swappedSensorId: RIGHT_SENSOR_ID, by: "driver" },
  ]);
});

it("leaves a position unbound after a move to an empty one", async () => {
  await app.coupleUnits("t-103");
  await rotateSensors({ vehicleId: "t-103", toPosition: "A3-R-O" });
  expect(app.getTire("A1-L", "t-103").state).toBe("unbound");
});

it.each([
  [{ vehicleId: "t-102" }, "No coupled sensor at A1-L of vehicle t-102"],
  [{ toPosition: "A1-L" }, "toPosition A1-L is not another position of t-101"],
  [{ toPosition: "A6-L" }, "toPosition A6-L is not another position of t-101"],
])("rejects %j", async (changes, message) => {
  await expect(rotateSensors(changes)).rejects.toThrow(message);
});

it("never shows the old positions while the rotation syncs", async () => {
  const displayedSensorIds = new Set();
  app.driver.monitoring.tires.store.subscribe(() =>
    displayedSensorIds.add(app.getTire("A1-L").sensorId),
  );
  await rotateSensors();
  expect([...displayedSensorIds]).toEqual([RIGHT_SENSOR_ID]);
});

it("does not swap twice after a lost reply", async () => {
  app.connection.setFault("replyLoss");
  await rotateSensors();
  app.connection.setFault("none");
  await app.clock.advanceTime(35_000);
  expect(app.listQueuedOperations()).toEqual([]);
  expect(listFrontSensorIds()).toEqual([RIGHT_SENSOR_ID, LEFT_SENSOR_ID]);
});

describe("a sensor in alarm", () => {
  beforeEach(async () => {
    await app.raiseAlarm("A1-L");
    await rotateSensors();
  });

  it("keeps its reading", () => {
    expect(app.getTire("A1-R").reading.kpa).toBe(590);
    expect(app.getTire("A1-L").reading).toBeNull();
  });

  it("keeps its record, with the new position", () => {
    expect(app.listServerAlarms()).toMatchObject([{ position: "A1-R", endedAt: null }]);
  });

  it("is repeated with the new position", async () => {
    await app.clock.advanceTime(60_000);
    expect(app.listSpokenLines().slice(1)).toEqual([
      "Tractor, axle one, right: low pressure, 86 psi",
    ]);
  });
});

it("applies the limits of the sensor's new axle", async () => {
  await app.coupleUnits("t-102");
  await rotateSensors({ vehicleId: "t-102", toPosition: "A2-L-O" });
  app.emitPacket("A1-L", { kpa: 670 }, "t-102");
  expect(app.listOpenAlarms()).toMatchObject([{ position: "A1-L", reason: "low" }]);
});

it("raises no alarm from a reading taken before the move to a stricter axle", async () => {
  await app.coupleUnits("t-102");
  app.emitPacket("A2-L-O", { kpa: 670 }, "t-102");
  await rotateSensors({ vehicleId: "t-102", toPosition: "A2-L-O" });
  expect(app.listOpenAlarms()).toEqual([]);
});

describe("offline", () => {
  beforeEach(async () => {
    await app.updatePhone({ isOnline: false });
    await rotateSensors();
  });

  it("applies on the phone at once", () => {
    expect(listFrontSensorIds()).toEqual([RIGHT_SENSOR_ID, LEFT_SENSOR_ID]);
  });

  it("survives a restart", async () => {
    await app.restartApp();
    expect(listFrontSensorIds()).toEqual([RIGHT_SENSOR_ID, LEFT_SENSOR_ID]);
  });

  it("syncs dependent rotations in order", async () => {
    await rotateSensors({ fromPosition: "A1-R", toPosition: "A2-L-O" });
    await app.updatePhone({ isOnline: true });
    expect(app.server.getUnit(TRACTOR_ID).sensors["A2-L-O"]).toBe(LEFT_SENSOR_ID);
  });

  it("is applied again over incoming bindings", () => {
    bindOnServer("A3-R-O", "00FF10");
    app.driver.fleet.saveUnits([app.server.getUnit(TRACTOR_ID)]);
    expect(app.getTire("A3-R-O").sensorId).toBe("00FF10");
    expect(listFrontSensorIds()).toEqual([RIGHT_SENSOR_ID, LEFT_SENSOR_ID]);
  });

  it("yields to the server's bindings on a conflict", async () => {
    bindOnServer("A1-R", "00FF10");
    await app.updatePhone({ isOnline: true });
    expect(listFrontSensorIds()).toEqual([LEFT_SENSOR_ID, "00FF10"]);
  });

  it("reports the positions of a conflict", async () => {
    bindOnServer("A1-R", "00FF10");
    await app.updatePhone({ isOnline: true });
    expect(app.listRefusals()).toMatchObject([
      { errorCode: "rotationConflict", operation: { rotation: SWAP } },
    ]);
  });

  it("is undone if the driver no longer holds the unit", async () => {
    await app.releaseCoupling();
    await app.updatePhone({ isOnline: true });
    expect(listFrontSensorIds()).toEqual([LEFT_SENSOR_ID, RIGHT_SENSOR_ID]);
  });
});
