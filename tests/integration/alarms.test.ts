import type { Alarm, Coupling } from "@/domain/model";
import type { AlarmFilter } from "@/services/ports/backend";
import type { DriverRepository } from "@/services/ports/driverRepository";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import {
  buildAlarm,
  buildCoupling,
  END_TIME,
  LATER_TIME,
  START_TIME,
} from "@/tests/support/emulator/records";
import { recordValues } from "@/tests/support/emulator/recordValues";

let fleet: TestFleet;
let repository: DriverRepository;
let coupling: Coupling;

async function setUpCoupling() {
  fleet = await createTestFleet();
  await Promise.all([fleet.addUnit("tractor"), fleet.addUnit("trailer", { type: "trailer" })]);
  repository = (await connectUser(fleet.driver)).driverRepository;
  coupling = buildCoupling(fleet.driver.id, { trailerIds: ["trailer"] });
  await repository.openCoupling(coupling, null);
}

function saveAlarm(overrides: Partial<Alarm> = {}) {
  return repository.saveAlarm(buildAlarm(coupling, { id: "alarm", ...overrides }));
}

describe("writes", () => {
  const readAlarm = () => fleet.readDocument("alarms/alarm");

  beforeEach(setUpCoupling);

  it("stores one record when a save is replayed", async () => {
    const { id, ...fields } = buildAlarm(coupling);
    await saveAlarm({ id });
    await saveAlarm({ id });
    expect(await fleet.readCollection("alarms")).toEqual({ [id]: fields });
  });

  it.each(["clearedAt", "endedAt"])("ignores a save once %s is stored", async (field) => {
    await saveAlarm({ [field]: END_TIME });
    await saveAlarm({ value: 100 });
    expect(await readAlarm()).toMatchObject({ [field]: END_TIME, value: 590 });
  });

  it("rejects an alarm that the rules deny", async () => {
    await expect(saveAlarm({ couplingId: "absent" })).rejects.toHaveProperty(
      "code",
      "permissionDenied",
    );
  });

  it("ends an active alarm once", async () => {
    await saveAlarm({ raisedAt: START_TIME });
    await repository.endActiveAlarms(["tractor"], LATER_TIME);
    await repository.endActiveAlarms(["tractor"], END_TIME);
    expect(await readAlarm()).toMatchObject({ endedAt: LATER_TIME, clearedAt: null });
  });

  it.each([
    ["on another vehicle", { vehicleId: "trailer" }],
    ["that is cleared", { clearedAt: START_TIME }],
    ["raised after endedAt", { raisedAt: END_TIME }],
  ])("does not end an alarm %s", async (_, overrides) => {
    await saveAlarm({ raisedAt: START_TIME, ...overrides });
    await repository.endActiveAlarms(["tractor"], LATER_TIME);
    expect(await readAlarm()).toHaveProperty("endedAt", null);
  });

  it("resolves an ended alarm through the callable function", async () => {
    await saveAlarm({ endedAt: END_TIME });
    await (await connectUser(fleet.admin)).adminRepository.resolveAlarm("alarm");
    expect(await readAlarm()).toHaveProperty("resolvedBy", fleet.admin.id);
  });
});

describe("reads", () => {
  const listIds = (alarms: Alarm[]) => alarms.map((alarm) => alarm.id);

  beforeAll(async () => {
    await setUpCoupling();
    await saveAlarm({ id: "active", raisedAt: END_TIME, vehicleId: "trailer" });
    await saveAlarm({ id: "unresolved", endedAt: END_TIME });
    await saveAlarm({ id: "cleared", clearedAt: LATER_TIME });
    await saveAlarm({
      id: "repaired",
      raisedAt: START_TIME,
      endedAt: END_TIME,
      clearedAt: END_TIME,
    });
    await fleet.writeDocument("alarms/malformed", {
      raisedAt: END_TIME,
      driverId: fleet.driver.id,
    });
  });

  async function watchAlarmIds(user: TestFleet["admin"], filter: AlarmFilter, limit = 10) {
    const { fleetRepository } = await connectUser(user);
    const alarms = recordValues<Alarm[]>((observer) =>
      fleetRepository.watchAlarms(filter, limit, observer),
    );
    return listIds(await alarms.waitForValue());
  }

  it.each<[AlarmFilter, string[]]>([
    [{ status: "active" }, ["active"]],
    [{ status: "unresolved" }, ["unresolved"]],
    [{ status: "cleared" }, ["cleared", "repaired"]],
    [{ vehicleId: "trailer" }, ["active"]],
  ])("delivers the matches of %j, newest first", async (filter, expectedIds) => {
    expect(await watchAlarmIds(fleet.admin, filter)).toEqual(expectedIds);
  });

  it("applies the limit by raisedAt", async () => {
    expect(await watchAlarmIds(fleet.admin, { status: "cleared" }, 1)).toEqual(["cleared"]);
  });

  it("delivers a driver's own alarms without the malformed one", async () => {
    const alarmIds = await watchAlarmIds(fleet.driver, { driverId: fleet.driver.id });
    expect(alarmIds).toEqual(["active", "unresolved", "cleared", "repaired"]);
  });

  it("reports a denied query to the observer", async () => {
    const alarmIds = watchAlarmIds(fleet.otherDriver, { driverId: fleet.driver.id });
    await expect(alarmIds).rejects.toHaveProperty("code", "permissionDenied");
  });

  it("fills a page that includes a malformed alarm", async () => {
    const { adminRepository } = await connectUser(fleet.admin);
    expect(listIds(await adminRepository.getAlarmPage(null, 2))).toEqual(["active", "unresolved"]);
  });

  it("continues a page between two alarms with the same raisedAt", async () => {
    const { adminRepository } = await connectUser(fleet.admin);
    const page = await adminRepository.getAlarmPage(buildAlarm(coupling, { id: "unresolved" }), 5);
    expect(listIds(page)).toEqual(["cleared", "repaired"]);
  });
});
