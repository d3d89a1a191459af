import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { fakeRadio } from "@/tests/support/native/blePlx";
import { fakeLocation } from "@/tests/support/native/location";
import { flushNativeCalls, moveClock } from "@/tests/support/native/nativeCalls";
import { describePlatform } from "@/tests/support/native/platform";
import { startCoreServices } from "@/tests/support/native/startCoreServices";

const SERVICE_UUID = "0000fff0-0000-1000-8000-00805f9b34fb";
const PACKET = { id: "sensor-1", manufacturerData: "AQ==", serviceUUIDs: [SERVICE_UUID] };
const FILTERED_SCAN = { serviceUuids: expect.arrayContaining([SERVICE_UUID]) };
const SWITCH_INTERVALS_MS = [100, 1_000, 3_000, 5_900, 7_000];

const listener = jest.fn();

/** Opens and leaves the app 40 times, and returns the running scans after each departure. */
async function switchRepeatedly(intervalMs: number) {
  const backgroundScans = [];
  for (let count = 0; count < 40; count += 1) {
    fakeAppState.setState("active");
    await flushNativeCalls();
    moveClock(intervalMs);
    fakeAppState.setState("background");
    await flushNativeCalls();
    backgroundScans.push([...fakeRadio.runningScans]);
    moveClock(intervalMs);
  }
  return backgroundScans;
}

/** Emits a location event every 15 s. No JavaScript timer fires. */
async function runLocationEvents(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 15_000) {
    moveClock(15_000);
    await fakeLocation.emitStationaryFix();
  }
}

beforeEach(async () => {
  const { scan } = await startCoreServices();
  scan.watchAdvertisements(listener);
});

test("receives a sensor in the background", () => {
  fakeAppState.setState("background");

  fakeRadio.emitBroadcast(PACKET);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(SWITCH_INTERVALS_MS)(
  "a background scan always has service UUIDs, with a switch every %i ms",
  async (intervalMs) => {
    expect(await switchRepeatedly(intervalMs)).toMatchObject(Array(40).fill([FILTERED_SCAN]));
  },
);

test("later packets from one sensor still arrive in the background", async () => {
  fakeAppState.setState("background");
  fakeRadio.emitBroadcast(PACKET);

  await runLocationEvents(30_000);
  fakeRadio.emitBroadcast({ ...PACKET, manufacturerData: "Ag==" });

  expect(listener).toHaveBeenCalledTimes(2);
});

test("resumes the background scan after Bluetooth is turned off and on", async () => {
  fakeAppState.setState("background");
  fakeRadio.setState("PoweredOff");
  await flushNativeCalls();

  fakeRadio.setState("PoweredOn");

  expect(fakeRadio.runningScans).toMatchObject([FILTERED_SCAN]);
});

describePlatform("android", () => {
  test.each(SWITCH_INTERVALS_MS)(
    "stays within the scan throttle, with a switch every %i ms",
    async (intervalMs) => {
      await switchRepeatedly(intervalMs);

      expect(fakeRadio.throttledStartCount).toBe(0);
    },
  );

  test("restarts the scan every 4 minutes on location events alone", async () => {
    fakeAppState.setState("background");
    const startTime = Date.now();
    fakeRadio.scanStartTimes = [];

    await runLocationEvents(600_000);

    expect(fakeRadio.scanStartTimes.map((time) => time - startTime)).toEqual([240_000, 480_000]);
  });
});
