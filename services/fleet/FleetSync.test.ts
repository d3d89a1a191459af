import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { BackendError } from "@/services/ports/backendError";
import { startSignedInApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

function listUnits() {
  return app.driver.fleet.store.getState().units;
}

it("downloads the fleet with its bindings", () => {
  expect(listUnits()).toHaveLength(42);
  expect(app.driver.fleet.getUnit("t-101").sensors["A1-L"]).toBe("AB12CD");
});

it.each([
  ["offline", () => app.updatePhone({ isOnline: false })],
  ["on an unresponsive link", () => app.connection.setFault("unresponsive")],
])("never empties the cache %s", async (_description, disableNetwork) => {
  await disableNetwork();
  await app.clock.advanceTime(120_000);
  await app.restartApp();
  await app.clock.advanceTime(120_000);
  expect(listUnits()).toHaveLength(42);
});

it("queries only the vehicles changed since the cursor after a restart", async () => {
  app.phone.killApp();
  app.server.editUnit("t-102", { make: "Mack" });
  await app.restartApp();
  expect(app.driver.fleetSync.changeQuery.store.getState().value).toMatchObject([{ id: "t-102" }]);
});

it("reads no bindings when only coupledBy has changed", async () => {
  const getSensorMaps = jest.spyOn(app.driver.fleetRepository, "getSensorMaps");
  await app.coupleUnits("t-102");
  expect(app.driver.fleet.getUnit("t-102").vehicle.coupledBy).toBe("driver");
  expect(getSensorMaps).not.toHaveBeenCalled();
});

it("does not advance the cursor past a vehicle whose bindings failed to load", async () => {
  const error = new BackendError("unavailable", "The connection was reset");
  jest.spyOn(app.driver.fleetRepository, "getSensorMaps").mockRejectedValue(error);
  app.server.editUnit("t-102", {}, { "A1-L": "00FF10" });
  await app.restartApp();
  expect(app.driver.fleet.getUnit("t-102").sensors).toEqual({ "A1-L": "00FF10" });
});

it("downloads a unit again whose cache entry is corrupt", async () => {
  app.phone.storage.items.set("haulgauge/v1/fleets/ridgeline/units/t-102", "{");
  await app.restartApp();
  expect(listUnits()).toHaveLength(42);
});

describe("in the background", () => {
  beforeEach(async () => {
    await app.coupleUnits("t-101");
    await app.updatePhone({ isForeground: false });
    app.server.editUnit("t-102", { make: "Mack" });
    app.server.editUnit("t-101", { make: "Mack" });
    await flushPromises();
  });

  function listMakes() {
    return ["t-101", "t-102"].map((vehicleId) => app.driver.fleet.getUnit(vehicleId).vehicle.make);
  }

  it("follows only the coupled units", () => {
    expect(listMakes()).toEqual(["Mack", "Kenworth"]);
  });

  it("does not advance the cursor past the other units' changes", async () => {
    await app.updatePhone({ isForeground: true });
    expect(listMakes()).toEqual(["Mack", "Mack"]);
  });
});
