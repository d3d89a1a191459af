import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { formatFleetCsv } from "@/domain/csv/exportFleet";
import { captureScreen } from "@/tests/support/browser/captureScreen";
import { chooseFile } from "@/tests/support/browser/chooseFile";
import { test } from "@/tests/support/browser/fixtures";

const MIXED_FILE = [
  "Unit number,Type,Axles,Position,Sensor ID,Make,Yard",
  "T-101,tractor,S-D-D,A1-L,AB12CD,Freightliner,Reno",
  "T-102,tractor,S-D,,,Peterbilt,Reno",
  "T-103,tractor,S-D-D,A3-R-O,51D1F5,Volvo,Reno",
  "T-201,tractor,S-D-D,A1-L,7A0001,Kenworth,Boise",
  "T-201,,,A1-R,7A0002",
  "T-201,,,A2-L-O,1.20E+45",
  "TR-REEFER-NORTH-0042,trailer,D-D,A1-L-O,7A0003,Utility,Boise",
  "TR-REEFER-NORTH-0042,,,A1-L-I,AB12CD",
].join("\n");
const CLEAN_FILE = formatFleetCsv(createLargeFleet(8), { pressureUnit: "psi", tempUnit: "F" });

/** Lets `allowedCount` vehicles be created, and blocks the rest until the phone goes offline. */
function blockVehicleWrites(page, allowedCount) {
  return page.evaluate((remainingCount) => {
    const { phone, services } = globalThis.simulator;
    const { adminRepository } = services.store.getState().userServices;
    const { createVehicle } = adminRepository;
    const disconnection = new Promise((resolve) => phone.store.subscribe(resolve));
    // A slow capture must not reach the write timeout.
    services.scheduler.applyTimeout = (request) => request;
    adminRepository.createVehicle = async (vehicleId, settings) => {
      remainingCount -= 1;
      if (remainingCount < 0) await disconnection;
      await createVehicle(vehicleId, settings);
    };
  }, allowedCount);
}

test("import preview", async ({ app, page }) => {
  await app.addUnits();
  await app.signIn(app.fleet.admin);
  await app.pressButton("Import and export");
  await page.getByText("Export your fleet").waitFor();
  await captureScreen(page, "import");

  await chooseFile(app, "Choose a CSV file", "PK\0\0");
  await page.getByText("Could not use this file").waitFor();
  await captureScreen(page, "import-file-refused");

  await chooseFile(app, "Choose another file", MIXED_FILE);
  await page.getByText("Import preview").waitFor();
  await captureScreen(page, "import-preview-errors");

  await page.getByRole("radio", { name: "In fleet" }).click();
  await captureScreen(page, "import-preview-existing");

  await app.fleet.addUnit("T-201");
  await app.pressButton("Add 2 vehicles, 4 sensors");
  await page.getByText("Some rows were left out").waitFor();
  await captureScreen(page, "import-result-refused");
});

test("import progress", async ({ app, page }) => {
  await app.signIn(app.fleet.admin);
  await app.pressButton("Import a spreadsheet");
  await chooseFile(app, "Choose a CSV file", CLEAN_FILE);
  await page.getByText("Import preview").waitFor();
  await captureScreen(page, "import-preview-new");

  await blockVehicleWrites(page, 3);
  await app.pressButton("Add 8 vehicles, 68 sensors");
  await page.getByText("28 of 68").waitFor();
  await captureScreen(page, "import-progress");

  await app.pressButton("Back");
  await captureScreen(page, "import-leave-prompt");

  await app.pressButton("Keep importing");
  await app.updatePhone({ isOnline: false });
  await page.getByText("Import interrupted").waitFor();
  await captureScreen(page, "import-interrupted");

  await app.pressButton("Continue import");
  await captureScreen(page, "import-offline");

  await app.updatePhone({ isOnline: true });
  await app.pressButton("Try again");
  await page.getByRole("button", { name: /^Add \d+/ }).click();
  await page.getByText("Import finished").waitFor();
  await captureScreen(page, "import-finished");
});

test("import check", async ({ app, page }) => {
  await app.signIn(app.fleet.admin);
  await app.pressButton("Import a spreadsheet");
  await page.evaluate(() => {
    const { fleetRepository } = globalThis.simulator.services.store.getState().userServices;
    fleetRepository.watchVehicles = () => () => undefined;
  });
  await chooseFile(app, "Choose a CSV file", CLEAN_FILE);
  await page.getByText("Checking your file").waitFor();
  await captureScreen(page, "import-checking");
});
