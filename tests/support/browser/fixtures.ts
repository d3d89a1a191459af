import { test as baseTest, expect } from "@playwright/test";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { BrowserApp } from "./BrowserApp";

/** Opens the sign-in screen on a new, empty fleet. A console warning or page error fails the test. */
export const test = baseTest.extend<{ app: BrowserApp }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) problems.push(message.text());
    });
    // Without its socket, Metro cannot reload the page in the middle of a test.
    await page.routeWebSocket(/localhost/, () => undefined);
    const [fleet] = await Promise.all([createTestFleet(), page.goto("/")]);
    await runTest(new BrowserApp(page, fleet));
    // The browser logs each 4xx response, including those that a test causes on purpose.
    expect(problems.filter((text) => !text.startsWith("Failed to load resource"))).toEqual([]);
  },
});
