import "@/tests/support/native/installNativeFakes";
import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { fakeAudio } from "@/tests/support/native/audio";
import { fakeRadio } from "@/tests/support/native/blePlx";
import { flushNativeCalls } from "@/tests/support/native/nativeCalls";
import { fakePermissions } from "@/tests/support/native/permissions";
import { createDeviceAdapters } from "./createDeviceAdapters";

let adapters: ReturnType<typeof createDeviceAdapters>;

beforeEach(async () => {
  adapters = createDeviceAdapters(DEFAULT_BLUETOOTH_CONFIG);
  await flushNativeCalls();
});

test("neither prompts nor creates the Bluetooth manager at launch", () => {
  expect(fakePermissions.prompts).toEqual([]);
  expect(fakeRadio.clientCount).toBe(0);
});

test("does not duck other audio at launch", () => {
  expect(fakeAudio.isDucking()).toBe(false);
});

test("shares one Bluetooth manager between the scanner and the dongle", async () => {
  adapters.scanner.startScan(null, { onValue: jest.fn(), onError: jest.fn() });
  await adapters.dongleTransport.connectDevice("dongle", jest.fn());

  expect(fakeRadio.clientCount).toBe(1);
});

test("reads a stored value", async () => {
  await adapters.storage.multiSet([["key", "value"]]);

  expect(await adapters.storage.multiGet(["key"])).toEqual([["key", "value"]]);
});

test("creates IDs without an underscore", () => {
  expect(adapters.createId()).toMatch(/^[\da-f-]{36}$/);
});

test("logs an error with its message", () => {
  const consoleError = jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  const error = new Error("Disk full");

  adapters.logger.logError("Saving failed", error);

  expect(consoleError).toHaveBeenCalledWith("Saving failed", error);
});
