import { fireEvent, screen } from "@testing-library/react-native";
import { getSeedUnit } from "@/dev/seed/units";
import { DEFAULT_AXLES } from "@/domain/vehicleSettings";
import { fillField, pressControl } from "@/tests/support/controlActions";
import { changePermissions } from "@/tests/support/driverScreens";
import { runAction } from "@/tests/support/runAction";
import { renderTireMap } from "@/tests/support/vehicleScreens";

const TRAILER_ID = "tr-4431";
const UNITS = [{ ...getSeedUnit("TR-4431"), sensors: {} }, getSeedUnit("T-101")];

let app;
let qrScans;

beforeEach(async () => {
  ({ app, qrScans } = await renderTireMap(UNITS));
  await pressControl("Assign next: A1-L");
});

const getStoredSensors = () => app.server.getUnit(TRAILER_ID).sensors;
const advanceTime = (durationMs) => runAction(() => app.clock.advanceTime(durationMs));

const changePermission = (name, status) =>
  runAction(() => changePermissions(app, { [name]: status }));

test("reports that a layout change removed the position", async () => {
  await runAction(() => app.server.editUnit(TRAILER_ID, { axles: DEFAULT_AXLES.trailer }));
  expect(screen.getByText("TR-4431 no longer has a tire at A1-L.")).toBeVisible();
});

describe("Auto-learn", () => {
  async function emitPacket(sensorId, { kpa = 700, rssi = -60 } = {}) {
    app.emitSensorPacket({ sensorId, kpa }, { rssi });
    await advanceTime(1000);
  }

  test("highlights a sensor whose pressure rises", async () => {
    await emitPacket("51D1F5");
    await emitPacket("51D1F5", { kpa: 741 });
    expect(screen.getByRole("radio", { name: /51D1F5/ })).toHaveTextContent(/Rose 6 psi/);
  });

  test("the selection survives reordering", async () => {
    await emitPacket("51D1F5");
    await pressControl(/51D1F5/, "radio");
    await emitPacket("8A0C33", { rssi: -40 });
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/51D1F5/);
  });

  test("a rise does not carry over to the next position", async () => {
    await emitPacket("8A0C33");
    await emitPacket("8A0C33", { kpa: 741 });
    await emitPacket("51D1F5");
    await pressControl(/51D1F5/, "radio");
    await pressControl("Confirm 51D1F5");
    expect(screen.getByRole("radio")).toHaveTextContent("8A0C33107 psi · 86 °F");
  });

  test("renders only the first rows of 2,000 sensors", async () => {
    for (let index = 0; index < 2000; index += 1) {
      app.emitSensorPacket({ sensorId: String(100_000 + index) });
    }
    await advanceTime(1000);
    expect(screen.getAllByRole("radio")).toHaveLength(10);
  });

  test("advises remounting the sensor if nothing is found", async () => {
    await advanceTime(60_000);
    expect(screen.getByText(/remount it on the valve/)).toBeVisible();
  });

  test("Scan again finds a sensor that was missed", async () => {
    await advanceTime(60_000);
    await pressControl("Scan again");
    await emitPacket("51D1F5");
    expect(screen.getByText("51D1F5")).toBeVisible();
  });

  test("shows the permission gate without precise location", async () => {
    await changePermission("preciseLocation", "denied");
    expect(screen.getByText("Precise location")).toBeVisible();
  });

  test("leaving the tab stops the scan", async () => {
    await pressControl("Manual", "tab");
    expect(app.phone.scanner.activeScan).toBeNull();
  });
});

describe("Manual", () => {
  beforeEach(() => pressControl("Manual", "tab"));

  async function confirmText(text) {
    await fillField("Sensor ID", text);
    await pressControl(/^Confirm/);
  }

  test("binds canonical IDs around the vehicle in walking order", async () => {
    for (const text of ["000a7f", "F91C30D2", "0x00:ff:10"]) await confirmText(text);
    expect(getStoredSensors()).toEqual({ "A1-L": "000A7F", "A2-L": "F91C30D2", "A2-R": "00FF10" });
  });

  test("returns to the map after the last position", async () => {
    for (const text of ["000001", "000002", "000003", "000004"]) await confirmText(text);
    expect(screen.getByText("4 of 4 sensors assigned")).toBeVisible();
  });

  test("warns of an ID that is longer than any sensor broadcasts", async () => {
    await fillField("Sensor ID", "F91C30D2");
    expect(screen.getByText(/^The supported sensors broadcast 6 characters/)).toBeVisible();
  });

  test("rejects an ID that is not hexadecimal", async () => {
    await confirmText("12345G");
    expect(screen.getByText("Enter 6 to 8 characters, using only 0–9 and A–F.")).toBeVisible();
  });

  test("names the unit and position that hold a duplicate", async () => {
    await confirmText("AB12CD");
    expect(screen.getByText("Sensor AB12CD is already assigned to T-101 at A1-L.")).toBeVisible();
  });

  test("prompts for a reload instead of overwriting another admin's sensor", async () => {
    await runAction(() => app.server.editUnit(TRAILER_ID, {}, { "A1-L": "8A0C33" }));
    await confirmText("00FF10");
    await pressControl("Reload");
    expect(screen.getByText("Replaces sensor 8A0C33")).toBeVisible();
  });
});

describe("QR scan", () => {
  const scanCode = (content) => runAction(() => qrScans.emit(content));

  beforeEach(async () => {
    app.phone.setPermission("camera", "requestable");
    await pressControl("QR scan", "tab");
  });

  test("fills the ID field", async () => {
    await scanCode("00FF10");
    expect(screen.getByLabelText("Sensor ID")).toHaveDisplayValue("00FF10");
  });

  test("a code that stays in view does not fill the next position", async () => {
    await scanCode("00FF10");
    await pressControl("Confirm 00FF10");
    await scanCode("00FF10");
    expect(screen.getByLabelText("Sensor ID")).toHaveDisplayValue("");
  });

  test("reports a code without an ID", async () => {
    await scanCode("https://example.com/manual");
    expect(screen.getByText("That QR code has no sensor ID.")).toBeVisible();
  });

  test("offers each ID of a kit for any position", async () => {
    await scanCode("12A0C4&22B7E9");
    for (const sensorId of ["22B7E9", "12A0C4"]) {
      await pressControl(sensorId, "radio");
      await pressControl(`Confirm ${sensorId}`);
    }
    expect(getStoredSensors()).toEqual({ "A1-L": "22B7E9", "A2-L": "12A0C4" });
  });

  test("a kit is still offered after returning to the map", async () => {
    await scanCode("12A0C4&22B7E9");
    await pressControl("Back");
    await pressControl("Axle 2, right, no sensor");
    await pressControl("QR scan", "tab");
    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  test("turns the torch on", async () => {
    await pressControl("Flashlight", "switch");
    expect(screen.getByTestId("camera")).toHaveStyle({ backgroundColor: "#5B6867" });
  });

  test("reports a camera that cannot start", async () => {
    await runAction(() => fireEvent(screen.getByTestId("camera"), "error"));
    expect(screen.getByText("The camera did not start")).toBeVisible();
  });

  test("a denied camera links to the system settings", async () => {
    await changePermission("camera", "denied");
    await pressControl("Open system settings");
    expect(app.listOutputs("settings")).toEqual([{ type: "settings", target: "app" }]);
  });

  test("starts the camera on return from the system settings", async () => {
    await changePermission("camera", "denied");
    await changePermission("camera", "granted");
    expect(screen.getByTestId("camera")).toBeVisible();
  });

  test("leaving the tab unmounts the camera", async () => {
    await pressControl("Manual", "tab");
    expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
  });
});
