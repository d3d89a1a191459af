import { convertScanResult } from "./scanResult";

const EMPTY_RESULT = {
  id: "sensor-1",
  name: null,
  localName: null,
  rssi: -60,
  manufacturerData: null,
  serviceUUIDs: null,
  serviceData: null,
};

test("converts a result without data", () => {
  expect(convertScanResult(EMPTY_RESULT)).toEqual({
    deviceId: "sensor-1",
    localName: null,
    rssi: -60,
    manufacturerData: null,
    serviceUuids: [],
    serviceData: {},
  });
});

test("decodes manufacturer data, including bytes above 127", () => {
  const advertisement = convertScanResult({ ...EMPTY_RESULT, manufacturerData: "//8AgH8=" });

  expect(advertisement.manufacturerData).toEqual(Uint8Array.of(0xff, 0xff, 0x00, 0x80, 0x7f));
});

test("expands service UUIDs", () => {
  const advertisement = convertScanResult({ ...EMPTY_RESULT, serviceUUIDs: ["FFF0"] });

  expect(advertisement.serviceUuids).toEqual(["0000fff0-0000-1000-8000-00805f9b34fb"]);
});

test("keys decoded service data by the expanded UUID", () => {
  const advertisement = convertScanResult({ ...EMPTY_RESULT, serviceData: { EE00: "AQI=" } });

  expect(advertisement.serviceData).toEqual({
    "0000ee00-0000-1000-8000-00805f9b34fb": Uint8Array.of(1, 2),
  });
});

test("uses the cached device name if the packet has none", () => {
  expect(convertScanResult({ ...EMPTY_RESULT, name: "Dongle" }).localName).toBe("Dongle");
});

test.each([127, null])("treats the unavailable RSSI %p as the weakest signal", (rssi) => {
  expect(convertScanResult({ ...EMPTY_RESULT, rssi }).rssi).toBe(-127);
});
