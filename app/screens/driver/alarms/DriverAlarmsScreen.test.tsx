import { screen } from "@testing-library/react-native";
import { pressControl } from "@/tests/support/controlActions";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { startCoupledApp } from "@/tests/support/TestApp";

let app;

async function raiseAndClearAlarm() {
  await runAction(() => app.raiseAlarm());
  await runAction(() => app.emitPackets(3, "A1-L"));
}

beforeEach(async () => {
  app = await startCoupledApp();
  await renderApp(app);
  await pressControl("Alarms", "tab");
});

test("starts empty", () => {
  expect(screen.getByText("No alarms")).toBeVisible();
});

test("lists an open alarm once, although the server also has it", async () => {
  await runAction(() => app.raiseAlarm());
  expect(screen.getAllByText("T-101 · Axle 1, left")).toHaveLength(1);
});

test("lists a cleared alarm", async () => {
  await raiseAndClearAlarm();
  expect(screen.getByText("Cleared")).toBeVisible();
});

test("lists a past alarm that has not reached the server", async () => {
  await runAction(() => app.updatePhone({ isOnline: false }));
  await raiseAndClearAlarm();
  expect(screen.getByText("Waiting to sync")).toBeVisible();
});
