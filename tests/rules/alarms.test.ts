import { buildAlarm, buildCoupling, END_TIME, START_TIME } from "@/tests/support/emulator/records";

import type { CoupledFleetFixture } from "./fixtures";
import { setUpCoupledFleet } from "./fixtures";
import { buildAlarmWrite, buildCouplingWrite } from "./writes";

let fixture: CoupledFleetFixture;

beforeAll(async () => {
  fixture = await setUpCoupledFleet(["trailer1"]);
});

describe("a new alarm", () => {
  function commitAlarm(fields: object) {
    return fixture.driver.commitWrites(buildAlarmWrite(buildAlarm(fixture.coupling), fields));
  }

  it.each([
    { value: 0 },
    { value: 6553.5 },
    { reason: "temp", value: -50 },
    { reason: "temp", value: 21474836.47 },
    { vehicleId: "trailer1", position: "A2-R-I" },
    { clearedAt: END_TIME },
    { endedAt: END_TIME },
    { raisedAt: "2099-01-01T00:00:00.000Z", ackAt: START_TIME },
  ])("is allowed with %j", async (fields) => {
    expect(await commitAlarm(fields)).toBe("allowed");
  });

  it.each([
    { latitude: 41.9 },
    { couplingId: "absent" },
    { vehicleId: "spare" },
    { position: "A7-L" },
    { reason: "noSignal" },
    { value: "590" },
    { value: NaN },
    { value: Infinity },
    { value: -Infinity },
    { raisedAt: null },
    { ackAt: "today" },
    { clearedAt: 1 },
    { endedAt: true },
    { resolvedBy: "admin" },
  ])("is denied with %p", async (fields) => {
    expect(await commitAlarm(fields)).toBe("denied");
  });

  it("is denied on another driver's coupling", async () => {
    const alarm = buildAlarm(fixture.coupling, { driverId: fixture.fleet.otherDriver.id });
    expect(await fixture.otherDriver.commitWrites(buildAlarmWrite(alarm))).toBe("denied");
  });

  it("is allowed on a lost attempt whose vehicle another driver holds", async () => {
    const { fleet, otherDriver } = fixture;
    const attempt = buildCoupling(fleet.otherDriver.id, { endedAt: END_TIME });
    await otherDriver.commitWrites(buildCouplingWrite(attempt));
    expect(await otherDriver.commitWrites(buildAlarmWrite(buildAlarm(attempt)))).toBe("allowed");
  });
});

describe("an update", () => {
  async function commitUpdate(storedFields: object, fields: object, client = fixture.driver) {
    const { id, ...alarm } = buildAlarm(fixture.coupling, storedFields);
    await fixture.fleet.writeDocument(`alarms/${id}`, alarm);
    return client.commitWrites({ [`alarms/${id}`]: fields });
  }

  it.each([
    { position: "A1-R" },
    { reason: "leak", value: 400 },
    { ackAt: null },
    { clearedAt: END_TIME },
    { endedAt: END_TIME },
  ])("of an open alarm is allowed with %j", async (fields) => {
    expect(await commitUpdate({ ackAt: END_TIME }, fields)).toBe("allowed");
  });

  it.each([
    { couplingId: "other" },
    { driverId: "other" },
    { vehicleId: "trailer1" },
    { raisedAt: START_TIME },
    { resolvedBy: "admin" },
    { reason: "noSignal" },
  ])("of an open alarm is denied with %j", async (fields) => {
    expect(await commitUpdate({}, fields)).toBe("denied");
  });

  it.each(["clearedAt", "endedAt"])("is denied once %s is set", async (field) => {
    expect(await commitUpdate({ [field]: END_TIME }, { [field]: null })).toBe("denied");
  });

  it.each(["admin", "otherDriver"] as const)("is denied to the %s", async (actor) => {
    expect(await commitUpdate({}, { clearedAt: END_TIME }, fixture[actor])).toBe("denied");
  });
});
