import { screen } from "@testing-library/react-native";
import { pressControl } from "@/tests/support/controlActions";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { startCoupledApp, TRACTOR_ID } from "@/tests/support/TestApp";

let app;

const emitPacket = (values) => runAction(() => app.emitPacket("A1-L", values));

beforeEach(async () => {
  app = await startCoupledApp();
  app.server.editUnit(TRACTOR_ID, {}, { "A1-L": "AB12CD" });
  await renderApp(app);
  await pressControl(/^Tractor, axle 1, left:/);
});

test("shows the sensor ID and battery", async () => {
  await emitPacket({ batteryPct: 82 });
  expect(screen.getByText("AB12CD")).toBeVisible();
  expect(screen.getByText("82%")).toBeVisible();
});

test("lists the readings newest first", async () => {
  await emitPacket({ kpa: 700 });
  await emitPacket({ kpa: 690 });
  const pressures = screen.getAllByText(/^\d+ psi$/).map((text) => text.props.children);
  expect(pressures).toEqual(["100 psi", "102 psi"]);
});

test("explains an advisory", async () => {
  await emitPacket({ batteryPct: 12 });
  expect(screen.getByText(/battery is at 12%/)).toBeVisible();
});

test("moves the sensor to an empty position through Rotate this tire", async () => {
  await pressControl("Rotate this tire");
  await pressControl("Axle 1, right, no sensor");
  await pressControl("Move sensor");
  expect(app.server.getUnit(TRACTOR_ID).sensors).toEqual({ "A1-R": "AB12CD" });
});

test("says when the tire is no longer coupled", async () => {
  await runAction(() => app.driver.coupling.uncoupleUnits());
  expect(screen.getByText("It is no longer part of your coupled units.")).toBeVisible();
});
