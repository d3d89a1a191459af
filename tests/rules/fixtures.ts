import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { buildCoupling, STEER_SENSORS } from "@/tests/support/emulator/records";

import { createClient } from "./rulesClient";
import { buildCouplingStart } from "./writes";

/** Creates a fleet with "tractor" (`STEER_SENSORS`), "spare" and "trailer1" to "trailer4". */
export async function setUpFleet() {
  const fleet = await createTestFleet();
  await Promise.all([
    fleet.addUnit("tractor", {}, STEER_SENSORS),
    fleet.addUnit("spare"),
    ...[1, 2, 3, 4].map((number) => fleet.addUnit(`trailer${number}`, { type: "trailer" })),
  ]);
  return {
    fleet,
    admin: createClient(fleet, fleet.admin),
    driver: createClient(fleet, fleet.driver),
    otherDriver: createClient(fleet, fleet.otherDriver),
  };
}

/** Creates the same fleet, in which the driver holds "tractor" and `trailerIds`. */
export async function setUpCoupledFleet(trailerIds: string[] = []) {
  const fixture = await setUpFleet();
  const coupling = buildCoupling(fixture.fleet.driver.id, { trailerIds });
  expect(await fixture.driver.commitWrites(buildCouplingStart(coupling))).toBe("allowed");
  return { ...fixture, coupling };
}

export type FleetFixture = Awaited<ReturnType<typeof setUpFleet>>;
export type CoupledFleetFixture = Awaited<ReturnType<typeof setUpCoupledFleet>>;
