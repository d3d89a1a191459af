import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { pressControl } from "@/tests/support/controlActions";
import { createStoredUnit, HEADER } from "@/tests/support/fleetCsv";
import { runAction } from "@/tests/support/runAction";
import { renderAdminHome } from "@/tests/support/vehicleScreens";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const NEW_VEHICLE_LINE = "T-2,tractor,S-D,A1-L,AA0001";
const TEN_TRAILER_LINES = Array.from({ length: 10 }, (_, index) => `TR-${index},trailer,D-D`);

let app;

beforeEach(async () => {
  jest.clearAllMocks();
  ({ app } = await renderAdminHome([createStoredUnit()]));
  await pressControl("Import and export");
});

async function chooseFile(...lines) {
  app.phone.files.selectFile("fleet.csv", new TextEncoder().encode(lines.join("\n")));
  await pressControl("Choose a CSV file");
  await runAction(() => app.clock.advanceTime(100));
}

async function startBlockedImport() {
  await chooseFile(HEADER, ...TEN_TRAILER_LINES);
  app.connection.setFault("unresponsive");
  await pressControl("Add 10 vehicles");
}

test.each([
  ["Get the template", "EXAMPLE-1,tractor"],
  ["Export your fleet", "T-1,tractor"],
])("%p opens the share sheet", async (title, expectedText) => {
  await pressControl(title);
  expect(app.listOutputs("share")[0].text).toContain(expectedText);
});

test("shows why a whole file is refused", async () => {
  await chooseFile("Name,Phone");
  expect(screen.getByText(/The file has no header row/)).toBeVisible();
});

test("opens the preview on the bad rows", async () => {
  await chooseFile(HEADER, NEW_VEHICLE_LINE, "T-2,,,A1-R,1.20E+45");
  expect(screen.getByText("Row 3")).toBeVisible();
  expect(screen.getByText(/turned this ID into a number/)).toBeVisible();
});

test("previews the settings in which an existing vehicle differs", async () => {
  await chooseFile(HEADER, "T-1,tractor,S-D-D");
  expect(screen.getByText(/The file differs in Axles/)).toBeVisible();
});

test("previews the ignored columns", async () => {
  await chooseFile(`${HEADER},Yard`, `${NEW_VEHICLE_LINE},Reno`);
  expect(screen.getByText("1 column ignored: “Yard”")).toBeVisible();
});

test("lists an imported vehicle on Admin Home", async () => {
  await chooseFile(HEADER, NEW_VEHICLE_LINE);
  await pressControl("Add 1 vehicle, 1 sensor");
  await pressControl("Done");
  expect(screen.getByLabelText(/^T-2,.*1 of 6 sensors/)).toBeVisible();
});

test("lists a row that the server refused with its cause", async () => {
  await chooseFile(HEADER, NEW_VEHICLE_LINE);
  await runAction(() => app.server.editUnit("vehicle-1", {}, { "A1-R": "AA0001" }));
  await pressControl("Add 1 vehicle, 1 sensor");
  expect(screen.getByText("Row 2 · T-2")).toBeVisible();
  expect(screen.getByText("Sensor AA0001 is already assigned to T-1 at A1-R.")).toBeVisible();
});

test("offers only what is missing after a stop", async () => {
  await startBlockedImport();
  await pressControl("Stop");
  await runAction(() => app.connection.setFault("none"));
  await pressControl("Continue import");
  expect(screen.getByText("Add 2 vehicles")).toBeVisible();
});

test("reports an interruption when the phone goes offline", async () => {
  await chooseFile(HEADER, NEW_VEHICLE_LINE);
  await runAction(() => app.updatePhone({ isOnline: false }));
  await pressControl("Add 1 vehicle, 1 sensor");
  expect(screen.getByText("Import interrupted")).toBeVisible();
});

test("keeps the screen awake once the import starts", async () => {
  expect(useKeepAwake).not.toHaveBeenCalled();
  await startBlockedImport();
  expect(useKeepAwake).toHaveBeenCalled();
});

test.each([
  ["Keep importing", 11],
  ["Stop and leave", 9],
])("answering the leave prompt with %p ends with %i vehicles", async (answer, expectedCount) => {
  await startBlockedImport();
  await pressControl("Back");
  await pressControl(answer);
  await runAction(() => app.connection.setFault("none"));
  expect(app.server.units.size).toBe(expectedCount);
});
