import { readConfig } from "./readConfig";

beforeEach(() => {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith("EXPO_PUBLIC_")) delete process.env[name];
  }
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "example-key";
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "example-fleet";
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "1:123:web:abc";
});

test("reads the Firebase settings", () => {
  expect(readConfig().firebase).toEqual({
    apiKey: "example-key",
    projectId: "example-fleet",
    appId: "1:123:web:abc",
  });
});

test("defaults the Bluetooth settings", () => {
  expect(readConfig().bluetooth).toEqual({
    sensorCompanyId: 0xffff,
    sensorServiceUuid: "0000fff0-0000-1000-8000-00805f9b34fb",
    dongleServiceUuid: "0000ffe0-0000-1000-8000-00805f9b34fb",
    dongleCharacteristicUuid: "0000ffe1-0000-1000-8000-00805f9b34fb",
  });
});

test("reads the Bluetooth settings and expands each form of UUID", () => {
  process.env.EXPO_PUBLIC_SENSOR_COMPANY_ID = "0x0100";
  process.env.EXPO_PUBLIC_SENSOR_SERVICE_UUID = "FBB0";
  process.env.EXPO_PUBLIC_DONGLE_SERVICE_UUID = "1234ABCD";
  process.env.EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID = "6E400002-B5A3-F393-E0A9-E50E24DCCA9E";

  expect(readConfig().bluetooth).toEqual({
    sensorCompanyId: 256,
    sensorServiceUuid: "0000fbb0-0000-1000-8000-00805f9b34fb",
    dongleServiceUuid: "1234abcd-0000-1000-8000-00805f9b34fb",
    dongleCharacteristicUuid: "6e400002-b5a3-f393-e0a9-e50e24dcca9e",
  });
});

test("uses the default for an empty optional variable", () => {
  process.env.EXPO_PUBLIC_SENSOR_COMPANY_ID = "";

  expect(readConfig().bluetooth.sensorCompanyId).toBe(0xffff);
});

test("names every required variable that is unset or empty", () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "";

  expect(readConfig).toThrow(
    "EXPO_PUBLIC_FIREBASE_API_KEY is missing\nEXPO_PUBLIC_FIREBASE_APP_ID is missing",
  );
});

test.each([
  ["EXPO_PUBLIC_FIREBASE_API_KEY", "<your key>"],
  ["EXPO_PUBLIC_FIREBASE_PROJECT_ID", "Example Fleet"],
  ["EXPO_PUBLIC_FIREBASE_APP_ID", "example-fleet"],
  ["EXPO_PUBLIC_SENSOR_COMPANY_ID", "0100"],
  ["EXPO_PUBLIC_SENSOR_COMPANY_ID", "0x10000"],
  ["EXPO_PUBLIC_SENSOR_SERVICE_UUID", "FFF"],
  ["EXPO_PUBLIC_DONGLE_SERVICE_UUID", "0xFFE0"],
  ["EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID", "GGGG"],
])("names %s and its malformed value %p", (name, value) => {
  process.env[name] = value;

  expect(readConfig).toThrow(new RegExp(`${name} must be .+, but is "${value}"`));
});
