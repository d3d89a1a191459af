import { spawn } from "node:child_process";

export interface Server {
  /** Resolves with a description of the exit, and never rejects. */
  exited: Promise<string>;
  /** Sends SIGINT and waits for the exit. */
  stop(): Promise<void>;
}

export function startServer(command: string, args: string[]): Server {
  // A separate process group keeps the terminal's Ctrl-C from reaching the server as well.
  // The Firebase CLI treats a second SIGINT as a forced exit, which can leave Java running.
  const child = spawn(command, args, { detached: true, stdio: ["ignore", "inherit", "inherit"] });
  const exited = new Promise<string>((resolve) => {
    child.once("error", (error) => resolve(`"${command}" did not start: ${error.message}`));
    child.once("exit", (code, signal) => {
      resolve(`"${command}" exited with ${signal ?? `code ${code}`}.`);
    });
  });
  return {
    exited,
    async stop() {
      child.kill("SIGINT");
      await exited;
    },
  };
}
