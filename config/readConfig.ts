import { z } from "zod";
import { DEFAULT_BLUETOOTH_CONFIG, expandUuid, type BluetoothConfig } from "@/domain/advertisement";

interface Config {
  firebase: { apiKey: string; projectId: string; appId: string };
  bluetooth: BluetoothConfig;
}

function createVariableSchema(pattern: RegExp, expectedFormat: string): z.ZodString {
  return z.string({ error: "is missing" }).regex(pattern, {
    error: ({ input }) => `must be ${expectedFormat}, but is ${JSON.stringify(input)}`,
  });
}

const uuidSchema = createVariableSchema(
  /^([\da-f]{4}|[\da-f]{8}|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/i,
  "a 16-bit, 32-bit or 128-bit UUID such as FFF0",
).transform(expandUuid);

// The prefix is required, because 0100 could be decimal or hexadecimal.
const companyIdSchema = createVariableSchema(
  /^0x[\da-f]{1,4}$/i,
  "a hexadecimal number from 0x0000 to 0xFFFF",
).transform(Number);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: createVariableSchema(
    /^[\w-]+$/,
    "a key of letters, digits, hyphens and underscores",
  ),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: createVariableSchema(
    /^[a-z][a-z\d-]{4,28}[a-z\d]$/,
    "a project ID of 6 to 30 lower-case letters, digits and hyphens",
  ),
  EXPO_PUBLIC_FIREBASE_APP_ID: createVariableSchema(
    /^\d+:\d+:[a-z]+:[\da-f]+$/,
    "an app ID such as 1:1234567890:web:0a1b2c3d",
  ),
  EXPO_PUBLIC_SENSOR_COMPANY_ID: companyIdSchema.default(DEFAULT_BLUETOOTH_CONFIG.sensorCompanyId),
  EXPO_PUBLIC_SENSOR_SERVICE_UUID: uuidSchema.default(DEFAULT_BLUETOOTH_CONFIG.sensorServiceUuid),
  EXPO_PUBLIC_DONGLE_SERVICE_UUID: uuidSchema.default(DEFAULT_BLUETOOTH_CONFIG.dongleServiceUuid),
  EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID: uuidSchema.default(
    DEFAULT_BLUETOOTH_CONFIG.dongleCharacteristicUuid,
  ),
});

function readEnvironment(): Record<string, unknown> {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables: Record<keyof typeof environmentSchema.shape, unknown> = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_SENSOR_COMPANY_ID: process.env.EXPO_PUBLIC_SENSOR_COMPANY_ID,
    EXPO_PUBLIC_SENSOR_SERVICE_UUID: process.env.EXPO_PUBLIC_SENSOR_SERVICE_UUID,
    EXPO_PUBLIC_DONGLE_SERVICE_UUID: process.env.EXPO_PUBLIC_DONGLE_SERVICE_UUID,
    EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID: process.env.EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID,
  };
  // A `NAME=` line in .env counts as unset.
  return Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ""));
}

/** Throws an error that names every missing or malformed variable. */
export function readConfig(): Config {
  const { data, error } = environmentSchema.safeParse(readEnvironment());
  if (error) {
    const lines = error.issues.map(({ path, message }) => `${path.join(".")} ${message}`);
    throw new Error(`Invalid configuration (see .env.example):\n${lines.join("\n")}`);
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    bluetooth: {
      sensorCompanyId: data.EXPO_PUBLIC_SENSOR_COMPANY_ID,
      sensorServiceUuid: data.EXPO_PUBLIC_SENSOR_SERVICE_UUID,
      dongleServiceUuid: data.EXPO_PUBLIC_DONGLE_SERVICE_UUID,
      dongleCharacteristicUuid: data.EXPO_PUBLIC_DONGLE_CHARACTERISTIC_UUID,
    },
  };
}
