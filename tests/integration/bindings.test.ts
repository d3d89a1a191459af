import type { AdminRepository, BindingChange } from "@/services/ports/adminRepository";
import type { FleetRepository } from "@/services/ports/backend";
import { getErrorCode } from "@/services/ports/backendError";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { buildAxles, buildSensors, START_TIME } from "@/tests/support/emulator/records";

const ADDITION: BindingChange = {
  vehicleId: "tractor",
  position: "A1-R",
  expectedSensorId: null,
  sensorId: "000A7F",
};
const REPLACEMENT = { ...ADDITION, position: "A1-L", expectedSensorId: "AB12CD" };
const REMOVAL = { ...REPLACEMENT, sensorId: null };
const TRAILER_AXLES = buildAxles("D-D-D-D-D-D");

let fleet: TestFleet;
let adminRepository: AdminRepository;
let fleetRepository: FleetRepository;

beforeEach(async () => {
  fleet = await createTestFleet();
  await fleet.addUnit("tractor", { unitNumber: "T-101" }, { "A1-L": "AB12CD" });
  await fleet.addUnit("trailer", { type: "trailer", axles: TRAILER_AXLES });
  ({ adminRepository, fleetRepository } = await connectUser(fleet.admin));
});

describe("changeBinding", () => {
  describe.each([
    ["an addition", ADDITION, { "A1-R": "000A7F", "A1-L": "AB12CD" }],
    ["a replacement", REPLACEMENT, { "A1-L": "000A7F" }],
    ["a removal", REMOVAL, {}],
  ])("%s", (_, change, expectedSensors) => {
    it("changes the bindings, the claims and updatedAt", async () => {
      await adminRepository.changeBinding(change);
      const { vehicle, sensors } = await fleetRepository.getUnit("tractor");
      const claims = await fleet.readCollection("sensorClaims");
      expect(sensors).toEqual(expectedSensors);
      expect(Object.keys(claims)).toEqual(Object.values(expectedSensors));
      expect(vehicle.updatedAt).not.toBe(START_TIME);
    });

    it("changes nothing on a replay", async () => {
      await adminRepository.changeBinding(change);
      const storedUnit = await fleetRepository.getUnit("tractor");
      await adminRepository.changeBinding(change);
      expect(await fleetRepository.getUnit("tractor")).toEqual(storedUnit);
    });
  });

  it("names the holder of a duplicate sensor", async () => {
    const change = { ...ADDITION, vehicleId: "trailer", position: "A1-L-O", sensorId: "AB12CD" };
    await expect(adminRepository.changeBinding(change)).rejects.toMatchObject({
      code: "duplicateSensor",
      holder: { sensorId: "AB12CD", unitNumber: "T-101", position: "A1-L" },
    });
  });

  it.each([
    ["an occupied position", { position: "A1-L" }],
    ["a position outside the layout", { position: "A4-L" }],
    ["a position that lost its sensor", { expectedSensorId: "AB12CD" }],
  ])("rejects %s", async (_, overrides) => {
    const result = adminRepository.changeBinding({ ...ADDITION, ...overrides });
    await expect(result).rejects.toHaveProperty("code", "vehicleChanged");
  });

  it("gives a sensor to one of two racing admins", async () => {
    const otherRepository = (await connectUser(await fleet.addUser("admin"))).adminRepository;
    const requests = [
      adminRepository.changeBinding(ADDITION),
      otherRepository.changeBinding({ ...ADDITION, vehicleId: "trailer", position: "A1-L-O" }),
    ];
    const results = await Promise.all(
      requests.map((request) => request.then(() => "saved", getErrorCode)),
    );
    expect(results.sort()).toEqual(["duplicateSensor", "saved"]);
    expect(Object.keys(await fleet.readCollection("bindings"))).toHaveLength(2);
  });

  it("binds a sensor ID that another fleet uses", async () => {
    const otherFleet = await createTestFleet();
    await otherFleet.addUnit("tractor", {}, { "A1-R": "000A7F" });
    await adminRepository.changeBinding(ADDITION);
    expect(await fleet.readDocument("bindings/tractor_A1-R")).toHaveProperty("sensorId", "000A7F");
  });
});

describe("addBindings", () => {
  const allSensors = buildSensors(TRAILER_AXLES);

  it("binds 24 sensors", async () => {
    await adminRepository.addBindings("trailer", allSensors);
    expect((await fleetRepository.getUnit("trailer")).sensors).toEqual(allSensors);
  });

  it("adds only the missing sensors after an interruption", async () => {
    await adminRepository.addBindings("trailer", { "A1-L-O": "C00000" });
    await adminRepository.addBindings("trailer", allSensors);
    expect((await fleetRepository.getUnit("trailer")).sensors).toEqual(allSensors);
  });

  it.each([
    ["vehicleChanged", { "A1-R": "BB0001", "A1-L": "BB0002" }],
    ["vehicleChanged", { "A4-L": "BB0001" }],
    ["duplicateSensor", { "A1-R": "AB12CD" }],
    ["duplicateSensor", { "A1-R": "BB0001", "A2-L-O": "BB0001" }],
  ])("rejects with %s and writes nothing for %j", async (expectedCode, sensors) => {
    await expect(adminRepository.addBindings("tractor", sensors)).rejects.toHaveProperty(
      "code",
      expectedCode,
    );
    expect((await fleetRepository.getUnit("tractor")).sensors).toEqual({ "A1-L": "AB12CD" });
  });

  it("gives a sensor to one of eight racing vehicles", async () => {
    const vehicleIds = Array.from({ length: 8 }, (_, index) => `racer${index}`);
    await Promise.all(vehicleIds.map((vehicleId) => fleet.addUnit(vehicleId)));
    const results = await Promise.all(
      vehicleIds.map((vehicleId) =>
        adminRepository
          .addBindings(vehicleId, { "A1-L": "BB0001" })
          .then(() => "saved", getErrorCode),
      ),
    );
    expect(results.sort()).toEqual([...Array(7).fill("duplicateSensor"), "saved"]);
  });

  it("rejects a deleted vehicle", async () => {
    await adminRepository.deleteVehicle("trailer");
    await expect(adminRepository.addBindings("trailer", allSensors)).rejects.toHaveProperty(
      "code",
      "notFound",
    );
  });
});
