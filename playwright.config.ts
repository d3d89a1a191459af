import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const APP_URL = "http://localhost:8081";
const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = directories
    .flatMap((directory) => BROWSER_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error(`None of ${BROWSER_NAMES.join(", ")} is on PATH`);
  return executablePath;
}

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: "list",
  workers: 1,
  use: {
    baseURL: APP_URL,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
  webServer: {
    command: "expo start dev --dev-client --localhost --port 8081 --max-workers 1",
    url: APP_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      testMatch: "*.scenes.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
});
