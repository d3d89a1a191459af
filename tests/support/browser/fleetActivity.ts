import { listVehicleIds } from "@/domain/couplings";
import { buildAlarm, buildCoupling, buildRotation } from "@/tests/support/emulator/records";

function getPastTime(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

async function writeRecord(fleet, collectionId, { id, ...fields }) {
  await fleet.writeDocument(`${collectionId}/${id}`, fields);
}

async function addCoupling(fleet, driver, [tractorId, ...trailerIds], ageMinutes) {
  const startedAt = getPastTime(ageMinutes);
  const coupling = buildCoupling(driver.id, { tractorId, trailerIds, startedAt });
  await writeRecord(fleet, "couplings", coupling);
  for (const vehicleId of listVehicleIds(coupling)) {
    await fleet.writeDocument(`vehicles/${vehicleId}`, { coupledBy: driver.id });
  }
  return coupling;
}

/** Gives the seed units of `fleet` three couplings, alarms of every status and two rotations. */
export async function addFleetActivity(fleet) {
  const thirdDriver = await fleet.addUser("driver", "Maximiliano Castellanos-Whitaker");
  const heavyUnitIds = ["t-heavy-haul-west-01", "tr-heavy-lowboy-0001", "tr-heavy-lowboy-0002"];
  const [first, second, heavy] = await Promise.all([
    addCoupling(fleet, fleet.driver, ["t-101", "tr-5307"], 190),
    addCoupling(fleet, fleet.otherDriver, ["t-102", "tr-3051", "tr-3052"], 1700),
    addCoupling(fleet, thirdDriver, heavyUnitIds, 6000),
  ]);
  const alarms = [
    buildAlarm(first, { vehicleId: "tr-5307", position: "A2-L-O", raisedAt: getPastTime(4) }),
    buildAlarm(heavy, {
      position: "A5-R-I",
      reason: "temp",
      value: 88,
      raisedAt: getPastTime(35),
      ackAt: getPastTime(34),
    }),
    buildAlarm(second, {
      vehicleId: "t-106",
      reason: "leak",
      value: 510,
      raisedAt: getPastTime(1900),
      ackAt: getPastTime(1899),
      endedAt: getPastTime(1850),
    }),
    buildAlarm(first, {
      vehicleId: "t-106",
      position: "A3-R-O",
      raisedAt: getPastTime(9000),
      ackAt: getPastTime(8999),
      endedAt: getPastTime(8800),
      clearedAt: getPastTime(7600),
      resolvedBy: fleet.admin.id,
    }),
    buildAlarm(second, {
      reason: "high",
      value: 960,
      raisedAt: getPastTime(300),
      clearedAt: getPastTime(280),
    }),
  ];
  const rotations = [
    buildRotation(fleet.driver.id, { vehicleId: "t-106", at: getPastTime(2900) }),
    buildRotation(thirdDriver.id, {
      vehicleId: "t-106",
      fromPosition: "A2-L-O",
      toPosition: "A3-R-O",
      swappedSensorId: null,
      at: getPastTime(40_000),
    }),
  ];
  await Promise.all([
    ...alarms.map((alarm) => writeRecord(fleet, "alarms", alarm)),
    ...rotations.map((rotation) => writeRecord(fleet, "rotationLogs", rotation)),
  ]);
}
