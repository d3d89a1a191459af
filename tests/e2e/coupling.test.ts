import { expect } from "@playwright/test";
import { test } from "@/tests/support/browser/fixtures";

async function dragSlider(page, name) {
  const slider = page.getByRole("button", { name });
  // Hovering waits until the sheet has stopped moving.
  await slider.hover({ position: { x: 25, y: 25 } });
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y + 25, { steps: 10 });
  await page.mouse.up();
}

async function listOpenCouplings(app) {
  const couplings = Object.values(await app.fleet.readCollection("couplings"));
  return couplings
    .filter(({ endedAt }) => endedAt === null)
    .map(({ tractorId, trailerIds }) => [tractorId, ...trailerIds]);
}

test.beforeEach(async ({ app }) => {
  await app.addUnits();
  await app.signIn(app.fleet.driver);
});

test("couples nearby units through the picker", async ({ app, page }) => {
  await app.pressButton("Couple a vehicle");
  await app.pressButton("T-101, 10 of 10 sensors in range");
  await page.getByRole("checkbox", { name: "TR-5307, 8 of 8 sensors in range" }).click();
  await app.pressButton("Couple and start monitoring");

  await expect(page.getByRole("heading", { name: "Live Monitor" })).toBeVisible();
  expect(await listOpenCouplings(app)).toEqual([["t-101", "tr-5307"]]);
});

test("uncouples with the slider and couples the same units again", async ({ app, page }) => {
  await app.coupleUnits("t-101", "tr-5307");
  await app.pressButton("Uncouple");
  await dragSlider(page, "Slide to uncouple");
  await expect.poll(() => listOpenCouplings(app)).toEqual([]);

  await app.pressButton("Couple again");
  await expect.poll(() => listOpenCouplings(app)).toEqual([["t-101", "tr-5307"]]);
});
