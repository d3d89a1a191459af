import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { getSeedUnit } from "@/dev/seed/units";
import { startSignedInApp } from "@/tests/support/TestApp";
import { searchUnits } from "./FleetCache";

let app;
let fleet;

beforeEach(async () => {
  app = await startSignedInApp();
  fleet = app.driver.fleet;
});

async function editUnit(vehicleId, changes, sensors) {
  app.server.editUnit(vehicleId, changes, sensors);
  await flushPromises();
}

function searchUnitNumbers(query) {
  return searchUnits(fleet.store.getState().units, query).map((unit) => unit.vehicle.unitNumber);
}

it("sorts unit numbers naturally", async () => {
  await editUnit("t-118", { unitNumber: "T-2" });
  expect(searchUnitNumbers("").slice(0, 2)).toEqual(["T-2", "T-101"]);
});

it("searches without regard to case, spaces and hyphens", () => {
  expect(searchUnitNumbers("tr 53")).toEqual(["TR-5307", "TR-5312", "TR-5329"]);
});

it("does not list a deleted unit", async () => {
  await editUnit("t-102", { deletedAt: "2027-03-01T14:00:00.000Z" }, {});
  expect(searchUnitNumbers("T-102")).toEqual([]);
});

it("keeps a deleted unit for look-up", async () => {
  await editUnit("t-102", { deletedAt: "2027-03-01T14:00:00.000Z" }, {});
  expect(fleet.getUnit("t-102").vehicle.unitNumber).toBe("T-102");
});

it("ignores an older version of a unit", async () => {
  await editUnit("t-102", { make: "Mack" });
  fleet.saveUnits([getSeedUnit("T-102")]);
  expect(fleet.getUnit("t-102").vehicle.make).toBe("Mack");
});

it("finds a sensor at its latest position", async () => {
  expect(fleet.findSensor("AB12CD").position).toBe("A1-L");
  await editUnit("t-101", {}, { "A1-R": "AB12CD" });
  expect(fleet.findSensor("AB12CD").position).toBe("A1-R");
});

test("a cache write that does not fit does not block the coupling's write", async () => {
  const { storage } = app.phone;
  const multiSet = storage.multiSet.bind(storage);
  storage.multiSet = (entries) =>
    entries.some(([key]) => key.includes("/units/"))
      ? Promise.reject(new Error("full"))
      : multiSet(entries);
  app.server.editUnit("t-102", {});
  await app.coupleUnits("t-101");
  expect(storage.items.has("haulgauge/v1/fleets/ridgeline/drivers/driver/coupling")).toBe(true);
});
