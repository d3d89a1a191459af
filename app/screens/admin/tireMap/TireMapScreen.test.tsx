import { screen } from "@testing-library/react-native";
import { getSeedUnit } from "@/dev/seed/units";
import { fillField, pressControl } from "@/tests/support/controlActions";
import { runAction } from "@/tests/support/runAction";
import { renderTireMap } from "@/tests/support/vehicleScreens";

let app;

beforeEach(async () => {
  ({ app } = await renderTireMap([{ ...getSeedUnit("T-102"), sensors: { "A1-L": "AB12CD" } }]));
});

async function removeSensor() {
  await pressControl("Axle 1, left, sensor AB12CD");
  await pressControl("Remove sensor");
  await pressControl("Remove");
}

test("offers the next unbound position in walking order", () => {
  expect(screen.getByRole("button", { name: "Assign next: A2-L-O" })).toBeVisible();
});

test("names the axle that has its own limits", () => {
  expect(screen.getByText("Axle 1 has its own limits")).toBeVisible();
});

test("an unbound tire opens Assign Sensor", async () => {
  await pressControl("Axle 3, right outer, no sensor");
  expect(screen.getByText("Assign A3-R-O")).toBeVisible();
});

test("replacing a sensor returns to the map", async () => {
  await pressControl("Axle 1, left, sensor AB12CD");
  await pressControl("Replace sensor");
  await pressControl("Manual", "tab");
  await fillField("Sensor ID", "00FF10");
  await pressControl("Confirm 00FF10");
  expect(screen.getByLabelText("Axle 1, left, sensor 00FF10")).toBeVisible();
});

test("removing a sensor lowers the progress", async () => {
  await removeSensor();
  expect(screen.getByText("0 of 10 sensors assigned")).toBeVisible();
});

test("reports that a sensor cannot be removed offline", async () => {
  await runAction(() => app.updatePhone({ isOnline: false }));
  await removeSensor();
  expect(screen.getByText(/^You're offline/)).toBeVisible();
});

test("reports that another admin deleted the vehicle", async () => {
  await runAction(() =>
    app.server.editUnit("t-102", { deletedAt: "2027-03-01T14:00:00.000Z" }, {}),
  );
  expect(screen.getByText("Vehicle deleted")).toBeVisible();
});
