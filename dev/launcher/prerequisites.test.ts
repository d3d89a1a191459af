import { once } from "node:events";
import { createServer } from "node:net";

import { assertCommandInstalled, assertPortAvailable } from "./prerequisites";

describe("assertCommandInstalled", () => {
  it("accepts an installed command", () => {
    expect(() => assertCommandInstalled("node", "Install Node.")).not.toThrow();
  });

  it("names a missing command and the remedy", () => {
    expect(() => assertCommandInstalled("missing-command", "Install it.")).toThrow(
      'Cannot run "missing-command" from PATH. Install it.',
    );
  });
});

describe("assertPortAvailable", () => {
  let server;
  let port;

  beforeEach(async () => {
    server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    port = server.address().port;
  });

  afterEach(() => {
    server.close();
  });

  it("names a port that is in use", async () => {
    await expect(assertPortAvailable(port, "Metro")).rejects.toThrow(
      `Port ${port} (Metro) is in use.`,
    );
  });

  it("accepts a port without a listener", async () => {
    await once(server.close(), "close");
    await expect(assertPortAvailable(port, "Metro")).resolves.toBeUndefined();
  });
});
