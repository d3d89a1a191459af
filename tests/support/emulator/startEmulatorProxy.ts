import { once } from "node:events";
import type { AddressInfo, Socket } from "node:net";
import { connect, createServer } from "node:net";

import { EMULATOR_HOST, EMULATOR_PORTS } from "@/dev/emulatorConfig";

import { registerCleanup } from "./cleanup";

/** Starts a loopback TCP proxy in front of each emulator. It stands for one phone's network. */
export async function startEmulatorProxy() {
  const sockets = new Set<Socket>();
  let state: "connected" | "cut" | "stalled" = "connected";

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on("data", (data) => destination.write(data));
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
    if (state === "stalled") source.pause();
  }

  async function startServer(emulatorPort: number) {
    const server = createServer({ noDelay: true }, (client) => {
      if (state === "cut") {
        client.resetAndDestroy();
        return;
      }
      const emulator = connect({ port: emulatorPort, host: EMULATOR_HOST, noDelay: true });
      forwardData(client, emulator);
      forwardData(emulator, client);
    });
    await once(server.listen(0, EMULATOR_HOST), "listening");
    registerCleanup(() => {
      cutConnection();
      return once(server.close(), "close");
    });
    return (server.address() as AddressInfo).port;
  }

  /** Closes every open connection and resets each new one. */
  function cutConnection() {
    state = "cut";
    for (const socket of sockets) socket.destroy();
  }

  /** Keeps connections open and holds their data until `restoreConnection`. */
  function stallConnection() {
    state = "stalled";
    for (const socket of sockets) socket.pause();
  }

  function restoreConnection() {
    state = "connected";
    for (const socket of sockets) socket.resume();
  }

  const ports = {
    auth: await startServer(EMULATOR_PORTS.auth),
    firestore: await startServer(EMULATOR_PORTS.firestore),
    functions: await startServer(EMULATOR_PORTS.functions),
  };
  return { ports, cutConnection, stallConnection, restoreConnection };
}
