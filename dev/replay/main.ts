import { readFileSync } from "node:fs";
import path from "node:path";
import { parseReplay, type Replay } from "./replayFile";
import { runReplay } from "./runReplay";

const INVALID_INPUT_EXIT_CODE = 2;

function reportInvalidInput(message: string): void {
  console.error(message);
  process.exitCode = INVALID_INPUT_EXIT_CODE;
}

function readReplay(file: string): Replay | null {
  try {
    // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
    const bytes = readFileSync(path.resolve(String(process.env.INIT_CWD ?? "."), file));
    return parseReplay(new TextDecoder().decode(bytes));
  } catch (error) {
    reportInvalidInput(`${file}: ${error instanceof Error ? error.message : String(error)}`);
    return null;
  }
}

async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) reportInvalidInput("Usage: npm run --silent replay -- FILE...");
  for (const file of files) {
    const replay = readReplay(file);
    if (!replay) continue;
    for (const fields of await runReplay(replay)) console.log(JSON.stringify({ file, ...fields }));
  }
}

void replayFiles(process.argv.slice(2));
