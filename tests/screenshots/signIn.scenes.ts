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
