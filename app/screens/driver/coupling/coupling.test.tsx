import { fireEvent, screen } from "@testing-library/react-native";
import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { SEED_FLEET } from "@/dev/seed/logins";
import { pressControl, fillField } from "@/tests/support/controlActions";
import { assignToOtherDriver, startDriverApp } from "@/tests/support/driverScreens";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";

const RACE_MESSAGE = "Unit just coupled by another driver";
const SUBMIT_LABEL = "Couple and start monitoring";

let app;

async function openPicker(options) {
  app = await startDriverApp(options);
  await renderApp(app);
  await pressControl("Couple a vehicle");
}

function listUnitNumbers() {
  return screen
    .queryAllByLabelText(/^TR?-\d+,/)
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

async function toggleTrailers(...unitNumbers) {
  for (const unitNumber of unitNumbers)
    await pressControl(new RegExp(`^${unitNumber},`), "checkbox");
}

async function emitUnitPackets(vehicleId, values) {
  app.emitUnitPackets(vehicleId, values);
  await runAction(() => app.clock.advanceTime(500));
}

/** Submits before the phone has learned that another driver holds `vehicleId`. */
async function submitWithConflict(vehicleId) {
  assignToOtherDriver(app, vehicleId);
  await pressControl(SUBMIT_LABEL);
}

describe("tractor step", () => {
  beforeEach(() => openPicker());

  test("omits a tractor that another driver holds", async () => {
    await runAction(() => assignToOtherDriver(app, "t-101"));
    expect(listUnitNumbers()).toEqual(["T-102", "T-103"]);
  });

  test("filters by unit number", async () => {
    await fillField("Search unit number", "t 102");
    expect(listUnitNumbers()).toEqual(["T-102"]);
  });

  test("explains a search that matches only a held tractor", async () => {
    await runAction(() => assignToOtherDriver(app, "t-101"));
    await fillField("Search unit number", "101");
    expect(screen.getByText("T-101 is in use")).toBeVisible();
  });

  test("explains a search without a match", async () => {
    await fillField("Search unit number", "999");
    expect(screen.getByText("No tractor found")).toBeVisible();
  });

  test("marks a tractor with a missing sensor", () => {
    expect(screen.getByLabelText(/^T-103,/)).toHaveTextContent(/1 sensor missing/);
  });

  test("lists a tractor in range first", async () => {
    await emitUnitPackets("t-103");
    expect(listUnitNumbers()).toEqual(["T-103", "T-101", "T-102"]);
  });

  test("shows the sensors in range and the low tires", async () => {
    await emitUnitPackets("t-101", { kpa: 590 });
    expect(screen.getByLabelText("T-101, 10 of 10 in range, 10 tires low")).toBeVisible();
  });

  test("keeps the order once the list has been touched", async () => {
    fireEvent(screen.getByTestId("tractor list"), "touchStart");
    await emitUnitPackets("t-103");
    expect(listUnitNumbers()).toEqual(["T-101", "T-102", "T-103"]);
  });

  test("applies a deferred order on request", async () => {
    fireEvent(screen.getByTestId("tractor list"), "touchStart");
    await emitUnitPackets("t-103");
    await pressControl("Show 1 new near you");
    expect(listUnitNumbers()).toEqual(["T-103", "T-101", "T-102"]);
  });

  test("reports a refresh that times out", async () => {
    app.connection.setFault("unresponsive");
    await runAction(screen.getByTestId("tractor list").props.refreshControl.props.onRefresh);
    await runAction(() => app.clock.advanceTime(15_000));
    expect(screen.getByText(/You can still couple from this saved list/)).toBeVisible();
  });
});

describe("trailer step", () => {
  beforeEach(async () => {
    await openPicker();
    await pressControl(/^T-101,/);
  });

  test("ends on Live Monitor", async () => {
    await pressControl(SUBMIT_LABEL);
    expect(screen.getByRole("heading", { name: "Live Monitor" })).toBeVisible();
  });

  test("does not select a trailer in range", async () => {
    await emitUnitPackets("tr-5307");
    await pressControl(SUBMIT_LABEL);
    expect(app.server.findOpenCoupling("driver").trailerIds).toEqual([]);
  });

  test("couples trailers in the order of selection", async () => {
    await toggleTrailers("TR-5307", "TR-1102");
    await pressControl(SUBMIT_LABEL);
    expect(app.server.findOpenCoupling("driver").trailerIds).toEqual(["tr-5307", "tr-1102"]);
  });

  test("refuses a third trailer", async () => {
    await toggleTrailers("TR-5307", "TR-1102", "TR-2814");
    expect(screen.getByRole("checkbox", { name: /^TR-2814,/ })).not.toBeChecked();
  });

  test("couples from the cache while offline", async () => {
    await runAction(() => app.updatePhone({ isOnline: false }));
    await pressControl(SUBMIT_LABEL);
    expect(app.getCoupling().status).toBe("pending");
  });

  test("stays in the picker with the race message after a conflict", async () => {
    await submitWithConflict("t-101");
    expect(screen.getByText(RACE_MESSAGE)).toBeVisible();
    expect(screen.getByRole("heading", { name: "Pick trailers" })).toBeVisible();
  });

  test("returns to the other tractors after a conflict on the tractor", async () => {
    await submitWithConflict("t-101");
    await pressControl("Pick another tractor");
    expect(listUnitNumbers()).toEqual(["T-102", "T-103"]);
  });

  test("replaces a conflicting trailer with the next one selected", async () => {
    await toggleTrailers("TR-5307");
    await submitWithConflict("tr-5307");
    await toggleTrailers("TR-1102");
    await pressControl(SUBMIT_LABEL);
    expect(app.server.findOpenCoupling("driver").trailerIds).toEqual(["tr-1102"]);
  });

  test("blocks coupling while a selected trailer is unavailable", async () => {
    await toggleTrailers("TR-5307");
    await runAction(() => assignToOtherDriver(app, "tr-5307"));
    expect(screen.getByRole("button", { name: SUBMIT_LABEL })).toBeDisabled();
  });
});

test("explains a fleet without tractors", async () => {
  await openPicker({ units: [] });
  expect(screen.getByText("No tractors yet")).toBeVisible();
});

test("renders only the first rows of a large fleet", async () => {
  await openPicker({ units: createLargeFleet(1200, SEED_FLEET.id) });
  expect(listUnitNumbers()).toHaveLength(11);
});
