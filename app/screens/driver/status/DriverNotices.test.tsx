import { screen } from "@testing-library/react-native";
import { pressControl } from "@/tests/support/controlActions";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { startCoupledApp, TRACTOR_ID } from "@/tests/support/TestApp";

let app;

const updatePhone = (changes) => runAction(() => app.updatePhone(changes));

async function revokePermission(name) {
  app.phone.setPermission(name, "denied");
  await runAction(() => app.services.permissions.refreshReport());
}

beforeEach(async () => {
  app = await startCoupledApp();
  await renderApp(app);
});

test("says that alerts are muted at volume 0", async () => {
  await runAction(() => app.services.prefs.updatePrefs({ volume: 0 }));
  expect(screen.getByText("Alerts are muted.")).toBeVisible();
});

test("says that warnings need the app open without background location", async () => {
  await revokePermission("backgroundLocation");
  expect(screen.getByText("Warnings only while open. Background location is off.")).toBeVisible();
});

test("says that warnings need the app open for a sensor without a service UUID", async () => {
  await runAction(() => app.emitSensorPacket({ sensorId: "AB12CD" }, { hasServiceUuid: false }));
  expect(screen.getByText(/^Warnings only while open. 1 sensor sends/)).toBeVisible();
});

test("says that notifications are off", async () => {
  await revokePermission("notifications");
  expect(screen.getByText(/^Notifications are off/)).toBeVisible();
});

test("says how long monitoring was off after the system stopped the task", async () => {
  await updatePhone({ isForeground: false });
  app.phone.backgroundTask.stopEvents();
  await app.clock.advanceTime(12 * 60_000);
  await updatePhone({ isForeground: true });
  expect(screen.getByText(/^Monitoring was off for 12 min/)).toBeVisible();
});

test("shows a coupling made offline as pending", async () => {
  await updatePhone({ isOnline: false });
  await runAction(() => app.coupleUnits(TRACTOR_ID));
  expect(screen.getByText("Coupling pending. Alerts are on.")).toBeVisible();
});

test("lets the driver stop monitoring after a release", async () => {
  await runAction(() => app.releaseCoupling());
  await pressControl("Stop");
  await pressControl("Stop monitoring");
  expect(app.getCoupling()).toBeNull();
});

test("names the tires of a refused rotation", async () => {
  await updatePhone({ isOnline: false });
  const move = { vehicleId: TRACTOR_ID, fromPosition: "A1-L", toPosition: "A1-R" };
  await runAction(() => app.driver.coupling.rotateSensors(move));
  app.server.editUnit(TRACTOR_ID, {}, { "A1-L": "00FF10" });
  await updatePhone({ isOnline: true });
  expect(screen.getByText(/Report A1-L and A1-R to an admin/)).toBeVisible();
});

test("says that storage is full", async () => {
  await updatePhone({ storageFault: "full" });
  await runAction(() => app.raiseAlarm());
  expect(screen.getByText(/Free up some storage/)).toBeVisible();
});

test("says that the voice is not responding", async () => {
  app.phone.audio.speakText = () => {};
  await runAction(() => app.raiseAlarm());
  await runAction(() => app.clock.advanceTime(12_000));
  expect(screen.getByText(/^The voice is not responding/)).toBeVisible();
});
