import { EMULATOR_PORTS } from "@/dev/emulatorConfig";
import { TEST_LOGINS } from "@/dev/seed/logins";

/** Formats the address of the app and the table of test logins. */
export function formatSummary(appUrl: string): string {
  const ports = [new URL(appUrl).port, ...Object.values(EMULATOR_PORTS)];
  const loginRows = Object.values(TEST_LOGINS).map(({ label, user, password }) =>
    formatRow(label, user.email, password),
  );
  return [
    "",
    `Haulgauge is ready at ${appUrl}`,
    "",
    formatRow("Test login", "Email", "Password"),
    ...loginRows,
    "",
    "Open the address in a browser or a development client.",
    `For Android, first run "adb reverse tcp:PORT tcp:PORT" for ports ${ports.join(", ")}.`,
    "Press Ctrl-C to stop. The data is reset on every start.",
    "",
  ].join("\n");
}

function formatRow(label: string, email: string, password: string): string {
  return `  ${label.padEnd(26)}${email.padEnd(24)}${password}`;
}
