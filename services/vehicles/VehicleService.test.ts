import { TEST_LOGINS } from "@/dev/seed/logins";
import { getSeedUnit } from "@/dev/seed/units";
import { NEW_VEHICLE_SETTINGS } from "@/domain/vehicleSettings";
import { startSignedInApp } from "@/tests/support/TestApp";

const UNIT = getSeedUnit("T-101");
const SETTINGS = { ...NEW_VEHICLE_SETTINGS, unitNumber: "T-200" };
const REMOVAL = {
  vehicleId: "t-101",
  position: "A1-L",
  expectedSensorId: "AB12CD",
  sensorId: null,
};
const WRITES = [
  ["createVehicle", ["new", SETTINGS]],
  ["updateVehicle", [UNIT.vehicle, SETTINGS]],
  ["deleteVehicle", ["t-101"]],
  ["changeBinding", [REMOVAL]],
];

let app;
let vehicles;

beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [UNIT] });
  vehicles = app.admin.vehicles;
});

async function createVehicleWithLostReply() {
  app.connection.setFault("replyLoss");
  await Promise.allSettled([
    vehicles.createVehicle("new", SETTINGS),
    app.clock.advanceTime(10_000),
  ]);
  app.connection.setFault("none");
}

test.each(WRITES)("%s rejects without a request while offline", async (method, parameters) => {
  const request = jest.spyOn(app.admin.adminRepository, method);
  await app.updatePhone({ isOnline: false });
  await expect(vehicles[method](...parameters)).rejects.toMatchObject({ code: "unavailable" });
  expect(request).not.toHaveBeenCalled();
});

test.each(WRITES)("%s times out after 10 s", async (method, parameters) => {
  app.connection.setFault("unresponsive");
  const errorCode = vehicles[method](...parameters).catch((error) => error.code);
  await app.clock.advanceTime(10_000);
  expect(await errorCode).toBe("unavailable");
});

test("caches a write without the fleet listener, which stops in the background", async () => {
  await app.updatePhone({ isForeground: false });
  await vehicles.createVehicle("new", SETTINGS);
  expect(app.admin.fleet.getUnit("new").vehicle.unitNumber).toBe("T-200");
});

test("a failed refresh does not fail the write", async () => {
  jest.spyOn(app.admin.fleetRepository, "getUnit").mockRejectedValue(new Error("Read failed"));
  await expect(vehicles.changeBinding(REMOVAL)).resolves.toBeUndefined();
});

test("rejects an update of a version that another admin has replaced", async () => {
  app.server.editUnit("t-101", { make: "Mack" });
  await expect(vehicles.updateVehicle(UNIT.vehicle, SETTINGS)).rejects.toMatchObject({
    code: "vehicleChanged",
  });
});

test("a retry after a lost reply adds no second vehicle", async () => {
  await createVehicleWithLostReply();
  await vehicles.createVehicle("new", SETTINGS);
  expect([...app.server.units.keys()]).toEqual(["t-101", "new"]);
});

test("a retry after a lost reply stores settings that were edited meanwhile", async () => {
  await createVehicleWithLostReply();
  await vehicles.createVehicle("new", { ...SETTINGS, make: "Mack" });
  expect(app.server.getUnit("new").vehicle.make).toBe("Mack");
});

test("a retry does not overwrite a vehicle that has sensors by now", async () => {
  await createVehicleWithLostReply();
  app.server.editUnit("new", {}, { "A1-L": "00FF10" });
  await expect(vehicles.createVehicle("new", { ...SETTINGS, make: "Mack" })).rejects.toMatchObject({
    code: "vehicleChanged",
  });
});

test("decodeVin resolves to null for an unknown VIN", async () => {
  expect(await vehicles.decodeVin("ZZZJHHDR1NS900137")).toBeNull();
});

test.each([
  [4999, []],
  [5000, [null]],
])("after %i ms without a reply, the results of decodeVin are %j", async (delayMs, expected) => {
  const results = [];
  app.connection.setFault("unresponsive");
  void vehicles.decodeVin(UNIT.vehicle.vin).then((result) => results.push(result));
  await app.clock.advanceTime(delayMs);
  expect(results).toEqual(expected);
});
