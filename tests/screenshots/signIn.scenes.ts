import { captureScreen } from "@/tests/support/browser/captureScreen";
import { test } from "@/tests/support/browser/fixtures";

test("sign-in", async ({ app, page }) => {
  await page.getByLabel("Email").waitFor();
  await captureScreen(page, "sign-in");

  await app.pressButton("Sign in");
  await captureScreen(page, "sign-in-empty-fields");

  await app.signIn({ email: "driver@example.com" }, "wrong password");
  await page.getByText("Wrong email or password.").waitFor();
  await captureScreen(page, "sign-in-wrong-credentials");

  await app.updatePhone({ isOnline: false });
  await app.pressButton("Sign in");
  await captureScreen(page, "sign-in-offline");
});

test("sign-in with a disabled account", async ({ app, page }) => {
  await app.fleet.disableUser(app.fleet.driver);
  await app.signIn(app.fleet.driver);
  await page.getByText("This account is disabled. Ask your fleet admin.").waitFor();
  await captureScreen(page, "sign-in-disabled-account");
});

test("sign-in without a server response", async ({ app, page }) => {
  await page.route(/accounts:signInWithPassword/, () => undefined);
  await app.signIn(app.fleet.driver);
  await page.locator('[aria-label="Sign in"][aria-busy="true"]').waitFor();
  await captureScreen(page, "sign-in-busy");
});
