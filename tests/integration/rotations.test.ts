import type { RotationLog } from "@/domain/model";
import { getErrorCode } from "@/services/ports/backendError";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import {
  buildCoupling,
  buildRotation,
  END_TIME,
  START_TIME,
  STEER_SENSORS,
} from "@/tests/support/emulator/records";
import { recordValues } from "@/tests/support/emulator/recordValues";

async function setUpCoupling() {
  const fleet = await createTestFleet();
  await fleet.addUnit("tractor", {}, STEER_SENSORS);
  const { driverRepository, fleetRepository } = await connectUser(fleet.driver);
  const coupling = buildCoupling(fleet.driver.id);
  await driverRepository.openCoupling(coupling, null);
  return {
    fleet,
    saveRotation: (overrides: Partial<RotationLog> = {}) =>
      driverRepository.saveRotation(buildRotation(fleet.driver.id, overrides)),
    endCoupling: () => driverRepository.endCoupling(coupling.id, END_TIME),
    getUnit: () => fleetRepository.getUnit("tractor"),
  };
}

it("swaps two sensors once when the rotation is replayed", async () => {
  const { fleet, saveRotation, getUnit } = await setUpCoupling();
  await Promise.all([saveRotation({ id: "swap" }), saveRotation({ id: "swap" })]);
  expect((await getUnit()).sensors).toEqual({ "A1-L": "AA0002", "A1-R": "AA0001" });
  expect(Object.keys(await fleet.readCollection("rotationLogs"))).toEqual(["swap"]);
});

it("accepts a replay after uncoupling", async () => {
  const { saveRotation, endCoupling } = await setUpCoupling();
  await saveRotation({ id: "swap" });
  await endCoupling();
  await expect(saveRotation({ id: "swap" })).resolves.toBeUndefined();
});

it("moves a sensor to an empty position", async () => {
  const { saveRotation, getUnit } = await setUpCoupling();
  await saveRotation({ toPosition: "A3-R-O", swappedSensorId: null });
  expect((await getUnit()).sensors).toEqual({ "A1-R": "AA0002", "A3-R-O": "AA0001" });
});

it("changes updatedAt even if the rotation has the same time", async () => {
  const { saveRotation, getUnit } = await setUpCoupling();
  await saveRotation({ at: START_TIME });
  expect((await getUnit()).vehicle.updatedAt).not.toBe(START_TIME);
});

it.each([
  { sensorId: "AB12CD" },
  { swappedSensorId: null },
  { toPosition: "A4-L", swappedSensorId: null },
])("rejects a rotation with %j and keeps the bindings", async (overrides) => {
  const { saveRotation, getUnit } = await setUpCoupling();
  await expect(saveRotation(overrides)).rejects.toHaveProperty("code", "rotationConflict");
  expect((await getUnit()).sensors).toEqual(STEER_SENSORS);
});

it("binds a sensor once when two rotations race to move it", async () => {
  const { saveRotation, getUnit } = await setUpCoupling();
  const results = await Promise.all(
    ["A2-L-O", "A3-L-O"].map((toPosition) =>
      saveRotation({ toPosition, swappedSensorId: null }).then(() => "saved", getErrorCode),
    ),
  );
  expect(results.sort()).toEqual(["rotationConflict", "saved"]);
  expect(Object.values((await getUnit()).sensors).sort()).toEqual(["AA0001", "AA0002"]);
});

it("rejects a rotation on a vehicle that the driver no longer holds", async () => {
  const { saveRotation, endCoupling } = await setUpCoupling();
  await endCoupling();
  await expect(saveRotation()).rejects.toHaveProperty("code", "permissionDenied");
});

it("delivers a vehicle's newest rotations to an admin", async () => {
  const { fleet, saveRotation } = await setUpCoupling();
  await saveRotation({ at: START_TIME });
  await saveRotation({ id: "newest", at: END_TIME, sensorId: "AA0002", swappedSensorId: "AA0001" });
  const { adminRepository } = await connectUser(fleet.admin);
  const rotations = recordValues((observer) =>
    adminRepository.watchRotations("tractor", 1, observer),
  );
  expect(await rotations.waitForValue()).toMatchObject([{ id: "newest" }]);
});
