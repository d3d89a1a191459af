import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const PROJECT_ROOT = path.join(__dirname, "../..");

/** Runs the Expo CLI offline, without .env, and resolves to its standard output. */
export async function runExpo(args: string[], variables: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        ...variables,
      },
    },
  );
  return stdout;
}
