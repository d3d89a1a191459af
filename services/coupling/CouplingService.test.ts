import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { startSignedInApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

const OTHER_TRAILER_ID = "tr-5312";

let app;
let otherApp;

beforeEach(async () => {
  app = await startSignedInApp();
  otherApp = await startSignedInApp(TEST_LOGINS.secondDriver, { server: app.server });
});

function listHolders(...vehicleIds) {
  return vehicleIds.map((vehicleId) => app.server.getUnit(vehicleId).vehicle.coupledBy);
}

describe("online", () => {
  it("claims the units", async () => {
    await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
    expect(app.getCoupling().status).toBe("confirmed");
    expect(listHolders(TRACTOR_ID, TRAILER_ID)).toEqual(["driver", "driver"]);
  });

  it("keeps the trailers in the chosen order", async () => {
    await app.coupleUnits(TRACTOR_ID, OTHER_TRAILER_ID, TRAILER_ID);
    const unitNumbers = app.getCoupling().units.map((unit) => unit.vehicle.unitNumber);
    expect(unitNumbers).toEqual(["T-101", "TR-5312", "TR-5307"]);
  });

  it("creates one coupling for a double tap", async () => {
    await Promise.all([app.coupleUnits(TRACTOR_ID), app.coupleUnits(TRACTOR_ID)]);
    expect(app.server.couplings.size).toBe(1);
  });

  it("leaves the loser of a race uncoupled", async () => {
    const requests = [otherApp.coupleUnits(TRACTOR_ID), app.coupleUnits(TRACTOR_ID)];
    expect(await Promise.allSettled(requests)).toMatchObject([
      { status: "fulfilled" },
      { reason: { code: "couplingConflict" } },
    ]);
    expect(app.getCoupling()).toBeNull();
  });

  it("releases the units on uncoupling", async () => {
    await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
    app.driver.coupling.uncoupleUnits();
    await flushPromises();
    expect(listHolders(TRACTOR_ID, TRAILER_ID)).toEqual([null, null]);
  });

  it("stores the last used units", async () => {
    await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
    app.driver.coupling.uncoupleUnits();
    await app.restartApp();
    const { lastUsed } = app.driver.coupling.store.getState();
    expect(lastUsed).toMatchObject({ tractorId: "t-101", trailerIds: ["tr-5307"] });
  });
});

describe.each(["unresponsive", "replyLoss"])("with link fault %s", (fault) => {
  beforeEach(async () => {
    app.connection.setFault(fault);
    await Promise.all([app.coupleUnits(TRACTOR_ID), app.clock.advanceTime(10_000)]);
  });

  it("is pending after 10 s", () => {
    expect(app.getCoupling().status).toBe("pending");
  });

  it("confirms a single coupling once the link recovers", async () => {
    app.connection.setFault("none");
    await app.clock.advanceTime(35_000);
    expect(app.getCoupling().status).toBe("confirmed");
    expect(app.server.couplings.size).toBe(1);
  });
});

describe("offline", () => {
  beforeEach(async () => {
    await app.updatePhone({ isOnline: false });
    await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
    await app.raiseAlarm();
  });

  it("monitors from the cache while pending", () => {
    expect(app.getCoupling().status).toBe("pending");
    expect(app.listSpokenLines()).toHaveLength(1);
  });

  it("is confirmed when the network returns, also after a restart", async () => {
    await app.restartApp();
    await app.updatePhone({ isOnline: true });
    expect(app.getCoupling().status).toBe("confirmed");
  });

  it("is refused if an admin deleted a unit in the meantime", async () => {
    app.server.editUnit(TRAILER_ID, { deletedAt: "2027-03-01T14:00:01.000Z" }, {});
    await app.updatePhone({ isOnline: true });
    expect(app.getCoupling()).toMatchObject({ status: "rejected", rejectionReason: "refused" });
  });

  describe("an attempt that another driver has won", () => {
    beforeEach(async () => {
      await otherApp.coupleUnits(TRACTOR_ID);
      await app.updatePhone({ isOnline: true });
    });

    it("is rejected as a conflict", () => {
      expect(app.getCoupling()).toMatchObject({ status: "rejected", rejectionReason: "conflict" });
    });

    it("keeps alerting", async () => {
      await app.raiseAlarm("A1-R");
      expect(app.listSpokenLines()).toHaveLength(2);
    });

    it("is stored as an ended coupling that claims nothing", () => {
      const { endedAt } = app.server.couplings.get(app.getCoupling().coupling.id);
      expect(endedAt).toBe("2027-03-01T14:00:00.000Z");
      expect(listHolders(TRACTOR_ID, TRAILER_ID)).toEqual(["driver2", null]);
    });

    it("still uploads its alarms", () => {
      expect(app.listServerAlarms()).toMatchObject([{ driverId: "driver", value: 590 }]);
    });
  });
});

it("does not release a unit that another coupling holds when a queued uncouple arrives", async () => {
  await app.coupleUnits(TRACTOR_ID);
  await app.updatePhone({ isOnline: false });
  await app.releaseCoupling();
  app.driver.coupling.uncoupleUnits();
  await otherApp.coupleUnits(TRACTOR_ID);
  await app.updatePhone({ isOnline: true });
  expect(listHolders(TRACTOR_ID)).toEqual(["driver2"]);
  expect(app.listQueuedOperations()).toEqual([]);
});

describe("a trailer change", () => {
  beforeEach(() => app.coupleUnits(TRACTOR_ID, TRAILER_ID));

  it.each([true, false])(
    "moves the claim to the new trailer with isOnline %s",
    async (isOnline) => {
      await app.updatePhone({ isOnline });
      await app.coupleUnits(TRACTOR_ID, OTHER_TRAILER_ID);
      await app.updatePhone({ isOnline: true });
      expect(listHolders(TRACTOR_ID, TRAILER_ID, OTHER_TRAILER_ID)).toEqual([
        "driver",
        null,
        "driver",
      ]);
    },
  );

  it("keeps the tractor's readings and alarms", async () => {
    await app.raiseAlarm();
    await app.coupleUnits(TRACTOR_ID, OTHER_TRAILER_ID);
    expect(app.getTire("A1-L")).toMatchObject({ reading: { kpa: 590 }, hasOpenAlarm: true });
    expect(app.listServerAlarms()).toMatchObject([{ endedAt: null }]);
  });

  it("ends the alarms of the removed trailer", async () => {
    await app.raiseAlarm("A1-L-O", TRAILER_ID);
    await app.coupleUnits(TRACTOR_ID);
    expect(app.listServerAlarms()).toMatchObject([{ endedAt: "2027-03-01T14:00:05.000Z" }]);
  });

  it("keeps the current coupling if the server refuses it", async () => {
    await otherApp.coupleUnits("t-102", OTHER_TRAILER_ID);
    await expect(app.coupleUnits(TRACTOR_ID, OTHER_TRAILER_ID)).rejects.toThrow("held by driver2");
    expect(app.getCoupling()).toMatchObject({
      status: "confirmed",
      coupling: { trailerIds: ["tr-5307"] },
    });
  });

  it("releases the previous trailer if a queued change loses", async () => {
    await app.updatePhone({ isOnline: false });
    await app.coupleUnits(TRACTOR_ID, OTHER_TRAILER_ID);
    await otherApp.coupleUnits("t-102", OTHER_TRAILER_ID);
    await app.updatePhone({ isOnline: true });
    expect(listHolders(TRAILER_ID)).toEqual([null]);
  });
});

describe("a request that the server has not answered", () => {
  beforeEach(async () => {
    app.connection.setFault("unresponsive");
    void app.driver.coupling.coupleUnits({ tractorId: TRACTOR_ID, trailerIds: [] });
    await flushPromises();
  });

  it("has already started the background task", () => {
    expect(app.phone.backgroundTask.isRunning()).toBe(true);
  });

  it("starts monitoring as soon as the app leaves the foreground", async () => {
    await app.updatePhone({ isForeground: false });
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toEqual(["Tractor, axle one, left: low pressure, 86 psi"]);
  });
});

it("stops the background task after a refused request", async () => {
  await otherApp.coupleUnits(TRACTOR_ID);
  await expect(app.coupleUnits(TRACTOR_ID)).rejects.toMatchObject({ code: "couplingConflict" });
  await flushPromises();
  expect(app.phone.backgroundTask.isRunning()).toBe(false);
});
