import { startCoupledApp } from "@/tests/support/TestApp";

const UNSETTLED_PROMISE = new Promise(() => undefined);

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

function getStatus() {
  return app.driver.dongle.store.getState().status;
}

it("connects on pairing", () => {
  expect(getStatus()).toBe("connected");
});

it("connects to the paired dongle after a restart", async () => {
  await app.restartApp();
  expect(getStatus()).toBe("connected");
});

it("plays the test tone on the phone and sends 9", () => {
  app.driver.dongle.playTestTone();
  expect(app.outputs).toMatchObject([{ type: "tone" }, { type: "dongle", code: 9 }]);
});

it("sends nothing to a forgotten dongle", async () => {
  app.driver.dongle.forgetDongle();
  await app.raiseAlarm();
  expect(app.listDongleCodes()).toEqual([]);
});

it("keeps a dongle forgotten after a restart", async () => {
  app.driver.dongle.forgetDongle();
  await app.restartApp();
  expect(getStatus()).toBe("unpaired");
});

it("reports a dongle that is out of range", async () => {
  await app.updatePhone({ isDongleInRange: false });
  expect(getStatus()).toBe("reconnecting");
});

it("retries the connection with backoff", async () => {
  const connectDevice = jest.spyOn(app.phone.dongle, "connectDevice");
  await app.updatePhone({ isDongleInRange: false });
  await app.clock.advanceTime(2000 + 4000 + 8000 + 16_000);
  expect(connectDevice).toHaveBeenCalledTimes(4);
});

it("reconnects as soon as Bluetooth is on again", async () => {
  await app.updatePhone({ isBluetoothOn: false });
  await app.updatePhone({ isBluetoothOn: true });
  expect(getStatus()).toBe("connected");
});

it("retries a connection attempt that never settles", async () => {
  jest.spyOn(app.phone.dongle, "connectDevice").mockReturnValueOnce(UNSETTLED_PROMISE);
  await app.restartApp();
  await app.clock.advanceTime(22_000);
  expect(getStatus()).toBe("connected");
});

describe("a write that never settles", () => {
  beforeEach(async () => {
    jest.spyOn(app.phone.dongle, "writeCode").mockReturnValueOnce(UNSETTLED_PROMISE);
    await app.raiseAlarm();
  });

  it("does not delay the phone's alert", () => {
    expect(app.listSpokenLines()).toHaveLength(1);
  });

  it("is repeated on a new connection", async () => {
    await app.clock.advanceTime(2000);
    expect(app.listDongleCodes()).toEqual([1]);
  });
});
