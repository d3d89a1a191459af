import { TEST_LOGINS } from "@/dev/seed/logins";
import { getSeedUnit } from "@/dev/seed/units";
import { startSignedInApp } from "./TestApp";

/** T-103 and TR-2814 each have one unbound tire. */
const SMALL_FLEET = ["T-101", "T-102", "T-103", "TR-1102", "TR-2814", "TR-5307"].map(getSeedUnit);

export function startDriverApp(options = {}) {
  return startSignedInApp(TEST_LOGINS.driver, { units: SMALL_FLEET, ...options });
}

/** Couples `vehicleId` to the second driver on the server. */
export function assignToOtherDriver(app, vehicleId) {
  const { vehicle, sensors } = app.server.getUnit(vehicleId);
  app.server.saveUnit({
    vehicle: { ...vehicle, coupledBy: TEST_LOGINS.secondDriver.user.id },
    sensors,
  });
}

/** Changes permissions as a user does: in the system settings, with the app in the background. */
export async function changePermissions(app, changes) {
  const permissions = { ...app.phone.store.getState().permissions, ...changes };
  await app.updatePhone({ isForeground: false, permissions });
  await app.updatePhone({ isForeground: true });
}
