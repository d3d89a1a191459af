/** @jest-environment ./tests/support/emulator/EmulatorEnvironment.js */
import { screen, waitFor, within } from "@testing-library/react-native";
import { fillField, pressControl } from "@/tests/support/controlActions";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { startEmulatorProxy } from "@/tests/support/emulator/startEmulatorProxy";
import { runAction } from "@/tests/support/runAction";
import {
  addSeedUnits,
  emitSteerPacket,
  expectCollection,
  openLiveMonitor,
  pressLoadedControl,
  signIn,
} from "./steps";

const LOW_PRESSURE_LINE = "Tractor, axle one, left: low pressure, 86 psi";

let fleet;

beforeEach(async () => {
  fleet = await createTestFleet();
});

test("check 1: a driver signs in to Driver Home, which has no admin actions", async () => {
  await signIn(fleet.driver);

  expect(screen.getByRole("button", { name: "Couple a vehicle" })).toBeVisible();
  expect(screen.queryByRole("button", { name: /Add|Import/ })).toBeNull();
  expect(screen.queryByRole("tab", { name: "Vehicles" })).toBeNull();
});

test("check 2: an admin adds a three-axle tractor whose Tire Map has 10 positions", async () => {
  await signIn(fleet.admin);
  await screen.findByText("Add your first vehicle");
  await pressControl("Add vehicle");
  await fillField("Unit number", "T-101");
  await pressControl("Save and assign sensors");

  expect(await screen.findAllByTestId(/^sensor-tile-/)).toHaveLength(10);
  await pressControl("Back");
  expect(screen.getByRole("button", { name: /^T-101/ })).toBeVisible();
});

test("check 3: binding a sensor that another vehicle holds is rejected", async () => {
  await addSeedUnits(fleet, "T-101", "TR-2814");
  await signIn(fleet.admin);
  await pressLoadedControl(/^TR-2814/);
  await pressControl(/^Assign next/);
  await pressControl("Manual", "tab");
  await fillField("Sensor ID", "AB12CD");
  await pressControl("Confirm AB12CD");

  expect(
    await screen.findByText("Sensor AB12CD is already assigned to T-101 at A1-L."),
  ).toBeVisible();
});

test("check 4: a scanned QR code fills the ID field, ready to confirm", async () => {
  await addSeedUnits(fleet, "TR-2814");
  const { qrScans } = await signIn(fleet.admin);
  await pressLoadedControl(/^TR-2814/);
  await pressControl(/^Assign next/);
  await pressControl("QR scan", "tab");
  await runAction(() => qrScans.emit("00FF10"));

  expect(screen.getByLabelText("Sensor ID")).toHaveDisplayValue("00FF10");
  expect(screen.getByRole("button", { name: "Confirm 00FF10" })).toBeEnabled();
});

test("check 5: 590 kPa turns the tire red, speaks, signals the dongle and is recorded", async () => {
  const app = await openLiveMonitor(fleet);
  await emitSteerPacket(app, { kpa: 650 });
  await emitSteerPacket(app, { kpa: 590 });

  const tile = screen.getByLabelText(/^Tractor, axle 1, left: Low pressure/);
  expect(within(tile).getByTestId("tile-surface")).toHaveStyle({ backgroundColor: "#CD1515" });
  expect(app.listSpokenLines()).toEqual([LOW_PRESSURE_LINE]);
  expect(app.listDongleCodes()).toEqual([1]);
  await expectCollection(fleet, "alarms", [{ position: "A1-L", reason: "low", value: 590 }]);
});

test("check 6: Acknowledge stops the audio, and three normal packets set clearedAt", async () => {
  const app = await openLiveMonitor(fleet);
  await emitSteerPacket(app, { kpa: 590 });
  expect(app.phone.audio.isPlaying()).toBe(true);

  await pressControl("Acknowledge");
  expect(app.phone.audio.isPlaying()).toBe(false);

  await runAction(() => app.emitPackets(3, "A1-L", { kpa: 700 }));
  await expectCollection(fleet, "alarms", [{ clearedAt: "2027-03-01T14:00:01.000Z" }]);
});

test("check 7: a leak in the background posts a notification and plays the audio", async () => {
  const app = await openLiveMonitor(fleet);
  await runAction(() => app.updatePhone({ isForeground: false }));
  await emitSteerPacket(app, { leakFlag: true });

  const expectedLine = "Tractor, axle one, left: leak detected, 102 psi";
  expect(app.listVisibleNotifications()).toMatchObject([{ body: expectedLine }]);
  expect(app.listSpokenLines()).toEqual([expectedLine]);
});

test("check 8: switching to bar converts the reading and the limits", async () => {
  const app = await openLiveMonitor(fleet);
  await emitSteerPacket(app, { kpa: 650 });
  await pressControl("Units: psi · °F");
  await pressControl("bar", "radio");
  expect(screen.getByText("6.5")).toBeVisible();

  await pressControl(/^Tractor, axle 1, left: Near low, 6.5 bar/);
  expect(screen.getByText("6.2 to 8.3 bar · up to 167 °F")).toBeVisible();
});

test("check 9: a swap changes the bindings on the server and is logged", async () => {
  await openLiveMonitor(fleet);
  await pressControl("Rotate tires");
  await pressControl(/^Axle 2, left outer, sensor 3C91CE/);
  await pressControl(/^Axle 2, right outer, sensor 3C9213/);
  await pressControl("Swap sensors");

  await expectCollection(fleet, "rotationLogs", [{ fromPosition: "A2-L-O", toPosition: "A2-R-O" }]);
  expect(await waitFor(() => fleet.readCollection("bindings"))).toMatchObject({
    "t-101_A2-L-O": { sensorId: "3C9213" },
    "t-101_A2-R-O": { sensorId: "3C91CE" },
  });
});

test("check 10: a held tractor is not listed, and forcing it gives the race message", async () => {
  await addSeedUnits(fleet, "T-101", "T-102");
  const { app: firstApp } = await signIn(fleet.driver);
  screen.unmount();
  const { app: secondApp } = await signIn(fleet.otherDriver);
  await pressControl("Couple a vehicle");
  await pressLoadedControl(/^T-101,/);
  // In the background the second phone does not learn of the first driver's coupling.
  await runAction(() => secondApp.updatePhone({ isForeground: false }));
  await waitFor(() => expect(firstApp.driver.fleet.getUnit("t-101")).toBeDefined());
  await runAction(() => firstApp.coupleUnits("t-101"));

  await pressControl("Couple and start monitoring");
  expect(await screen.findByText("Unit just coupled by another driver")).toBeVisible();

  await runAction(() => secondApp.updatePhone({ isForeground: true }));
  await pressControl("Back");
  await waitFor(() => expect(screen.queryByLabelText(/^T-101,/)).toBeNull());
  expect(screen.getByLabelText(/^T-102,/)).toBeVisible();
});

test("check 11: an alarm fires in airplane mode and syncs once back online", async () => {
  const proxy = await startEmulatorProxy();
  const app = await openLiveMonitor(fleet, proxy.ports);
  proxy.cutConnection();
  await runAction(() => app.updatePhone({ isOnline: false }));
  await emitSteerPacket(app, { kpa: 590 });
  expect(app.listSpokenLines()).toEqual([LOW_PRESSURE_LINE]);
  await expectCollection(fleet, "alarms", []);

  proxy.restoreConnection();
  await runAction(() => app.updatePhone({ isOnline: true }));
  await expectCollection(fleet, "alarms", [{ position: "A1-L", reason: "low", value: 590 }]);
});

test("check 12: without precise location, Live Monitor shows a card with a settings link", async () => {
  const app = await openLiveMonitor(fleet);
  await runAction(() => app.updatePhone({ isForeground: false }));
  app.phone.setPermission("preciseLocation", "denied");
  await runAction(() => app.updatePhone({ isForeground: true }));
  expect(screen.getByRole("heading", { name: "Precise location is off" })).toBeVisible();

  await pressControl("Open system settings");
  expect(app.listOutputs("settings")).toEqual([{ type: "settings", target: "app" }]);
});
