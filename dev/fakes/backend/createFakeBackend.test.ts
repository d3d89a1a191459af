import { TEST_LOGINS } from "@/dev/seed/logins";
import { getSeedUnit } from "@/dev/seed/units";
import {
  buildAlarm,
  buildCoupling,
  buildRotation,
  buildSettings,
  END_TIME,
} from "@/tests/support/emulator/records";
import { startSignedInApp } from "@/tests/support/TestApp";

const UNIT = getSeedUnit("T-101");
const COUPLING = buildCoupling("driver", { tractorId: "t-101" });
const SETTINGS = buildSettings({ unitNumber: "T-200" });

let app;
let repository;

describe("the admin repository", () => {
  beforeEach(async () => {
    app = await startSignedInApp(TEST_LOGINS.admin, { units: [UNIT] });
    repository = app.admin.adminRepository;
  });

  it("changes nothing when updateVehicle is replayed with the old updatedAt", async () => {
    await repository.updateVehicle("t-101", SETTINGS, UNIT.vehicle.updatedAt);
    await repository.updateVehicle("t-101", SETTINGS, UNIT.vehicle.updatedAt);
    expect(app.server.getUnit("t-101").vehicle.updatedAt).toBe("2026-01-05T14:00:00.001Z");
  });

  it("rejects a replay of createVehicle once the vehicle is deleted", async () => {
    await repository.createVehicle("new", SETTINGS);
    await repository.deleteVehicle("new");
    await expect(repository.createVehicle("new", SETTINGS)).rejects.toMatchObject({
      code: "notFound",
    });
  });

  it("accepts the removal of a binding that a deletion has already released", async () => {
    const removal = {
      vehicleId: "t-101",
      position: "A1-L",
      expectedSensorId: "AB12CD",
      sensorId: null,
    };
    await repository.deleteVehicle("t-101");
    await expect(repository.changeBinding(removal)).resolves.toBeUndefined();
  });

  it("keeps the first clearedAt when resolveAlarm is replayed", async () => {
    app.server.saveAlarm(buildAlarm(COUPLING, { id: "alarm", endedAt: END_TIME }));
    await repository.resolveAlarm("alarm");
    await app.clock.advanceTime(1000);
    await repository.resolveAlarm("alarm");
    expect(app.listServerAlarms()).toMatchObject([{ clearedAt: "2027-03-01T14:00:00.000Z" }]);
  });
});

describe("the driver repository", () => {
  beforeEach(async () => {
    app = await startSignedInApp(TEST_LOGINS.driver, { units: [UNIT] });
    repository = app.services.adapters.backend.createDriverRepository(TEST_LOGINS.driver.user);
  });

  it("rejects a coupling whose tractor has become a trailer", async () => {
    app.server.editUnit("t-101", { type: "trailer" });
    await expect(repository.openCoupling(COUPLING, null)).rejects.toMatchObject({
      code: "notFound",
    });
  });

  it("rejects a rotation to a position that the vehicle does not have", async () => {
    const move = {
      vehicleId: "t-101",
      sensorId: "AB12CD",
      toPosition: "A6-L",
      swappedSensorId: null,
    };
    await app.coupleUnits("t-101");
    await expect(repository.saveRotation(buildRotation("driver", move))).rejects.toMatchObject({
      code: "rotationConflict",
    });
  });
});
