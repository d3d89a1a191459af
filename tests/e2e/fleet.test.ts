import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { chooseFile } from "@/tests/support/browser/chooseFile";
import { test } from "@/tests/support/browser/fixtures";
import { addFleetActivity } from "@/tests/support/browser/fleetActivity";
import { HEADER } from "@/tests/support/fleetCsv";

test("an admin releases a driver's units and marks their alarm repaired", async ({ app, page }) => {
  await app.addUnits();
  await addFleetActivity(app.fleet);
  await app.signIn(app.fleet.admin);

  await app.openTab("Coupled");
  await app.pressButton("Release the units of Dana Driver");
  await app.pressButton("Release units");
  await expect(page.getByText("2 drivers")).toBeVisible();

  await app.openTab("Alarms");
  await app.openTab("Unresolved 2");
  await page.getByRole("button", { name: "Mark repaired" }).first().click();
  await app.pressButton("Yes, mark repaired");
  await app.openTab("Cleared");
  await expect(page.getByRole("button", { name: "TR-5307" })).toContainText(/Repaired.*Alex Admin/);
});

test("an admin imports a file, and its export adds nothing", async ({ app, page }) => {
  await app.signIn(app.fleet.admin);
  await app.pressButton("Import a spreadsheet");
  await chooseFile(app, "Choose a CSV file", `${HEADER}\nT-7,tractor,S-D,A1-L,000A7F`);
  await app.pressButton("Add 1 vehicle, 1 sensor");
  await app.pressButton("Done");
  await expect(page.getByRole("button", { name: "T-7" })).toContainText("1 of 6 sensors");

  await app.pressButton("Import and export");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByText("Export your fleet").click(),
  ]);
  await chooseFile(app, "Choose a CSV file", await readFile(await download.path(), "utf8"));
  await expect(page.getByText("Your fleet already has everything in this file.")).toBeVisible();
});
