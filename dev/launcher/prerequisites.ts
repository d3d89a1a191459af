import { spawnSync } from "node:child_process";
import { connect } from "node:net";

/** Throws an error that ends with `remedy` unless `command --version` succeeds. */
export function assertCommandInstalled(command: string, remedy: string): void {
  // The exit status matters: macOS has a `java` stub that fails when no JDK is installed.
  if (spawnSync(command, ["--version"], { stdio: "ignore" }).status !== 0) {
    throw new Error(`Cannot run "${command}" from PATH. ${remedy}`);
  }
}

export async function assertPortAvailable(port: number, serverName: string): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(`Port ${port} (${serverName}) is in use. Stop the process that listens on it.`);
  }
}

function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, "localhost");
    socket.once("error", () => resolve(false));
    socket.once("connect", () => {
      socket.destroy();
      resolve(true);
    });
  });
}
