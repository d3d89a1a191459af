import { startCoupledApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

it("posts nothing in the foreground", async () => {
  await app.raiseAlarm();
  expect(app.listOutputs("notification")).toEqual([]);
});

describe("in the background", () => {
  beforeEach(async () => {
    await app.updatePhone({ isForeground: false });
    app.emitPacket("A1-L", { leakFlag: true });
  });

  it("names the tire", () => {
    expect(app.listVisibleNotifications()).toMatchObject([
      {
        kind: "alarm",
        title: "Leak detected on T-101",
        body: "Tractor, axle one, left: leak detected, 102 psi",
      },
    ]);
  });

  it("replaces the notification on a repeat", async () => {
    await app.clock.advanceTime(75_000);
    expect(app.listOutputs("notification")).toHaveLength(2);
    expect(app.listVisibleNotifications()).toHaveLength(1);
  });

  it("acknowledges only the alarm whose action was pressed", async () => {
    await app.raiseAlarm("A1-R");
    app.phone.notifier.pressAcknowledge(app.listVisibleNotifications()[0].id);
    expect(app.listOpenAlarms()).toMatchObject([
      { position: "A1-L", ackAt: "2027-03-01T14:00:05.000Z" },
      { position: "A1-R", ackAt: null },
    ]);
  });

  it.each([
    ["acknowledgement", () => app.acknowledgeAlarms()],
    ["clearing", () => app.emitPackets(3, "A1-L")],
    ["uncoupling", () => app.driver.coupling.uncoupleUnits()],
    ["sign-out", () => app.signOut()],
  ])("removes the notification on %s", async (_description, runAction) => {
    await runAction();
    expect(app.listVisibleNotifications()).toEqual([]);
  });
});

it("titles the repeat of a recovering tire Back in range", async () => {
  await app.updatePhone({ isForeground: false });
  await app.raiseAlarm();
  app.emitPacket("A1-L", { kpa: 700 });
  await app.clock.advanceTime(70_000);
  expect(app.listVisibleNotifications()).toMatchObject([{ title: "Back in range on T-101" }]);
});
