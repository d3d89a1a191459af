import { expect } from "@playwright/test";
import { getSeedUnit } from "@/dev/seed/units";
import { test } from "@/tests/support/browser/fixtures";

// At this width the simulator panel is beside the app.
test.use({ viewport: { width: 1280, height: 900 } });

test("a low tire is spoken, acknowledged, restored and stored as cleared", async ({
  app,
  page,
}) => {
  await app.addUnits(["T-101", "TR-5307"].map(getSeedUnit));
  await app.signIn(app.fleet.driver);
  await app.coupleUnits("t-101", "tr-5307");
  await app.pressButton("Open Live Monitor");
  await expect(page.getByText("18 of 18 reporting")).toBeVisible();

  await app.pressButton("Set pressure");
  await expect(page.getByLabel("Tractor, axle 1, left: Low pressure, 86 psi")).toBeVisible();
  await expect(page.getByRole("log")).toContainText(
    "Tractor, axle one, left: low pressure, 86 psi",
  );

  await app.pressButton("Acknowledge");
  await app.pressButton("Restore tire");
  await expect
    .poll(async () => Object.values(await app.fleet.readCollection("alarms")))
    .toMatchObject([{ value: 590, ackAt: expect.any(String), clearedAt: expect.any(String) }]);
});
