import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { getSeedUnit } from "@/dev/seed/units";
import { fillField, pressControl, selectPickerValue } from "@/tests/support/controlActions";
import { runAction } from "@/tests/support/runAction";
import { startSignedInApp } from "@/tests/support/TestApp";
import { renderAdminHome, renderTireMap } from "@/tests/support/vehicleScreens";

const UNITS = [getSeedUnit("T-101")];

let app;

function getStoredUnit(unitNumber = "T-101") {
  return [...app.server.units.values()].find(({ vehicle }) => vehicle.unitNumber === unitNumber);
}

async function saveNewVehicle(unitNumber) {
  await fillField("Unit number", unitNumber);
  await pressControl("Save and assign sensors");
}

/** Presses Android's back button, or makes the iOS swipe that the native stack then cancels. */
async function triggerSystemBack() {
  await runAction(() => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else
      fireEvent(screen.getByText("Edit vehicle"), "nativeDismissCancelled", {
        nativeEvent: { dismissCount: 1 },
      });
  });
}

describe("a new vehicle", () => {
  beforeEach(async () => {
    ({ app } = await renderAdminHome(UNITS));
    await pressControl("Add vehicle");
  });

  test("saving a tractor opens its Tire Map with 10 positions", async () => {
    await saveNewVehicle("T-105");
    expect(screen.getAllByTestId(/^sensor-tile-/)).toHaveLength(10);
  });

  test("a trailer defaults to two dual axles", async () => {
    await pressControl("Trailer", "radio");
    await saveNewVehicle("TR-1");
    expect(getStoredUnit("TR-1").vehicle.axles.map((axle) => axle.dual)).toEqual([true, true]);
  });

  test("an edited layout survives a change of type", async () => {
    selectPickerValue("Axles", 4);
    await pressControl("Axle 4 single", "radio");
    await pressControl("Trailer", "radio");
    expect(screen.getByText("Axle layout · 12 tires")).toBeVisible();
  });

  test("shows a duplicate unit number at its field", async () => {
    await saveNewVehicle("t-101");
    expect(screen.getByLabelText("Unit number")).toHaveProp(
      "accessibilityHint",
      "Another vehicle already has this unit number.",
    );
  });

  test("keeps the input when saving fails offline", async () => {
    await runAction(() => app.updatePhone({ isOnline: false }));
    await saveNewVehicle("T-105");
    expect(screen.getByText(/^You're offline/)).toBeVisible();
    expect(screen.getByLabelText("Unit number")).toHaveDisplayValue("T-105");
  });

  test("Decode fills the make, model and year", async () => {
    await fillField("VIN (optional)", "1xkyd49x0pj900274");
    await pressControl("Decode");
    await saveNewVehicle("T-105");
    const expected = { make: "Kenworth", model: "T680", year: 2023 };
    expect(getStoredUnit("T-105").vehicle).toMatchObject(expected);
  });

  test("reports a VIN that cannot be decoded", async () => {
    await fillField("VIN (optional)", "ZZZYD49X0PJ900274");
    await pressControl("Decode");
    expect(screen.getByText("Could not decode VIN")).toBeVisible();
  });

  test("stores the limits derived from a cold pressure", async () => {
    await pressControl("Set from cold pressure");
    await fillField("Cold pressure", "110");
    await pressControl("Apply");
    await saveNewVehicle("T-105");
    const expected = { lowKpa: 682.6, highKpa: 948, highTempC: 75 };
    expect(getStoredUnit("T-105").vehicle.defaultLimits).toEqual(expected);
  });

  test("correcting the low limit clears the order error of the high limit", async () => {
    await fillField("Default low pressure", "130");
    await saveNewVehicle("T-105");
    expect(screen.getByText(/must be above the low limit/)).toBeVisible();
    await fillField("Default low pressure", "100");
    expect(screen.queryByText(/must be above the low limit/)).toBeNull();
  });
});

describe("a stored vehicle", () => {
  const coupling = { id: "c", driverId: "driver", tractorId: "t-101", trailerIds: [] };
  const coupleVehicle = () => runAction(() => app.server.openCoupling(coupling));

  beforeEach(async () => {
    ({ app } = await renderTireMap(UNITS));
    await pressControl("Edit vehicle");
  });

  test("an unedited limit keeps its stored value", async () => {
    await fillField("Default low pressure", "95");
    await pressControl("Save changes");
    const expected = { lowKpa: 655, highKpa: 830, highTempC: 75 };
    expect(getStoredUnit().vehicle.defaultLimits).toEqual(expected);
  });

  test("a low limit of 720 kPa on axle 1 alarms on axle 1 only", async () => {
    await pressControl("Axle 1, Default limits");
    await fillField("Axle 1 low pressure", "104.43");
    await pressControl("Use these limits");
    await pressControl("Save changes");

    const driverApp = await startSignedInApp(TEST_LOGINS.driver, { units: [getStoredUnit()] });
    await driverApp.coupleUnits("t-101");
    driverApp.emitUnitPackets("t-101", { kpa: 700 });
    expect(driverApp.listOpenAlarms().map((alarm) => alarm.position)).toEqual(["A1-L", "A1-R"]);
  });

  test("an axle can inherit the default limits again", async () => {
    await pressControl("Axle 1, Default limits");
    await pressControl("Use these limits");
    await pressControl("Axle 1, 90 to 120 psi");
    await pressControl("Use default limits");
    expect(screen.getByLabelText("Axle 1, Default limits")).toBeVisible();
  });

  test("a removed axle keeps its tires and limits when it is added again", async () => {
    selectPickerValue("Axles", 4);
    await pressControl("Axle 4 single", "radio");
    await pressControl("Axle 4, Default limits");
    await fillField("Axle 4 low pressure", "100");
    await pressControl("Use these limits");

    for (const axleCount of [3, 2, 3, 4]) selectPickerValue("Axles", axleCount);

    expect(screen.getByRole("radio", { name: "Axle 4 single" })).toBeChecked();
    expect(screen.getByLabelText("Axle 4, 100 to 120 psi")).toBeVisible();
  });

  test("closing edited axle limits prompts, and can keep the text", async () => {
    await pressControl("Axle 1, Default limits");
    await fillField("Axle 1 low pressure", "100");
    await pressControl("Close sheet");
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Axle 1 low pressure")).toHaveDisplayValue("100");
  });

  test("lists the sensors that a layout releases before it writes", async () => {
    await pressControl("Axle 1 dual", "radio");
    await pressControl("Save changes");
    expect(screen.getByText("A1-L · AB12CD")).toBeVisible();
    expect(app.connection.writeCount).toBe(0);
  });

  test("releases the sensors after the confirmation", async () => {
    await pressControl("Axle 1 dual", "radio");
    await pressControl("Save changes");
    await pressControl("Release and save");
    expect(screen.getByText("8 of 12 sensors assigned")).toBeVisible();
  });

  test("the reload prompt loads another admin's version", async () => {
    await fillField("Make", "Volvo");
    await runAction(() => app.server.editUnit("t-101", { make: "Mack" }));
    await pressControl("Save changes");
    await pressControl("Reload");
    expect(screen.getByLabelText("Make")).toHaveDisplayValue("Mack");
  });

  test("refuses to release sensors while coupled", async () => {
    await coupleVehicle();
    await pressControl("Axle 1 dual", "radio");
    await pressControl("Save changes");
    expect(screen.getByText("A driver has this vehicle coupled. Release it first.")).toBeVisible();
  });

  test("disables the type and deletion while coupled", async () => {
    await coupleVehicle();
    expect(screen.getByRole("radio", { name: "Trailer" })).toBeDisabled();
    expect(screen.getByRole("button", { name: /Delete vehicle/ })).toBeDisabled();
  });

  test("deleting returns to the vehicle list, even with unsaved edits", async () => {
    await fillField("Make", "Volvo");
    await pressControl(/Delete vehicle/);
    await pressControl("Delete");
    expect(screen.getByText("Add your first vehicle")).toBeVisible();
  });

  test("Duplicate saves a second vehicle", async () => {
    await pressControl(/Duplicate/);
    await saveNewVehicle("T-105");
    const unitNumbers = [...app.server.units.values()].map(({ vehicle }) => vehicle.unitNumber);
    expect(unitNumbers).toEqual(["T-101", "T-105"]);
  });

  test("closes without a prompt if nothing was edited", async () => {
    await pressControl("Close");
    expect(screen.getByText("10 of 10 sensors assigned")).toBeVisible();
  });

  test("the system's back action prompts before discarding edits", async () => {
    await fillField("Make", "Volvo");
    await triggerSystemBack();
    expect(screen.getByText("Discard changes?")).toBeVisible();
  });

  test("Keep editing preserves the edits", async () => {
    await fillField("Make", "Volvo");
    await pressControl("Close");
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Make")).toHaveDisplayValue("Volvo");
  });

  test("Discard leaves an edited layout unsaved", async () => {
    await pressControl("Axle 1 dual", "radio");
    await pressControl("Close");
    await pressControl("Discard");
    expect(screen.getByText("10 of 10 sensors assigned")).toBeVisible();
  });
});
