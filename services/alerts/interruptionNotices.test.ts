import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

it.each([
  [{ isBluetoothOn: false }, "Bluetooth is off."],
  [{ isLocationEnabled: false }, "Location is off."],
  [{ isScanFailing: true }, "Bluetooth is not responding. Turn it off and on again."],
])("announces %j once", async (changes, cause) => {
  await app.updatePhone(changes);
  await app.clock.advanceTime(300_000);
  expect(app.listSpokenLines()).toEqual([`Tire monitoring stopped. ${cause}`]);
});

it.each([
  ["bluetooth", "Haulgauge is not allowed to use Bluetooth."],
  ["preciseLocation", "Haulgauge needs precise location."],
])("announces a revoked %s permission once", async (name, cause) => {
  app.phone.setPermission(name, "denied");
  await app.clock.advanceTime(300_000);
  expect(app.listSpokenLines()).toEqual([`Tire monitoring stopped. ${cause}`]);
});

it("announces a second interruption after a recovery", async () => {
  for (const isBluetoothOn of [false, true, false]) await app.updatePhone({ isBluetoothOn });
  await app.clock.advanceTime(10_000);
  expect(app.listSpokenLines()).toHaveLength(2);
});

it("announces nothing to a driver who is not coupled", async () => {
  app.driver.coupling.uncoupleUnits();
  await app.updatePhone({ isBluetoothOn: false });
  expect(app.listOutputs("tone")).toEqual([]);
});

it("posts a notification in the background", async () => {
  await app.updatePhone({ isForeground: false });
  await app.updatePhone({ isBluetoothOn: false });
  expect(app.listVisibleNotifications()).toMatchObject([
    { title: "Monitoring stopped", body: "Tire monitoring stopped. Bluetooth is off." },
  ]);
});

it("removes the notification once monitoring resumes", async () => {
  await app.updatePhone({ isForeground: false });
  for (const isBluetoothOn of [false, true]) await app.updatePhone({ isBluetoothOn });
  expect(app.listVisibleNotifications()).toEqual([]);
});
