import "@/tests/support/native/installNativeFakes";
import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { fakeRadio } from "@/tests/support/native/blePlx";
import { flushNativeCalls } from "@/tests/support/native/nativeCalls";
import { createBleManagerProvider } from "./bleManager";
import { createDongleTransport } from "./dongleTransport";

const logger = { logError: jest.fn() };
const onDisconnect = jest.fn();
let transport: ReturnType<typeof createDongleTransport>;

beforeEach(() => {
  transport = createDongleTransport(createBleManagerProvider(), DEFAULT_BLUETOOTH_CONFIG, logger);
});

test("writes the code as one byte", async () => {
  await transport.connectDevice("dongle", onDisconnect);

  await transport.writeCode("dongle", 9);

  expect(fakeRadio.writes).toEqual([{ bytes: [9], withResponse: true }]);
});

test("writes without response if the characteristic supports only that", async () => {
  fakeRadio.dongleCharacteristic.isWritableWithResponse = false;
  fakeRadio.dongleCharacteristic.isWritableWithoutResponse = true;
  await transport.connectDevice("dongle", onDisconnect);

  await transport.writeCode("dongle", 1);

  expect(fakeRadio.writes).toEqual([{ bytes: [1], withResponse: false }]);
});

test("disconnects from a device that has no writable characteristic", async () => {
  fakeRadio.dongleCharacteristic.isWritableWithResponse = false;

  await expect(transport.connectDevice("dongle", onDisconnect)).rejects.toThrow(
    "Device dongle has no writable characteristic 0000ffe1-0000-1000-8000-00805f9b34fb",
  );
  expect(fakeRadio.connections.size).toBe(0);
});

test("reports each link loss once", async () => {
  await transport.connectDevice("dongle", onDisconnect);
  fakeRadio.dropConnection("dongle");
  await transport.connectDevice("dongle", onDisconnect);
  fakeRadio.dropConnection("dongle");

  expect(onDisconnect).toHaveBeenCalledTimes(2);
});

test("rejects a write after a link loss", async () => {
  await transport.connectDevice("dongle", onDisconnect);

  fakeRadio.dropConnection("dongle");

  await expect(transport.writeCode("dongle", 1)).rejects.toThrow("Device dongle is not connected");
});

test("writes again after reconnecting", async () => {
  await transport.connectDevice("dongle", onDisconnect);
  fakeRadio.dropConnection("dongle");

  await transport.connectDevice("dongle", onDisconnect);
  await transport.writeCode("dongle", 1);

  expect(fakeRadio.writes).toMatchObject([{ bytes: [1] }]);
});

test("disconnects without calling onDisconnect", async () => {
  await transport.connectDevice("dongle", onDisconnect);

  transport.disconnectDevice("dongle");
  await flushNativeCalls();

  expect(fakeRadio.connections.size).toBe(0);
  expect(onDisconnect).not.toHaveBeenCalled();
});

test("cancels an attempt on a dongle that is out of range without logging an error", async () => {
  fakeRadio.isDongleInRange = false;
  const attempt = transport.connectDevice("dongle", onDisconnect);
  await flushNativeCalls();

  transport.disconnectDevice("dongle");

  await expect(attempt).rejects.toThrow("Operation was cancelled");
  await flushNativeCalls();
  expect(logger.logError).not.toHaveBeenCalled();
});

test("leaves no connection if an attempt is canceled in the task that started it", async () => {
  const attempt = transport.connectDevice("dongle", onDisconnect);
  transport.disconnectDevice("dongle");

  await expect(attempt).rejects.toThrow();
  expect(fakeRadio.connections.size).toBe(0);
});

test("keeps a newer connection when the attempt that it replaced fails", async () => {
  const attempts = [1, 2].map(() => transport.connectDevice("dongle", onDisconnect));

  const results = await Promise.allSettled(attempts);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(fakeRadio.connections.size).toBe(1);
});
