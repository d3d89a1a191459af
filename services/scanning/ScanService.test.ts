import { startCoupledApp } from "@/tests/support/TestApp";

const SENSOR_SERVICE_UUID = "0000fff0-0000-1000-8000-00805f9b34fb";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

describe("scan modes", () => {
  it("scans without a filter in the foreground", () => {
    expect(app.phone.scanner.activeScan.serviceUuids).toBeNull();
  });

  it("filters by service UUID in the background", async () => {
    await app.updatePhone({ isForeground: false });
    expect(app.phone.scanner.activeScan.serviceUuids).toContain(SENSOR_SERVICE_UUID);
  });

  it("shares one scan among its subscribers", () => {
    const unsubscribe = app.services.scan.watchAdvertisements(jest.fn());
    unsubscribe();
    expect(app.phone.scanner.startCount).toBe(1);
    expect(app.phone.scanner.activeScan).not.toBeNull();
  });

  it("stops when the driver uncouples", () => {
    app.driver.coupling.uncoupleUnits();
    expect(app.phone.scanner.activeScan).toBeNull();
  });

  it("restarts every 4 minutes on Android", async () => {
    await app.updatePhone({ isForeground: false });
    app.phone.scanner.startCount = 0;
    await app.clock.advanceTime(12 * 60_000);
    expect(app.phone.scanner.startCount).toBe(3);
  });

  it("restarts every 20 s in the background on iOS", async () => {
    app = await startCoupledApp({ platform: "ios" });
    await app.updatePhone({ isForeground: false });
    app.phone.scanner.startCount = 0;
    await app.clock.advanceTime(60_000);
    expect(app.phone.scanner.startCount).toBe(3);
  });
});

describe("rapid switches between foreground and background", () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      await app.updatePhone({ isForeground: false });
      await app.updatePhone({ isForeground: true });
    }
  });

  it("stays under Android's limit of five starts in 30 s", async () => {
    await app.clock.advanceTime(30_000);
    expect(app.phone.scanner.startCount).toBeLessThanOrEqual(5);
  });

  it("still has a filtered scan in the background", async () => {
    await app.updatePhone({ isForeground: false });
    expect(app.phone.scanner.activeScan.serviceUuids).toContain(SENSOR_SERVICE_UUID);
  });

  it("keeps receiving packets while throttled", () => {
    app.emitPacket("A1-L");
    expect(app.getTire("A1-L").state).toBe("ok");
  });

  it("removes the filter once the throttle window has passed", async () => {
    await app.clock.advanceTime(31_000);
    expect(app.phone.scanner.activeScan.serviceUuids).toBeNull();
  });
});

describe("recovery", () => {
  it("restarts after one error without an announcement", async () => {
    await app.updatePhone({ isScanFailing: true });
    await app.updatePhone({ isScanFailing: false });
    await app.clock.advanceTime(2000);
    expect(app.phone.scanner.activeScan).not.toBeNull();
    expect(app.listOutputs("tone")).toEqual([]);
  });

  it("restarts on a location event in the background", async () => {
    await app.updatePhone({ isForeground: false });
    await app.updatePhone({ isScanFailing: true });
    await app.updatePhone({ isScanFailing: false });
    await app.clock.advanceTime(15_000);
    expect(app.phone.scanner.activeScan).not.toBeNull();
  });

  it("restarts as soon as Bluetooth is on again", async () => {
    await app.updatePhone({ isBluetoothOn: false });
    await app.updatePhone({ isBluetoothOn: true });
    expect(app.phone.scanner.activeScan).not.toBeNull();
  });

  it("sets isFailing after three consecutive errors", async () => {
    await app.updatePhone({ isScanFailing: true });
    await app.clock.advanceTime(6000);
    expect(app.services.scan.store.getState().isFailing).toBe(true);
  });

  it("resets isFailing once a scan keeps running", async () => {
    await app.updatePhone({ isScanFailing: true });
    await app.clock.advanceTime(6000);
    await app.updatePhone({ isScanFailing: false });
    await app.clock.advanceTime(18_000);
    expect(app.services.scan.store.getState().isFailing).toBe(false);
  });
});
