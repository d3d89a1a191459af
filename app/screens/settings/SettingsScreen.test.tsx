import { fireEvent, screen } from "@testing-library/react-native";
import { DONGLE_ADVERTISEMENT, FAKE_DONGLE } from "@/dev/fakes/FakeDongle";
import { selectPickerValue, pressControl } from "@/tests/support/controlActions";
import { startDriverApp } from "@/tests/support/driverScreens";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { TRACTOR_ID } from "@/tests/support/TestApp";
import { renderAdminHome } from "@/tests/support/vehicleScreens";

let app;

function getPrefs() {
  return app.services.prefs.store.getState();
}

describe("for a driver", () => {
  beforeEach(async () => {
    app = await startDriverApp({ platform: "ios" });
    await renderApp(app);
    await pressControl("Settings", "tab");
  });

  test("changes the pressure unit", () => {
    selectPickerValue("Pressure", "bar");

    expect(getPrefs().pressureUnit).toBe("bar");
  });

  test("changes the temperature unit", async () => {
    await pressControl("Celsius", "radio");

    expect(getPrefs().tempUnit).toBe("C");
  });

  test("turns the voice off", async () => {
    await pressControl("Voice", "switch");
    expect(getPrefs().voiceOn).toBe(false);
  });

  test("plays the test alert at the chosen volume", async () => {
    fireEvent(screen.getByLabelText("Volume"), "valueChange", 0.4);
    await pressControl("Play a test alert");
    expect(app.listOutputs("tone")).toMatchObject([{ volume: 0.4 }]);
  });

  test("opens the permissions", async () => {
    await pressControl(/Permissions/);
    expect(screen.getByText("Set up alerts")).toBeVisible();
  });

  test("states the background limitation of iPhones", () => {
    expect(screen.getByText("Screen-off warnings are best effort")).toBeVisible();
  });

  test("pairs a discovered dongle", async () => {
    await pressControl(/Pair a dongle/);
    await runAction(() => app.phone.scanner.emitAdvertisement(DONGLE_ADVERTISEMENT));
    await pressControl("Pair Dongle 4F2A");
    expect(screen.getByText("Connected")).toBeVisible();
  });

  test("reports that no dongle was found after 15 s", async () => {
    await pressControl(/Pair a dongle/);
    await runAction(() => app.clock.advanceTime(15_000));
    expect(screen.getByText("No dongle found")).toBeVisible();
  });

  test("asks for Bluetooth before a dongle scan", async () => {
    await runAction(() => app.updatePhone({ isBluetoothOn: false }));
    await pressControl(/Pair a dongle/);
    expect(screen.getByText("Turn on Bluetooth to find your dongle.")).toBeVisible();
  });

  test("stops the dongle scan when its sheet closes", async () => {
    await pressControl(/Pair a dongle/);
    await pressControl("Close sheet");
    expect(app.phone.scanner.activeScan).toBeNull();
  });

  test("sends the test tone to the dongle", async () => {
    await runAction(() => app.driver.dongle.pairDongle(FAKE_DONGLE));
    await pressControl("Test tone");
    expect(app.listDongleCodes()).toEqual([9]);
  });

  test("forgets the dongle", async () => {
    await runAction(() => app.driver.dongle.pairDongle(FAKE_DONGLE));
    await pressControl("Forget");
    await pressControl("Forget dongle");
    expect(getPrefs().dongleId).toBeNull();
  });

  test("signs out at once while uncoupled", async () => {
    await pressControl("Sign out");
    expect(screen.getByLabelText("Email")).toBeVisible();
  });

  test("keeps the coupling after a confirmed sign-out", async () => {
    await runAction(() => app.coupleUnits(TRACTOR_ID));
    await pressControl("Sign out");
    await pressControl("Sign out and stop alerts");
    expect(screen.getByLabelText("Email")).toBeVisible();
    expect(app.server.findOpenCoupling("driver").tractorId).toBe("t-101");
  });

  test("mentions queued records before signing out", async () => {
    await runAction(() => app.updatePhone({ isOnline: false }));
    await runAction(() => app.coupleUnits(TRACTOR_ID));
    await pressControl("Sign out");
    expect(screen.getByText("1 record is waiting to sync")).toBeVisible();
  });
});

test("shows an admin only the units and the account", async () => {
  await renderAdminHome([]);
  await pressControl("Settings", "tab");
  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Settings", "Units", "Account"]);
});
