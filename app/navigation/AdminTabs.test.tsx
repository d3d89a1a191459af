import { fireEvent, screen } from "@testing-library/react-native";
import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { getSeedUnit } from "@/dev/seed/units";
import { fillField, pressControl } from "@/tests/support/controlActions";
import {
  buildAlarm,
  buildCoupling,
  buildRotation,
  END_TIME,
} from "@/tests/support/emulator/records";
import { runAction } from "@/tests/support/runAction";
import { renderAdminHome } from "@/tests/support/vehicleScreens";

const UNITS = ["T-101", "T-103", "TR-5307"].map(getSeedUnit);
const COUPLING = buildCoupling("driver", { tractorId: "t-101", trailerIds: ["tr-5307"] });

let app;

async function openFleet(units = UNITS) {
  ({ app } = await renderAdminHome(units));
}

function addAlarms(count, overrides = {}) {
  return runAction(() => {
    for (let index = 0; index < count; index += 1)
      app.server.saveAlarm(buildAlarm(COUPLING, overrides));
  });
}

function listUnitNumbers() {
  return screen.queryAllByText(/^TR?-\d+$/).map((text) => text.props.children);
}

describe("Vehicles", () => {
  test("offers the import from an empty fleet", async () => {
    await openFleet([]);
    expect(screen.getByText("Add your first vehicle")).toBeVisible();
    await pressControl("Import a spreadsheet");
    expect(screen.getByText("Choose a CSV file")).toBeVisible();
  });

  test("filters by type", async () => {
    await openFleet();
    await pressControl("Tractors 2", "radio");
    expect(listUnitNumbers()).toEqual(["T-101", "T-103"]);
  });

  test("searches without regard to case or hyphens", async () => {
    await openFleet();
    await fillField("Search unit number", "tr53");
    expect(listUnitNumbers()).toEqual(["TR-5307"]);
  });

  test("returns to the whole list from a search without results", async () => {
    await openFleet();
    await fillField("Search unit number", "999");
    await pressControl("Show all vehicles");
    expect(listUnitNumbers()).toEqual(["T-101", "T-103", "TR-5307"]);
  });

  test("filters to the units with missing sensors", async () => {
    await openFleet();
    await pressControl("Show units missing sensors");
    expect(listUnitNumbers()).toEqual(["T-103"]);
    expect(screen.getByText("9 of 10 sensors")).toBeVisible();
  });

  test("shows a vehicle's alarms and driver as they arrive", async () => {
    await openFleet();
    await runAction(() => app.server.openCoupling(COUPLING));
    await addAlarms(2);
    expect(screen.getByLabelText(/^T-101,.*2 alarms, coupled by Luis Ortega$/)).toBeVisible();
  });

  test("keeps the list offline with a warning", async () => {
    await openFleet();
    await runAction(() => app.updatePhone({ isOnline: false }));
    expect(screen.getByText("Offline. This may be out of date.")).toBeVisible();
    expect(listUnitNumbers()).toHaveLength(3);
  });

  test("renders only a window of 1,200 vehicles", async () => {
    await openFleet(createLargeFleet(1200));
    expect(screen.getByText("All 1200")).toBeVisible();
    expect(listUnitNumbers()).toHaveLength(10);
  });
});

describe("Coupled", () => {
  beforeEach(async () => {
    await openFleet();
    await runAction(() => app.server.openCoupling(COUPLING));
    await pressControl("Coupled", "tab");
  });

  test("reports a search without results", async () => {
    await fillField("Search driver or unit", "T-103");
    expect(screen.getByText("No matches")).toBeVisible();
  });

  test("releases a driver's units after a confirmation", async () => {
    await pressControl("Release the units of Luis Ortega");
    expect(app.server.listOpenCouplings()).toHaveLength(1);
    await pressControl("Release units");
    expect(app.server.listOpenCouplings()).toEqual([]);
    expect(screen.getByText("Nothing is coupled")).toBeVisible();
  });

  test("shows why a release failed", async () => {
    await pressControl("Release the units of Luis Ortega");
    await runAction(() => app.updatePhone({ isOnline: false }));
    await pressControl("Release units");
    expect(screen.getByText(/You're offline/)).toBeVisible();
  });
});

describe("Alarms", () => {
  beforeEach(() => openFleet());

  test("shows an active alarm's unit, tire, value and driver", async () => {
    await addAlarms(1);
    await pressControl("Alarms, 1", "tab");
    expect(screen.getByTestId("alarms list")).toHaveTextContent(
      /Low pressure.*86 psi.*T-101 · Axle 1, left.*Luis Ortega/,
    );
  });

  test("does not offer to mark an active alarm repaired", async () => {
    await addAlarms(1);
    await pressControl("Alarms, 1", "tab");
    expect(screen.queryByText("Mark repaired")).toBeNull();
  });

  test("moves a repaired alarm to Cleared with the admin's name", async () => {
    await addAlarms(1, { endedAt: END_TIME });
    await pressControl("Alarms, 1", "tab");
    await pressControl("Mark repaired");
    await pressControl("Yes, mark repaired");
    await pressControl("View cleared alarms");
    expect(screen.getByTestId("alarms list")).toHaveTextContent(/Repaired.*Dana Whitfield/);
  });

  test("marks a badge from a limited query as a lower bound", async () => {
    await addAlarms(201);
    expect(screen.getByLabelText("Alarms, 200+")).toBeVisible();
  });

  test("loads the next page at the end of the list", async () => {
    await addAlarms(35);
    await pressControl("Alarms, 35", "tab");
    expect(screen.getByTestId("alarms list").props.data).toHaveLength(30);
    await runAction(() => fireEvent(screen.getByTestId("alarms list"), "endReached"));
    expect(screen.getByTestId("alarms list").props.data).toHaveLength(35);
  });

  test("does not report a failed load as no alarms", async () => {
    await runAction(() => app.updatePhone({ isOnline: false }));
    await pressControl("Alarms", "tab");
    expect(screen.getByText("Could not load alarms")).toBeVisible();
  });

  test("exports through the share sheet", async () => {
    await addAlarms(1);
    await pressControl("Alarms, 1", "tab");
    await pressControl("Export all alarms");
    expect(app.listOutputs("share")[0].text).toContain("T-101,A1-L,Low pressure,86,psi");
  });
});

describe("Vehicle History", () => {
  beforeEach(async () => {
    await openFleet();
    app.server.rotations.set("rotation", buildRotation("driver", { vehicleId: "t-101" }));
  });

  test.each([
    [2, "2 alarms, 1 rotation"],
    [11, "10+ alarms, 1 rotation"],
  ])("summarizes %i alarms as %p", async (alarmCount, expectedSummary) => {
    await addAlarms(alarmCount);
    await pressControl(/^T-101,/);
    expect(screen.getByText(expectedSummary)).toBeVisible();
  });

  test("leaves out another vehicle's alarms", async () => {
    await addAlarms(1, { vehicleId: "t-103" });
    await pressControl(/^T-101,/);
    await pressControl(/History/);
    expect(screen.getByText("No alarms")).toBeVisible();
  });

  test("shows a rotation's tires, sensors and driver", async () => {
    await pressControl(/^T-101,/);
    await pressControl(/History/);
    await pressControl("Rotations", "tab");
    expect(screen.getByTestId("rotations list")).toHaveTextContent(
      /Swapped A1-L and A1-R.*AA0001 and AA0002.*Luis Ortega/,
    );
  });
});
