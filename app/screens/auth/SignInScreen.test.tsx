import { screen } from "@testing-library/react-native";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { BackendError } from "@/services/ports/backendError";
import { fillField, pressControl } from "@/tests/support/controlActions";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { TestApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = new TestApp();
  await renderApp(app);
});

async function submitLogin({ user, password }) {
  await fillField("Email", user.email);
  await fillField("Password", password);
  await pressControl("Sign in");
}

test("signs in with an email that has surrounding spaces", async () => {
  await submitLogin({ ...TEST_LOGINS.driver, user: { email: " driver@example.com " } });
  expect(app.driver.user.id).toBe("driver");
});

test("shows an error at an empty password field", async () => {
  await submitLogin({ ...TEST_LOGINS.driver, password: "" });
  expect(screen.getByText("Enter your password.")).toBeVisible();
});

test("reports wrong credentials", async () => {
  await submitLogin({ ...TEST_LOGINS.driver, password: "wrong" });
  expect(screen.getByText("Wrong email or password.")).toBeVisible();
});

test("reports a disabled account", async () => {
  await submitLogin(TEST_LOGINS.disabled);
  expect(screen.getByText("This account is disabled. Ask your fleet admin.")).toBeVisible();
});

test("reports an account without a profile", async () => {
  app.server.users.delete("driver");
  await submitLogin(TEST_LOGINS.driver);
  expect(screen.getByText(/not part of a fleet yet/)).toBeVisible();
});

test("reports that the phone is offline", async () => {
  await runAction(() => app.updatePhone({ isOnline: false }));
  await submitLogin(TEST_LOGINS.driver);
  expect(screen.getByText(/You're offline/)).toBeVisible();
});

test("reports too many attempts", async () => {
  const { auth } = app.services.adapters.backend;
  jest.spyOn(auth, "signIn").mockRejectedValue(new BackendError("tooManyRequests", "Rate limit"));
  await submitLogin(TEST_LOGINS.driver);
  expect(screen.getByText(/Too many attempts/)).toBeVisible();
});
