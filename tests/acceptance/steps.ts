import { configure, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FAKE_DONGLE } from "@/dev/fakes/FakeDongle";
import { getSeedUnit } from "@/dev/seed/units";
import { fillField, pressControl } from "@/tests/support/controlActions";
import { connectBackend } from "@/tests/support/emulator/connectBackend";
import { TEST_PASSWORD } from "@/tests/support/emulator/createTestFleet";
import { renderAppWithRealTimers } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { TestApp } from "@/tests/support/TestApp";

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => {
  // The emulators and real timers update the screens at any moment, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function addSeedUnits(fleet, ...unitNumbers) {
  for (const { vehicle, sensors } of unitNumbers.map(getSeedUnit)) {
    await fleet.addUnit(vehicle.id, { ...vehicle, fleetId: fleet.id }, sensors);
  }
}

/** Waits for a control that appears once the server has answered, and presses it. */
export async function pressLoadedControl(name, role = "button") {
  await screen.findByRole(role, { name });
  await pressControl(name, role);
}

/** Renders the app against the emulators and signs in through its form. */
export async function signIn(user, ports) {
  const app = new TestApp({ platform: Platform.OS, backend: connectBackend(ports).backend });
  const { qrScans } = await renderAppWithRealTimers(app);
  await fillField("Email", user.email);
  await fillField("Password", TEST_PASSWORD);
  await pressControl("Sign in");
  await screen.findByRole("tab", { name: "Settings" });
  return { app, qrScans };
}

/** Signs the driver in, pairs the dongle and couples T-101 through the picker. */
export async function openLiveMonitor(fleet, ports) {
  await addSeedUnits(fleet, "T-101");
  const { app } = await signIn(fleet.driver, ports);
  await runAction(() => app.driver.dongle.pairDongle(FAKE_DONGLE));
  await pressControl("Couple a vehicle");
  await pressLoadedControl(/^T-101,/);
  await pressControl("Couple and start monitoring");
  await screen.findByText("0 of 10 reporting");
  return app;
}

/** Emits a packet for A1-L and lets its tone end, so that any voice line has started. */
export async function emitSteerPacket(app, values) {
  await runAction(() => app.emitPacket("A1-L", values));
  await runAction(() => app.clock.advanceTime(1000));
}

/** Waits until `collectionId` holds exactly one document for each of `expectedDocuments`. */
export function expectCollection(fleet, collectionId, expectedDocuments) {
  return waitFor(async () => {
    expect(Object.values(await fleet.readCollection(collectionId))).toMatchObject(
      expectedDocuments,
    );
  });
}
