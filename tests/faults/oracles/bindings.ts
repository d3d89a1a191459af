import assert from "node:assert/strict";

function assertDistinct(sensorIds, owner) {
  assert.equal(new Set(sensorIds).size, sensorIds.length, `${owner} binds ${sensorIds.join(", ")}`);
}

export function assertSensorsBoundOnce(app) {
  for (const { tires, serverUnits } of app.trace) {
    const phoneSensorIds = tires.map((tire) => tire.sensorId);
    const serverSensorIds = serverUnits.flatMap((unit) => Object.values(unit.sensors));
    assertDistinct(phoneSensorIds, "The phone");
    assertDistinct(serverSensorIds, "The server");
  }
  // After recovery, no sensor has one position on the phone and another on the server.
  for (const { vehicle } of app.getCoupling()?.units ?? []) {
    const tires = app.listBoundTires().filter((tire) => tire.vehicleId === vehicle.id);
    const sensors = Object.fromEntries(tires.map((tire) => [tire.position, tire.sensorId]));
    assert.deepEqual(sensors, app.server.getUnit(vehicle.id).sensors);
  }
}
