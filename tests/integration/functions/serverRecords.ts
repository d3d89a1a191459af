import { buildAlarm, buildCoupling } from "@/tests/support/emulator/records";

export const ISO_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);

function buildCurrentCoupling(fleet) {
  return buildCoupling(fleet.driver.id, { id: "current", trailerIds: ["trailer"] });
}

/** Writes "couplings/current", in which `fleet.driver` holds vehicles "tractor" and "trailer". */
export async function writeOpenCoupling(fleet) {
  const { id: couplingId, ...fields } = buildCurrentCoupling(fleet);
  const coupledBy = fleet.driver.id;
  await Promise.all([
    fleet.addUnit("tractor", { coupledBy }),
    fleet.addUnit("trailer", { coupledBy, type: "trailer" }),
    fleet.writeDocument(`couplings/${couplingId}`, { ...fields, endedBy: null }),
    fleet.writeDocument(`openCouplings/${coupledBy}`, { couplingId, lastRotationId: null }),
  ]);
}

/** Writes "alarms/alarm", which is active on that tractor unless `overrides` says otherwise. */
export function writeAlarm(fleet, overrides) {
  const { id, ...fields } = buildAlarm(buildCurrentCoupling(fleet), { id: "alarm", ...overrides });
  return fleet.writeDocument(`alarms/${id}`, fields);
}
