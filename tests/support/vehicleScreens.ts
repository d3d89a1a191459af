import { TEST_LOGINS } from "@/dev/seed/logins";
import { pressControl } from "./controlActions";
import { renderApp } from "./renderApp";
import { startSignedInApp } from "./TestApp";

/** Renders Admin Home for a fleet of `units`. */
export async function renderAdminHome(units) {
  const app = await startSignedInApp(TEST_LOGINS.admin, { units });
  return { app, ...(await renderApp(app)) };
}

/** Renders the Tire Map of the first of `units`. */
export async function renderTireMap(units) {
  const result = await renderAdminHome(units);
  await pressControl(new RegExp(`^${units[0].vehicle.unitNumber},`));
  return result;
}
