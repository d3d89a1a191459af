import { DeviceEventEmitter, NativeModules } from "react-native";
import { fakeAppState } from "./appState";
import { createFake } from "./createFake";
import { isAndroid } from "./platform";

const EVENTS = {
  ScanEvent: "ScanEvent",
  StateChangeEvent: "StateChangeEvent",
  RestoreStateEvent: "RestoreStateEvent",
  DisconnectionEvent: "DisconnectionEvent",
};
const ERROR_CODES = { canceled: 2, poweredOff: 102, notConnected: 205, scanStartFailed: 600 };
const THROTTLE_WINDOW_MS = 30_000;
const MAXIMUM_STARTS_PER_WINDOW = 5;

interface Scan {
  serviceUuids: string[] | null;
  options: { allowDuplicates?: boolean; scanMode?: number } | null;
  reportedDeviceIds: Set<string>;
}

interface Broadcast {
  id: string;
  manufacturerData?: string;
  serviceUUIDs?: string[];
}

function serializeError(name: keyof typeof ERROR_CODES) {
  return JSON.stringify({ errorCode: ERROR_CODES[name] });
}

function isReceived(scan: Scan, broadcast: Broadcast) {
  const isBackground = fakeAppState.state === "background";
  const filter = scan.serviceUuids ?? [];
  const passesFilter =
    filter.length === 0
      ? !isBackground
      : filter.some((uuid) => broadcast.serviceUUIDs?.includes(uuid));
  const allowsDuplicates = isAndroid || (scan.options?.allowDuplicates === true && !isBackground);
  return passesFilter && (allowsDuplicates || !scan.reportedDeviceIds.has(broadcast.id));
}

function createRadioState() {
  return {
    state: "PoweredOn",
    clientCount: 0,
    runningScans: [] as Scan[],
    scanStartTimes: [] as number[],
    throttledStartCount: 0,
    isDongleInRange: true,
    dongleCharacteristic: {
      uuid: "0000ffe1-0000-1000-8000-00805f9b34fb",
      isWritableWithResponse: true,
      isWritableWithoutResponse: false,
    },
    connections: new Map<string, { isDiscovered: boolean }>(),
    pendingAttempts: new Map<string, (error: Error) => void>(),
    writes: [] as { bytes: number[]; withResponse: boolean }[],
  };
}

const radio = createFake(createRadioState, {
  emitBroadcast(broadcast: Broadcast) {
    const defaults = { name: null, localName: null, rssi: -60, serviceData: null };
    const device = { ...defaults, manufacturerData: null, serviceUUIDs: null, ...broadcast };
    for (const scan of this.runningScans.filter((scan) => isReceived(scan, broadcast))) {
      scan.reportedDeviceIds.add(broadcast.id);
      DeviceEventEmitter.emit(EVENTS.ScanEvent, [null, device]);
    }
  },
  setState(state: string) {
    this.state = state;
    DeviceEventEmitter.emit(EVENTS.StateChangeEvent, state);
    if (state === "PoweredOff" && this.runningScans.splice(0).length > 0) {
      DeviceEventEmitter.emit(EVENTS.ScanEvent, [serializeError("poweredOff"), null]);
    }
  },
  dropConnection(id: string) {
    this.connections.delete(id);
    DeviceEventEmitter.emit(EVENTS.DisconnectionEvent, [null, { id }]);
  },
});

export const fakeRadio = Object.assign(radio, {
  resetState() {
    Object.assign(radio, createRadioState());
    for (const event of Object.values(EVENTS)) DeviceEventEmitter.removeAllListeners(event);
    jest.requireActual("react-native-ble-plx").BleManager.sharedInstance = null;
  },
});

function getConnection(id: string) {
  const connection = radio.connections.get(id);
  if (!connection) throw new Error(serializeError("notConnected"));
  return connection;
}

function isThrottled() {
  const recentStarts = radio.scanStartTimes.filter(
    (time) => Date.now() - time < THROTTLE_WINDOW_MS,
  );
  return isAndroid && recentStarts.length >= MAXIMUM_STARTS_PER_WINDOW;
}

/** A failed start reaches the listener; the promise of `startDeviceScan` still resolves. */
function emitScanError(name: keyof typeof ERROR_CODES) {
  queueMicrotask(() => DeviceEventEmitter.emit(EVENTS.ScanEvent, [serializeError(name), null]));
}

NativeModules.BlePlx = {
  ...EVENTS,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient() {
    radio.clientCount += 1;
  },
  state: async () => radio.state,
  async startDeviceScan(serviceUuids: Scan["serviceUuids"], options: Scan["options"]) {
    if (radio.state === "PoweredOff") return emitScanError("poweredOff");
    if (isThrottled()) {
      radio.throttledStartCount += 1;
      return emitScanError("scanStartFailed");
    }
    // iOS replaces a running scan. Android loses its handle and leaves it running.
    if (!isAndroid) radio.runningScans.pop();
    radio.scanStartTimes.push(Date.now());
    radio.runningScans.push({ serviceUuids, options, reportedDeviceIds: new Set() });
  },
  async stopDeviceScan() {
    radio.runningScans.pop();
  },
  isDeviceConnected: async (id: string) => radio.connections.has(id),
  async connectToDevice(id: string) {
    if (!radio.isDongleInRange) {
      await new Promise((_resolve, reject) => radio.pendingAttempts.set(id, reject));
    }
    radio.connections.set(id, { isDiscovered: false });
    return { id };
  },
  async cancelDeviceConnection(id: string) {
    const rejectAttempt = radio.pendingAttempts.get(id);
    if (rejectAttempt) rejectAttempt(new Error(serializeError("canceled")));
    else getConnection(id);
    radio.pendingAttempts.delete(id);
    radio.dropConnection(id);
    return { id };
  },
  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    getConnection(id).isDiscovered = true;
    return { id };
  },
  servicesForDevice: async () => [],
  async characteristicsForDevice(id: string, serviceUuid: string) {
    if (!getConnection(id).isDiscovered || !serviceUuid.startsWith("0000ffe0")) return [];
    // The device ID doubles as the characteristic's handle.
    return [{ ...radio.dongleCharacteristic, id }];
  },
  async writeCharacteristic(id: string, base64: string, withResponse: boolean) {
    getConnection(id);
    radio.writes.push({ bytes: [...Buffer.from(base64, "base64")], withResponse });
    return {};
  },
};
