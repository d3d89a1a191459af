import "@/tests/support/native/installNativeFakes";
import { BleErrorCode, ScanMode } from "react-native-ble-plx";
import { clock } from "@/adapters/device/clock";
import { fakeAppState } from "@/tests/support/native/appState";
import { fakeRadio } from "@/tests/support/native/blePlx";
import { flushNativeCalls, moveClock } from "@/tests/support/native/nativeCalls";
import { describePlatform } from "@/tests/support/native/platform";
import { createBleManagerProvider } from "./bleManager";
import { createScanner } from "./scanner";

const SERVICE_UUID = "0000fff0-0000-1000-8000-00805f9b34fb";
const FIRST_PACKET = { id: "sensor-1", manufacturerData: "AQ==", serviceUUIDs: [SERVICE_UUID] };
const SECOND_PACKET = { ...FIRST_PACKET, manufacturerData: "Ag==" };

const observer = { onValue: jest.fn(), onError: jest.fn() };
let scanner: ReturnType<typeof createScanner>;

function getReceivedPayloads() {
  return observer.onValue.mock.calls.map(([advertisement]) => [...advertisement.manufacturerData]);
}

beforeEach(() => {
  scanner = createScanner(createBleManagerProvider(), clock, { logError: jest.fn() });
});

describe("startScan", () => {
  test("delivers later packets from one sensor", () => {
    scanner.startScan(null, observer);

    fakeRadio.emitBroadcast(FIRST_PACKET);
    fakeRadio.emitBroadcast(SECOND_PACKET);

    expect(getReceivedPayloads()).toEqual([[1], [2]]);
  });

  test("delivers an unchanged payload once every 5 s", () => {
    scanner.startScan(null, observer);

    for (let second = 0; second <= 5; second += 1) {
      fakeRadio.emitBroadcast(FIRST_PACKET);
      moveClock(1_000);
    }

    expect(getReceivedPayloads()).toEqual([[1], [1]]);
  });

  test("drops a copy that arrives after a restart", () => {
    scanner.startScan(null, observer);
    fakeRadio.emitBroadcast(FIRST_PACKET);

    scanner.startScan(null, observer);
    fakeRadio.emitBroadcast(FIRST_PACKET);

    expect(getReceivedPayloads()).toEqual([[1]]);
  });

  test("receives a sensor again after each restart of a background scan", () => {
    fakeAppState.setState("background");

    scanner.startScan([SERVICE_UUID], observer);
    fakeRadio.emitBroadcast(FIRST_PACKET);
    scanner.startScan([SERVICE_UUID], observer);
    fakeRadio.emitBroadcast(SECOND_PACKET);

    expect(getReceivedPayloads()).toEqual([[1], [2]]);
  });

  test("leaks no native scan when called twice", () => {
    scanner.startScan(null, observer);
    scanner.startScan([SERVICE_UUID], observer);

    expect(fakeRadio.runningScans).toMatchObject([{ serviceUuids: [SERVICE_UUID] }]);
  });

  test("leaks no listener when called twice", () => {
    scanner.startScan(null, observer);
    scanner.startScan(null, { onValue: jest.fn(), onError: jest.fn() });

    fakeRadio.emitBroadcast(FIRST_PACKET);

    expect(getReceivedPayloads()).toEqual([]);
  });

  test("reports one error when Bluetooth is turned off", () => {
    scanner.startScan(null, observer);

    fakeRadio.setState("PoweredOff");

    expect(observer.onError.mock.calls).toMatchObject([
      [{ errorCode: BleErrorCode.BluetoothPoweredOff }],
    ]);
  });

  describePlatform("android", () => {
    test("scans in low-latency mode", () => {
      scanner.startScan(null, observer);

      expect(fakeRadio.runningScans[0]?.options?.scanMode).toBe(ScanMode.LowLatency);
    });

    test("reports the refusal of a sixth start within 30 s", async () => {
      for (let count = 0; count < 6; count += 1) scanner.startScan(null, observer);
      await flushNativeCalls();

      expect(observer.onError.mock.calls).toMatchObject([
        [{ errorCode: BleErrorCode.ScanStartFailed }],
      ]);
    });
  });
});

describe("stopScan", () => {
  test("stops the native scan", () => {
    scanner.startScan(null, observer);

    scanner.stopScan();

    expect(fakeRadio.runningScans).toEqual([]);
  });

  test("creates no manager if no scan is running", () => {
    scanner.stopScan();

    expect(fakeRadio.clientCount).toBe(0);
  });
});

describe("watchPower", () => {
  const listener = jest.fn();

  test("reports the current state and each change", async () => {
    scanner.watchPower(listener);
    await flushNativeCalls();

    fakeRadio.setState("PoweredOff");

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test.each(["Unknown", "Resetting"])("does not report the %s state as off", async (state) => {
    fakeRadio.setState(state);
    scanner.watchPower(listener);
    await flushNativeCalls();

    fakeRadio.setState("PoweredOn");

    expect(listener.mock.calls).toEqual([[true]]);
  });

  test("reports nothing after unsubscribing", async () => {
    const unsubscribe = scanner.watchPower(listener);

    unsubscribe();
    fakeRadio.setState("PoweredOff");
    await flushNativeCalls();

    expect(listener).not.toHaveBeenCalled();
  });
});
