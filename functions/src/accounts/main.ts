import { deleteApp, initializeApp } from "firebase-admin/app";

import { parseCommand, USAGE } from "./parseCommand";
import { runCommand } from "./runCommand";

async function runScript(args: string[]): Promise<string> {
  const command = parseCommand(args);
  if (!command) return USAGE;
  const app = initializeApp({ projectId: command.project });
  try {
    return await runCommand(app, command);
  } finally {
    await deleteApp(app);
  }
}

runScript(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
