import { screen } from "@testing-library/react-native";
import { FAKE_DONGLE } from "@/dev/fakes/FakeDongle";
import { pressControl } from "@/tests/support/controlActions";
import { changePermissions, startDriverApp } from "@/tests/support/driverScreens";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startDriverApp();
  app.driver.dongle.pairDongle(FAKE_DONGLE);
  await app.coupleUnits(TRACTOR_ID);
  app.emitUnitPackets(TRACTOR_ID);
  await renderApp(app);
  await pressControl("Home", "tab");
  await pressControl("Pre-trip check");
});

test("is ready once every sensor has reported a normal tire", () => {
  expect(screen.getByText("Ready to go")).toBeVisible();
});

test("fills in as sensors report", async () => {
  await runAction(() => app.coupleUnits(TRACTOR_ID, TRAILER_ID));
  await runAction(() => app.emitPacket("A1-L-O", {}, TRAILER_ID));
  expect(screen.getByText("Checking tires")).toBeVisible();
  expect(screen.getByText("1 of 8 OK")).toBeVisible();
});

test.each([
  ["Low pressure · 86 psi", () => app.raiseAlarm()],
  ["Alerts are muted", () => app.driver.prefs.updatePrefs({ volume: 0 })],
  ["Dongle not connected", () => app.updatePhone({ isDongleInRange: false })],
  ["Review the permissions below.", () => changePermissions(app, { notifications: "denied" })],
  ["Bluetooth is off", () => app.updatePhone({ isBluetoothOn: false })],
])('shows "%s" instead of ready', async (expectedText, causeProblem) => {
  await runAction(causeProblem);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByText("Ready to go")).toBeNull();
});

test("plays the test alert on the phone and the dongle", async () => {
  await pressControl("Play a test alert");
  expect(app.listOutputs("tone")).toHaveLength(1);
  expect(app.listDongleCodes()).toEqual([9]);
});

test("reports a test alert that the driver did not hear", async () => {
  await pressControl("Play a test alert");
  await pressControl("I did not hear it");
  expect(screen.getByText("Test alert not heard")).toBeVisible();
});

test("gives a hint when battery optimization is on", async () => {
  await runAction(() => app.updatePhone({ isForeground: false, isBatteryOptimized: true }));
  await runAction(() => app.updatePhone({ isForeground: true }));
  expect(screen.getByText("Battery optimization is on")).toBeVisible();
});
