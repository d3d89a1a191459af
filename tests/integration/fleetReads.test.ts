import { Timestamp } from "firebase-admin/firestore";

import type { Vehicle } from "@/domain/model";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { END_TIME, STEER_SENSORS } from "@/tests/support/emulator/records";
import { recordValues } from "@/tests/support/emulator/recordValues";

let fleet: TestFleet;
let phone: Awaited<ReturnType<typeof connectUser>>;

beforeEach(async () => {
  fleet = await createTestFleet();
  await fleet.addUnit("tractor", {}, STEER_SENSORS);
  phone = await connectUser(fleet.driver);
});

describe("watchVehicles", () => {
  const watchVehicles = (cursor: number) =>
    recordValues<Vehicle[]>((observer) => phone.fleetRepository.watchVehicles(cursor, observer));

  it.each([
    [1_800_000_000_999_998, [1_800_000_000_999_999]],
    [1_800_000_000_999_999, []],
  ])("compares the cursor %d to the microsecond", async (cursor, expectedTimestamps) => {
    const syncTimestamp = new Timestamp(1_800_000_000, 999_999_000);
    await fleet.writeDocument("vehicles/tractor", { syncTimestamp });
    const vehicles = await watchVehicles(cursor).waitForValue();
    expect(vehicles.map((vehicle) => vehicle.syncTimestamp)).toEqual(expectedTimestamps);
  });

  it("includes deleted vehicles", async () => {
    await fleet.writeDocument("vehicles/tractor", { deletedAt: END_TIME });
    expect(await watchVehicles(0).waitForValue()).toMatchObject([{ deletedAt: END_TIME }]);
  });

  it("delivers only the changed vehicle after the first result", async () => {
    const vehicles = watchVehicles(0);
    await vehicles.waitForValue();
    await fleet.addUnit("second");
    await vehicles.waitForValue((changed) => changed.some(({ id }) => id === "second"));
    expect(vehicles.values).toMatchObject([[{ id: "tractor" }], [{ id: "second" }]]);
  });

  it("logs a malformed vehicle and delivers the others", async () => {
    await fleet.addUnit("malformed");
    await fleet.writeDocument("vehicles/malformed", { axles: "S-D-D" });
    expect(await watchVehicles(0).waitForValue()).toMatchObject([{ id: "tractor" }]);
    expect(phone.logger.logError).toHaveBeenCalledWith(
      expect.stringContaining("vehicles/malformed"),
      expect.any(Error),
    );
  });
});

describe("watchVehicle", () => {
  it("delivers each version", async () => {
    const versions = recordValues<Vehicle>((observer) =>
      phone.fleetRepository.watchVehicle("tractor", observer),
    );
    await versions.waitForValue();
    await fleet.writeDocument("vehicles/tractor", { make: "Mack" });
    await versions.waitForValue(({ make }) => make === "Mack");
    expect(versions.values).toMatchObject([{ make: null }, { make: "Mack" }]);
  });
});

describe("getSensorMaps", () => {
  it("returns an entry for each of 31 requested vehicles and no other", async () => {
    await fleet.addUnit("other", {}, { "A1-L": "BB0001" });
    const unboundIds = Array.from({ length: 30 }, (_, index) => `unbound${index}`);
    const sensorMaps = await phone.fleetRepository.getSensorMaps([...unboundIds, "tractor"]);
    expect([...sensorMaps]).toEqual([
      ...unboundIds.map((id) => [id, {}]),
      ["tractor", STEER_SENSORS],
    ]);
  });

  it("returns the sensors of a whole fleet that exceeds one filtered query", async () => {
    const units = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        fleet.addUnit(`unit${index}`, {}, { "A1-L": `BB${1000 + index}` }),
      ),
    );
    const sensorMaps = await phone.fleetRepository.getSensorMaps([
      "tractor",
      ...units.map(({ vehicle }) => vehicle.id),
    ]);
    expect([...sensorMaps.values()]).toEqual([
      STEER_SENSORS,
      ...units.map(({ sensors }) => sensors),
    ]);
  });

  it("returns the sensors of vehicles that are scattered through the fleet", async () => {
    const units = await Promise.all(
      Array.from({ length: 62 }, (_, index) =>
        fleet.addUnit(`unit${100 + index}`, {}, { "A1-L": `BB${1000 + index}` }),
      ),
    );
    const requestedUnits = units.filter((_, index) => index % 2 === 0);
    const sensorMaps = await phone.fleetRepository.getSensorMaps(
      requestedUnits.map(({ vehicle }) => vehicle.id),
    );
    expect([...sensorMaps.values()]).toEqual(requestedUnits.map(({ sensors }) => sensors));
  });

  it("omits a malformed binding", async () => {
    await fleet.writeDocument("bindings/tractor_A1-L", { sensorId: 7 });
    const sensorMaps = await phone.fleetRepository.getSensorMaps(["tractor"]);
    expect(sensorMaps.get("tractor")).toEqual({ "A1-R": "AA0002" });
  });
});

describe("getUnit", () => {
  it("rejects an absent vehicle", async () => {
    await expect(phone.fleetRepository.getUnit("absent")).rejects.toHaveProperty(
      "code",
      "notFound",
    );
  });
});

describe("watchUsers", () => {
  it("delivers the users of the admin's fleet", async () => {
    const { adminRepository } = await connectUser(fleet.admin);
    const users = await recordValues(adminRepository.watchUsers).waitForValue();
    expect(new Set(users)).toEqual(new Set([fleet.admin, fleet.driver, fleet.otherDriver]));
  });
});
