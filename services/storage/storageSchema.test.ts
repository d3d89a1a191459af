import { TEST_LOGINS } from "@/dev/seed/logins";
import storedData from "@/tests/fixtures/storedData-1.0.0.json";
import { TestApp } from "@/tests/support/TestApp";
import { getDriverStorage, getFleetStorage, PREFS_ITEM, SESSION_ITEM } from "./storageSchema";

const STORAGE_DEFINITIONS = Object.entries({
  prefs: PREFS_ITEM,
  session: SESSION_ITEM,
  ...getFleetStorage("ridgeline"),
  ...getDriverStorage(TEST_LOGINS.driver.user),
});

function findDefinition(key) {
  return STORAGE_DEFINITIONS.find(([, item]) => key.startsWith(item.key ?? item.keyPrefix));
}

describe("the data that release 1.0.0 stored", () => {
  it("has every kind of key", () => {
    const names = new Set(Object.keys(storedData).map((key) => findDefinition(key)[0]));
    expect(names).toEqual(
      new Set([
        "prefs",
        "session",
        "units",
        "cursor",
        "coupling",
        "checkpoint",
        "queue",
        "refusals",
      ]),
    );
  });

  it.each(Object.entries(storedData))("parses %s without losing a field", (key, value) => {
    const [, { schema }] = findDefinition(key);
    expect(schema.parse(value)).toMatchObject(value);
  });

  describe("in an app launched offline", () => {
    let app;

    beforeEach(async () => {
      app = new TestApp();
      await app.updatePhone({ isOnline: false });
      for (const [key, value] of Object.entries(storedData)) {
        app.phone.storage.items.set(key, JSON.stringify(value));
      }
      app.connection.signedInUserId = "driver";
      await app.restartApp(200_000);
    });

    it("opens without an error", () => {
      expect(app.listOutputs("log")).toEqual([]);
    });

    it("restores the preferences", () => {
      expect(app.services.prefs.store.getState()).toMatchObject({
        pressureUnit: "bar",
        volume: 0.8,
        dongleName: "Dongle 4F2A",
      });
    });

    it("restores the fleet cache and its cursor", () => {
      expect(app.driver.fleet.store.getState().units).toHaveLength(3);
      expect(app.driver.fleet.getCursor()).toBe(1767621600000003);
    });

    it("restores the coupling with its queued rotation", () => {
      expect(app.getCoupling()).toMatchObject({
        status: "pending",
        coupling: { trailerIds: ["tr-5307"] },
      });
      expect(app.getTire("A2-R-O").sensorId).toBe("3C91CE");
    });

    it("restores the last readings", () => {
      expect(app.getTire("A1-R")).toMatchObject({ state: "ok", reading: { kpa: 712 } });
    });

    it("restores the acknowledged alarm", () => {
      expect(app.listOpenAlarms()).toMatchObject([
        { value: 590, ackAt: "2027-03-01T14:00:06.000Z" },
      ]);
    });

    it("restores the outage", () => {
      expect(app.driver.monitoring.heartbeat.store.getState().outageMs).toBe(185_000);
    });

    it("restores the refusal", () => {
      expect(app.listRefusals()).toMatchObject([{ errorCode: "permissionDenied" }]);
    });

    it("restores every kind of queued operation in order", () => {
      expect(app.listQueuedOperations().map((operation) => operation.type)).toEqual([
        "saveRejectedCoupling",
        "openCoupling",
        "endCoupling",
        "saveRotation",
        "saveAlarm",
      ]);
    });

    it("uploads the queue when the network returns", async () => {
      await app.updatePhone({ isOnline: true });
      const { couplings, rotations, alarms } = app.server;
      expect([couplings.size, rotations.size, alarms.size]).toEqual([2, 1, 1]);
    });
  });
});
