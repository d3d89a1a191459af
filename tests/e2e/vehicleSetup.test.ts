import { expect } from "@playwright/test";
import { getSeedUnit } from "@/dev/seed/units";
import { test } from "@/tests/support/browser/fixtures";
import {
  fillField,
  inflateTire,
  openTireMap,
  scanQrCode,
} from "@/tests/support/browser/vehicleActions";

test("an admin adds a trailer and binds a sensor with each method", async ({ app, page }) => {
  await app.addUnits(["T-101", "TR-5307", "TR-2814"].map(getSeedUnit));
  await app.signIn(app.fleet.admin);
  await app.pressButton("Add vehicle");
  await page.getByRole("radio", { name: "Trailer", exact: true }).click();
  await fillField(app, "Unit number", "TR-1");
  await app.pressButton("Save and assign sensors");
  await app.pressButton("Assign next: A1-L-O");

  await inflateTire(app, "51D1F5");
  await app.pressButton("Select 51D1F5");
  await app.pressButton("Confirm 51D1F5");
  await page.getByText("Assign A1-L-I").waitFor();

  await app.openTab("Manual");
  await fillField(app, "Sensor ID", "000a7f");
  await app.pressButton("Confirm 000A7F");
  await page.getByText("Assign A2-L-O").waitFor();

  await app.openTab("QR scan");
  await scanQrCode(app, "F91C30D2");
  await app.pressButton("Confirm F91C30D2");
  await page.getByText("Assign A2-L-I").waitFor();
  await app.pressButton("Back");

  await expect(page.getByText("3 of 8 sensors assigned")).toBeVisible();
  expect(Object.values(await app.fleet.readCollection("bindings"))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ position: "A1-L-O", sensorId: "51D1F5" }),
      expect.objectContaining({ position: "A1-L-I", sensorId: "000A7F" }),
      expect.objectContaining({ position: "A2-L-O", sensorId: "F91C30D2" }),
    ]),
  );
});

test("deleting a vehicle releases its sensors", async ({ app, page }) => {
  await app.addUnits([getSeedUnit("T-101")]);
  await app.signIn(app.fleet.admin);
  await openTireMap(app, "T-101");
  await app.pressButton("Edit vehicle");
  await page.getByRole("button", { name: "Delete vehicle" }).click();
  await app.pressButton("Delete");

  await expect(page.getByText("Add your first vehicle")).toBeVisible();
  expect(await app.fleet.readCollection("sensorClaims")).toEqual({});
});
