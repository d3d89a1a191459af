import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { startCoupledApp, startSignedInApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

async function reinstallApp() {
  app.phone.storage.items.clear();
  await app.restartApp();
}

describe("an admin's release", () => {
  beforeEach(() => app.releaseCoupling());

  it("rejects the coupling", () => {
    expect(app.getCoupling()).toMatchObject({ status: "rejected", rejectionReason: "released" });
  });

  it("does not stop alerts", async () => {
    await app.raiseAlarm();
    expect(app.listSpokenLines()).toHaveLength(1);
  });

  it("lets the driver couple again", async () => {
    await app.coupleUnits(TRACTOR_ID);
    expect(app.getCoupling()).toMatchObject({ status: "confirmed", rejectionReason: null });
  });
});

describe("a second phone", () => {
  let secondApp;

  beforeEach(async () => {
    secondApp = await startSignedInApp(TEST_LOGINS.driver, { server: app.server });
  });

  it("monitors the driver's open coupling", async () => {
    await secondApp.raiseAlarm();
    expect(secondApp.listOpenAlarms()).toMatchObject([
      { couplingId: app.getCoupling().coupling.id },
    ]);
  });

  it("passes its trailer change to the first phone", async () => {
    await secondApp.coupleUnits(TRACTOR_ID, "tr-5312");
    expect(app.getCoupling().coupling.trailerIds).toEqual(["tr-5312"]);
  });

  it("supersedes an older coupling that the first phone had queued", async () => {
    await app.updatePhone({ isOnline: false });
    await app.coupleUnits("t-102");
    await secondApp.clock.advanceTime(1000);
    await secondApp.coupleUnits("t-103");
    await app.updatePhone({ isOnline: true });
    expect(app.getCoupling()).toMatchObject({
      status: "confirmed",
      coupling: { tractorId: "t-103" },
    });
  });
});

describe("a reinstall", () => {
  beforeEach(async () => {
    await app.raiseAlarm("A1-L-O", TRAILER_ID);
    await reinstallApp();
  });

  it("recovers the coupling", () => {
    expect(app.getCoupling()).toMatchObject({
      status: "confirmed",
      coupling: { tractorId: "t-101" },
    });
  });

  it("ends an earlier alarm when the driver uncouples", async () => {
    app.driver.coupling.uncoupleUnits();
    await flushPromises();
    expect(app.listServerAlarms()).toMatchObject([{ endedAt: "2027-03-01T14:00:05.000Z" }]);
  });

  it.each([true, false])(
    "ends an earlier alarm on a trailer change with isOnline %s",
    async (isOnline) => {
      await app.updatePhone({ isOnline });
      await app.coupleUnits(TRACTOR_ID);
      await app.updatePhone({ isOnline: true });
      expect(app.listServerAlarms()).toMatchObject([{ endedAt: "2027-03-01T14:00:05.000Z" }]);
    },
  );
});

it("adopts a coupling that commits after the app was killed", async () => {
  app.connection.setFault("unresponsive");
  void app.coupleUnits("t-102");
  await app.restartApp();
  app.connection.setFault("none");
  await flushPromises();
  expect(app.getCoupling()).toMatchObject({
    status: "confirmed",
    coupling: { tractorId: "t-102" },
  });
});

it("does not restore a coupling whose uncouple is still queued", async () => {
  await app.updatePhone({ isOnline: false });
  app.driver.coupling.uncoupleUnits();
  await app.restartApp();
  app.phone.scanner.startCount = 0;
  await app.updatePhone({ isOnline: true });
  expect(app.phone.scanner.startCount).toBe(0);
});

it("queues a pending coupling again if its queue entry was lost", async () => {
  await app.updatePhone({ isOnline: false });
  await app.clock.advanceTime(1000);
  await app.coupleUnits("t-102");
  const { items } = app.phone.storage;
  items.delete([...items.keys()].find((key) => key.includes("/queue/coupling-")));
  await app.restartApp();
  await app.updatePhone({ isOnline: true });
  expect(app.server.findOpenCoupling("driver").tractorId).toBe("t-102");
});

it("says aloud that another phone has replaced the coupled units", async () => {
  const secondPhone = await startSignedInApp(TEST_LOGINS.driver, { server: app.server });
  await secondPhone.coupleUnits("t-102");
  await app.clock.advanceTime(1000);
  expect(app.listSpokenLines()).toEqual([
    "Your coupled units were changed on another phone. Check which tires are being watched.",
  ]);
});

it("keeps alerting for a unit that was deleted while its coupling was pending", async () => {
  await app.updatePhone({ isOnline: false });
  await app.coupleUnits(TRACTOR_ID, "tr-1102");
  app.server.editUnit("tr-1102", { deletedAt: "2027-03-01T14:00:00.000Z" }, {});
  await app.updatePhone({ isOnline: true });
  await app.raiseAlarm("A1-L-O", "tr-1102");
  expect(app.listOpenAlarms()).toMatchObject([{ vehicleId: "tr-1102", position: "A1-L-O" }]);
});
