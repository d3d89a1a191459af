import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

/** Makes Home throw while it renders, by setting a summary level that has no appearance. */
async function injectRenderError(page) {
  await page.evaluate(() => {
    // React logs the caught error, which would fail the scene and open the development overlay.
    console.error = () => undefined;
    const { store } = globalThis.simulator.services.store.getState().userServices.monitoring.tires;
    store.setState({ summary: { ...store.getState().summary, level: "invalid" } });
  });
}

test("recovery after a render error", async ({ app, page }) => {
  await app.addUnits();
  await app.signIn(app.fleet.driver);
  await app.coupleUnits("t-101");
  await page.getByText("All tires OK").waitFor();

  await injectRenderError(page);
  await page.getByText("This screen ran into a problem").waitFor();
  await captureScreen(page, "recovery");

  await app.overrideSensor("AB12CD", { kpa: 590 });
  await page.getByRole("button", { name: "Acknowledge" }).waitFor();
  await captureScreen(page, "recovery-alarm");
});
