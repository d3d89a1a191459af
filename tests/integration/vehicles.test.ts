import type { VehicleSettings } from "@/domain/model";
import type { AdminRepository } from "@/services/ports/adminRepository";
import { getErrorCode } from "@/services/ports/backendError";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import {
  buildAxles,
  buildSensors,
  buildSettings,
  END_TIME,
  START_TIME,
} from "@/tests/support/emulator/records";

let fleet: TestFleet;
let repository: AdminRepository;

beforeEach(async () => {
  fleet = await createTestFleet();
  repository = (await connectUser(fleet.admin)).adminRepository;
});

const readVehicle = () => fleet.readDocument("vehicles/tractor");
const listIds = async (collectionId: string) =>
  Object.keys(await fleet.readCollection(collectionId));

describe("createVehicle", () => {
  const createVehicle = (overrides: Partial<VehicleSettings> = {}, vehicleId = "tractor") =>
    repository.createVehicle(vehicleId, buildSettings(overrides));

  it.each(["T-101", "A/B #7", "..", "__name__", "Тягач 🚛"])(
    "stores the unit number %p",
    async (unitNumber) => {
      await createVehicle({ unitNumber });
      expect(await readVehicle()).toMatchObject({ unitNumber, fleetId: fleet.id, coupledBy: null });
    },
  );

  it("changes nothing on a replay", async () => {
    await createVehicle();
    const storedVehicle = await readVehicle();
    await createVehicle();
    expect(await readVehicle()).toEqual(storedVehicle);
  });

  it("rejects other settings for an existing vehicle ID", async () => {
    await createVehicle();
    await expect(createVehicle({ make: "Mack" })).rejects.toHaveProperty("code", "vehicleChanged");
  });

  it("rejects a unit number that differs only in case", async () => {
    await createVehicle();
    await expect(createVehicle({ unitNumber: "t-101" }, "second")).rejects.toHaveProperty(
      "code",
      "duplicateUnitNumber",
    );
  });

  it("gives a unit number to one of two racing admins", async () => {
    const otherRepository = (await connectUser(await fleet.addUser("admin"))).adminRepository;
    const results = await Promise.all(
      [repository, otherRepository].map((racer, index) =>
        racer.createVehicle(`vehicle${index}`, buildSettings()).then(() => "saved", getErrorCode),
      ),
    );
    expect(results.sort()).toEqual(["duplicateUnitNumber", "saved"]);
    expect(await listIds("vehicles")).toHaveLength(1);
  });
});

describe("updateVehicle", () => {
  beforeEach(() =>
    fleet.addUnit("tractor", { unitNumber: "T-101" }, { "A1-L": "AA0001", "A3-L-O": "AA0003" }),
  );

  const updateVehicle = (overrides: Partial<VehicleSettings>) =>
    repository.updateVehicle("tractor", buildSettings(overrides), START_TIME);

  it.each([
    ["T-202", "u-t-202"],
    ["t-101", "u-t-101"],
  ])("renames to %s and holds only the claim %s", async (unitNumber, expectedKey) => {
    await updateVehicle({ unitNumber });
    expect(await readVehicle()).toHaveProperty("unitNumber", unitNumber);
    expect(await listIds("unitNumberClaims")).toEqual([expectedKey]);
  });

  it("releases the sensors of removed positions", async () => {
    await updateVehicle({ axles: buildAxles("S-D") });
    expect(await listIds("bindings")).toEqual(["tractor_A1-L"]);
    expect(await listIds("sensorClaims")).toEqual(["AA0001"]);
  });

  it("changes nothing on a replay with the old updatedAt", async () => {
    await updateVehicle({ make: "Mack" });
    const storedVehicle = await readVehicle();
    await updateVehicle({ make: "Mack" });
    expect(await readVehicle()).toEqual(storedVehicle);
  });

  it("increases an updatedAt that is ahead of this phone's clock", async () => {
    const updatedAt = "2099-01-01T00:00:00.000Z";
    await fleet.writeDocument("vehicles/tractor", { updatedAt });
    await repository.updateVehicle("tractor", buildSettings({ make: "Mack" }), updatedAt);
    expect(await readVehicle()).toHaveProperty("updatedAt", "2099-01-01T00:00:00.001Z");
  });

  it("adds an axle and changes the limits of a coupled vehicle", async () => {
    await fleet.writeDocument("vehicles/tractor", { coupledBy: "driver" });
    const axles = buildAxles("S-D-D-D", { lowKpa: 720, highKpa: 900, highTempC: 80 });
    await updateVehicle({ axles });
    expect(await readVehicle()).toMatchObject({ axles, coupledBy: "driver" });
  });

  it.each<[string, string, object, Partial<VehicleSettings>]>([
    ["a stale updatedAt", "vehicleChanged", { updatedAt: END_TIME }, { make: "Mack" }],
    ["a deleted vehicle", "notFound", { deletedAt: END_TIME }, { make: "Mack" }],
    ["a new type while coupled", "vehicleCoupled", { coupledBy: "driver" }, { type: "trailer" }],
    [
      "losing a sensor while coupled",
      "vehicleCoupled",
      { coupledBy: "driver" },
      { axles: buildAxles("S-D") },
    ],
  ])("rejects %s with %s", async (_, expectedCode, storedFields, overrides) => {
    await fleet.writeDocument("vehicles/tractor", storedFields);
    await expect(updateVehicle(overrides)).rejects.toHaveProperty("code", expectedCode);
  });

  it("rejects another vehicle's unit number", async () => {
    await fleet.addUnit("T-202");
    await expect(updateVehicle({ unitNumber: "T-202" })).rejects.toHaveProperty(
      "code",
      "duplicateUnitNumber",
    );
  });
});

describe("deleteVehicle", () => {
  it("keeps the document and releases 24 sensors and the unit number", async () => {
    const axles = buildAxles("D-D-D-D-D-D");
    await fleet.addUnit("tractor", { axles }, buildSensors(axles));
    await repository.deleteVehicle("tractor");
    expect(await readVehicle()).toHaveProperty("deletedAt", expect.any(String));
    expect(await listIds("bindings")).toEqual([]);
    expect(await listIds("sensorClaims")).toEqual([]);
    expect(await listIds("unitNumberClaims")).toEqual([]);
  });

  it("keeps the claim of a reused unit number on a replay", async () => {
    await repository.createVehicle("tractor", buildSettings());
    await repository.deleteVehicle("tractor");
    await repository.createVehicle("second", buildSettings());
    await repository.deleteVehicle("tractor");
    expect(await fleet.readDocument("unitNumberClaims/u-t-101")).toEqual({ vehicleId: "second" });
  });

  it("rejects a coupled vehicle", async () => {
    await fleet.addUnit("tractor", { coupledBy: "driver" });
    await expect(repository.deleteVehicle("tractor")).rejects.toHaveProperty(
      "code",
      "vehicleCoupled",
    );
  });
});

describe("decodeVin", () => {
  it("returns the result of the callable function", async () => {
    expect(await repository.decodeVin("3AKJHHDR1NS000001")).toMatchObject({
      make: "Freightliner",
      year: 2022,
    });
  });
});
