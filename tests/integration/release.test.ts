import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { startEmulatorProxy } from "@/tests/support/emulator/startEmulatorProxy";
import { startSignedInPhone } from "@/tests/support/emulator/startSignedInPhone";
import { waitForState } from "@/tests/support/waitForState";

let fleet;
let proxy;
let firstDriver;
let secondDriver;
let releasedCouplingId;

// The first driver uncouples without a network, so the server still has the coupling open.
beforeEach(async () => {
  [fleet, proxy] = await Promise.all([createTestFleet(), startEmulatorProxy()]);
  await fleet.addUnit("tractor");
  firstDriver = await startSignedInPhone(fleet.driver, proxy.ports);
  secondDriver = await startSignedInPhone(fleet.otherDriver);
  await coupleTractor(firstDriver);
  releasedCouplingId = getCurrentCoupling(firstDriver).coupling.id;
  proxy.cutConnection();
  firstDriver.phone.store.setState({ isOnline: false });
  firstDriver.services.coupling.uncoupleUnits();

  const admin = await startSignedInPhone(fleet.admin);
  await admin.services.oversight.releaseCoupling(releasedCouplingId);
});

async function coupleTractor({ services }) {
  await waitForState(services.fleet.store, ({ unitsById }) => unitsById.has("tractor"));
  await services.coupling.coupleUnits({ tractorId: "tractor", trailerIds: [] });
}

function getCurrentCoupling(driver) {
  return driver.services.coupling.store.getState().current;
}

test("another driver couples a released tractor at once", async () => {
  await coupleTractor(secondDriver);
  expect(getCurrentCoupling(secondDriver).status).toBe("confirmed");
  expect((await fleet.readDocument("vehicles/tractor")).coupledBy).toBe(fleet.otherDriver.id);
});

test("a late queued uncouple does not release the tractor again", async () => {
  const { syncQueue } = firstDriver.services;
  await coupleTractor(secondDriver);
  expect(syncQueue.store.getState().operations).toMatchObject([{ type: "endCoupling" }]);

  proxy.restoreConnection();
  firstDriver.phone.store.setState({ isOnline: true });
  await waitForState(syncQueue.store, ({ operations }) => operations.length === 0);

  expect((await fleet.readDocument("vehicles/tractor")).coupledBy).toBe(fleet.otherDriver.id);
  expect(await fleet.readCollection("couplings")).toMatchObject({
    [releasedCouplingId]: { endedBy: fleet.admin.id },
    [getCurrentCoupling(secondDriver).coupling.id]: { endedAt: null },
  });
});
