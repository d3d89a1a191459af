import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { BackendError } from "@/services/ports/backendError";
import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

describe("records queued offline", () => {
  beforeEach(async () => {
    await app.updatePhone({ isOnline: false });
    await app.raiseAlarm("A1-L");
    await app.raiseAlarm("A1-R");
  });

  it("uploads them in order after a restart, whatever the order of the storage keys", async () => {
    const { storage } = app.phone;
    jest.spyOn(storage, "getAllKeys").mockResolvedValue([...storage.items.keys()].reverse());
    await app.restartApp();
    await app.raiseAlarm("A2-L-O");
    await app.updatePhone({ isOnline: true });
    expect(app.listServerAlarms().map((alarm) => alarm.position)).toEqual([
      "A1-L",
      "A1-R",
      "A2-L-O",
    ]);
  });

  it("replaces an alarm with its newer version at the same index", () => {
    app.emitPacket("A1-L", { kpa: 300 });
    expect(app.listQueuedOperations().map(({ alarm }) => alarm.value)).toEqual([300, 590]);
  });

  it("does not send a confirmed record again after a restart", async () => {
    await app.updatePhone({ isOnline: true });
    app.connection.writeCount = 0;
    await app.restartApp();
    expect(app.connection.writeCount).toBe(0);
  });

  it("keeps them while the account is disabled", async () => {
    app.server.updateUser({ ...TEST_LOGINS.driver.user, disabled: true });
    await app.updatePhone({ isOnline: true });
    app.server.updateUser(TEST_LOGINS.driver.user);
    await app.signIn(TEST_LOGINS.driver);
    expect(app.listServerAlarms()).toHaveLength(2);
  });

  describe("when the server refuses the first", () => {
    beforeEach(async () => {
      const error = new BackendError("permissionDenied", "The rules denied the write");
      jest.spyOn(app.connection, "sendWrite").mockRejectedValueOnce(error);
      await app.updatePhone({ isOnline: true });
    });

    it("drops it and uploads the rest", () => {
      expect(app.listQueuedOperations()).toEqual([]);
      expect(app.listServerAlarms()).toMatchObject([{ position: "A1-R" }]);
    });

    it("keeps the reason across a restart", async () => {
      await app.restartApp();
      expect(app.listRefusals()).toMatchObject([
        { errorCode: "permissionDenied", operation: { alarm: { position: "A1-L" } } },
      ]);
    });

    it("discards the reason once the driver dismisses it", async () => {
      app.driver.refusalLog.dismissRefusal(app.listRefusals()[0]);
      await app.restartApp();
      expect(app.listRefusals()).toEqual([]);
    });
  });
});

it("dequeues only the revision that was sent", async () => {
  app.connection.setFault("unresponsive");
  await app.raiseAlarm();
  app.emitPacket("A1-L", { kpa: 300 });
  app.connection.setFault("none");
  await flushPromises();
  expect(app.listServerAlarms()).toMatchObject([{ value: 300 }]);
});

it("uploads one record although the first reply was lost", async () => {
  app.connection.setFault("replyLoss");
  await app.raiseAlarm();
  app.connection.setFault("none");
  await app.clock.advanceTime(30_000);
  expect(app.listQueuedOperations()).toEqual([]);
  expect(app.listServerAlarms()).toHaveLength(1);
});

describe("a network failure", () => {
  let sendWrite;

  beforeEach(async () => {
    const error = new BackendError("unavailable", "The connection was refused");
    sendWrite = jest.spyOn(app.connection, "sendWrite").mockRejectedValue(error);
    app.emitPacket("A1-L", { kpa: 590 });
    await app.clock.advanceTime(2000 + 4000 + 8000);
  });

  it("is retried with backoff", () => {
    expect(sendWrite).toHaveBeenCalledTimes(4);
  });

  it("sets isRetrying", () => {
    expect(app.driver.syncQueue.store.getState().isRetrying).toBe(true);
  });

  it("is retried at once when the network returns", async () => {
    sendWrite.mockRestore();
    await app.updatePhone({ isOnline: false });
    await app.updatePhone({ isOnline: true });
    expect(app.listServerAlarms()).toHaveLength(1);
  });
});
