import { startSignedInApp, TRACTOR_ID } from "@/tests/support/TestApp";
import { getScanBlocker } from "./PermissionService";

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

async function getBlockerOnReturn() {
  await app.updatePhone({ isForeground: false });
  await app.updatePhone({ isForeground: true });
  return getScanBlocker(app.services.permissions.store.getState());
}

it.each([
  ["bluetooth", "bluetoothPermission"],
  ["preciseLocation", "preciseLocation"],
  ["notifications", null],
  ["backgroundLocation", null],
])("reports a denied %s permission as blocker %s", async (name, blocker) => {
  app.phone.setPermission(name, "denied");
  expect(await getBlockerOnReturn()).toBe(blocker);
});

it.each([
  [{ isBluetoothOn: false }, "bluetoothOff"],
  [{ isLocationEnabled: false }, "locationOff"],
])("reports %j as blocker %s", async (changes, blocker) => {
  await app.updatePhone(changes);
  expect(await getBlockerOnReturn()).toBe(blocker);
});

it("updates the report after a prompt", async () => {
  app.phone.setPermission("bluetooth", "requestable");
  await app.restartApp();
  await app.services.permissions.requestPermission("bluetooth");
  expect(app.services.permissions.canScan()).toBe(true);
});

it("does not access the radio before the Bluetooth permission is granted", async () => {
  const watchPower = jest.spyOn(app.phone.scanner, "watchPower");
  app.phone.setPermission("bluetooth", "requestable");
  await app.restartApp();
  expect(watchPower).not.toHaveBeenCalled();
});

it("keeps the last report when a check fails", async () => {
  const { adapters, permissions } = app.services;
  jest.spyOn(adapters.permissions, "getReport").mockRejectedValue(new Error("No activity"));
  await permissions.refreshReport();
  expect(permissions.canScan()).toBe(true);
});

it("scans when the permissions cannot be read at launch", async () => {
  await app.coupleUnits(TRACTOR_ID);
  const adapters = app.phone.createAdapters();
  adapters.permissions.getReport = () => Promise.reject(new Error("Native call failed"));
  app.phone.createAdapters = () => adapters;
  await app.restartApp();
  expect(app.phone.scanner.activeScan).not.toBeNull();
});
