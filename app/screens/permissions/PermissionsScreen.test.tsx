import { screen } from "@testing-library/react-native";
import { pressControl } from "@/tests/support/controlActions";
import { changePermissions, startDriverApp } from "@/tests/support/driverScreens";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";

let app;

async function openGate(permissions, options) {
  app = await startDriverApp(options);
  await changePermissions(app, permissions);
  await renderApp(app);
}

function listOpenedSettings() {
  return app.listOutputs("settings").map((output) => output.target);
}

test("closes once the last permission is granted", async () => {
  await openGate({ notifications: "requestable" });
  await pressControl("Allow Notifications");
  expect(screen.getByText("Nothing coupled yet")).toBeVisible();
});

test("closes on return from the system settings", async () => {
  await openGate({ bluetooth: "denied" });
  await runAction(() => changePermissions(app, { bluetooth: "granted" }));
  expect(screen.getByText("Nothing coupled yet")).toBeVisible();
});

test("offers background location only after precise location", async () => {
  await openGate({ preciseLocation: "requestable", backgroundLocation: "requestable" });
  expect(screen.queryByLabelText("Allow Background location")).toBeNull();
  await pressControl("Allow Precise location");
  expect(screen.getByLabelText("Allow Background location")).toBeVisible();
});

test("links a denied permission to the app's settings", async () => {
  await openGate({ preciseLocation: "denied" });
  await pressControl(/^Precise location is denied/);
  expect(listOpenedSettings()).toEqual(["app"]);
});

test("links to the Bluetooth settings while the radio is off", async () => {
  await openGate({ notifications: "denied" });
  await runAction(() => app.updatePhone({ isBluetoothOn: false }));
  await pressControl("Turn on Bluetooth");
  expect(listOpenedSettings()).toEqual(["bluetooth"]);
});

test("shows the limitation after background location is skipped", async () => {
  await openGate({ backgroundLocation: "denied" });
  await pressControl("Skip background location");
  expect(screen.getByText(/^Warnings only while open/)).toBeVisible();
});

test("stays open after the skip while another permission is missing", async () => {
  await openGate({ notifications: "denied", backgroundLocation: "denied" });
  await pressControl("Skip background location");
  expect(screen.getByText("Set up alerts")).toBeVisible();
});

test("lets the driver sign out", async () => {
  await openGate({ bluetooth: "denied" });
  await pressControl("Sign out");
  expect(screen.getByLabelText("Email")).toBeVisible();
});

test.each([
  ["ios", 1],
  ["android", 0],
])("on %s shows %i best-effort notices", async (platform, expectedCount) => {
  await openGate({ notifications: "denied" }, { platform });
  expect(screen.queryAllByText("Screen-off warnings are best effort")).toHaveLength(expectedCount);
});

test("keeps the gate when a coupling is recovered from the server", async () => {
  await openGate({ bluetooth: "requestable" });
  const coupling = { id: "recovered", driverId: "driver", tractorId: "t-101", trailerIds: [] };
  await runAction(() =>
    app.server.openCoupling({ ...coupling, startedAt: "2027-03-01T06:00:00.000Z", endedAt: null }),
  );
  expect(app.getCoupling().status).toBe("confirmed");
  expect(screen.getByText("Set up alerts")).toBeVisible();
});
