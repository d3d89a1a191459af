import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";
import { addFleetActivity } from "@/tests/support/browser/fleetActivity";
import { openTireMap } from "@/tests/support/browser/vehicleActions";

async function openActiveFleet(app) {
  await app.addUnits();
  await addFleetActivity(app.fleet);
  await app.signIn(app.fleet.admin);
  await app.page.getByText("Dana Driver").waitFor();
}

async function openHistory(app, unitNumber) {
  await openTireMap(app, unitNumber);
  await app.page.getByRole("button", { name: "History" }).click();
}

test("admin home", async ({ app, page }) => {
  await openActiveFleet(app);
  await captureScreen(page, "admin-home");

  await app.pressButton("Show units missing sensors");
  await captureScreen(page, "admin-home-missing-sensors");

  await app.pressButton("Show all units");
  await page.getByRole("searchbox").fill("999");
  await captureScreen(page, "admin-home-no-results");

  await page.getByRole("searchbox").fill("heavy");
  await app.updatePhone({ isOnline: false });
  await captureScreen(page, "admin-home-offline");
});

test("coupled drivers", async ({ app, page }) => {
  await openActiveFleet(app);
  await app.openTab("Coupled");
  await page.getByText("3 drivers").waitFor();
  await captureScreen(page, "admin-coupled");

  await page.getByLabel("Search driver or unit").fill("999");
  await captureScreen(page, "admin-coupled-no-results");

  await app.pressButton("Clear search");
  await app.pressButton("Release the units of Dana Driver");
  await captureScreen(page, "admin-release");

  await app.updatePhone({ isOnline: false });
  await app.pressButton("Release units");
  await captureScreen(page, "admin-release-offline");
});

test("fleet alarms", async ({ app, page }) => {
  await openActiveFleet(app);
  await app.openTab("Alarms");
  await page.getByText("High temperature").waitFor();
  await captureScreen(page, "admin-alarms-active");

  await app.openTab("Cleared");
  await page.getByText("High pressure").waitFor();
  await captureScreen(page, "admin-alarms-cleared");

  await app.openTab("Unresolved");
  await page.getByText("Leak detected").waitFor();
  await captureScreen(page, "admin-alarms-unresolved");

  await app.pressButton("Mark repaired");
  await captureScreen(page, "admin-mark-repaired");
});

test("vehicle history", async ({ app, page }) => {
  await openActiveFleet(app);
  await openHistory(app, "T-106");
  await page.getByText("Leak detected").waitFor();
  await captureScreen(page, "admin-history-alarms");

  await app.openTab("Rotations");
  await page.getByText("Swapped A1-L and A1-R").waitFor();
  await captureScreen(page, "admin-history-rotations");

  await app.pressButton("Back");
  await app.pressButton("Back");
  await page.getByRole("searchbox").fill("lowboy");
  await openHistory(app, "TR-HEAVY-LOWBOY-0001");
  await app.openTab("Rotations");
  await page.getByText("No rotations").waitFor();
  await captureScreen(page, "admin-history-empty");
});

test("empty fleet", async ({ app, page }) => {
  await app.signIn(app.fleet.admin);
  await page.getByText("Add your first vehicle").waitFor();
  await captureScreen(page, "admin-home-empty");

  await app.openTab("Coupled");
  await page.getByText("Nothing is coupled").waitFor();
  await captureScreen(page, "admin-coupled-empty");

  await app.openTab("Alarms");
  await page.getByText("No active alarms").waitFor();
  await captureScreen(page, "admin-alarms-empty");
});

test("fleet without a server response", async ({ app, page }) => {
  await page.getByLabel("Email").waitFor();
  await page.evaluate(() => {
    const { backend } = globalThis.simulator.services.adapters;
    const { createFleetRepository } = backend;
    backend.createFleetRepository = (user) => ({
      ...createFleetRepository(user),
      watchVehicles: () => () => undefined,
    });
  });
  await app.signIn(app.fleet.admin);
  await page.getByLabel("Loading vehicles").waitFor();
  await captureScreen(page, "admin-home-loading");

  await app.updatePhone({ isOnline: false });
  await captureScreen(page, "admin-home-load-failed");

  await app.openTab("Coupled");
  await captureScreen(page, "admin-coupled-load-failed");

  await app.openTab("Alarms");
  await captureScreen(page, "admin-alarms-load-failed");
});
