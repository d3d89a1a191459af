import {
  BleError,
  BleErrorCode,
  type Characteristic,
  type Device,
  type Subscription,
} from "react-native-ble-plx";
import { expandUuid, type BluetoothConfig } from "@/domain/advertisement";
import type { DongleCode, DongleTransport } from "@/services/ports/bluetooth";
import type { Logger } from "@/services/ports/system";
import type { BleManagerProvider } from "./bleManager";

/** Both fields are unset while the attempt is in progress. */
interface Connection {
  characteristic?: Characteristic;
  disconnectSubscription?: Subscription;
}

async function findCharacteristic(
  device: Device,
  { dongleServiceUuid, dongleCharacteristicUuid }: BluetoothConfig,
): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const characteristics = await device.characteristicsForService(dongleServiceUuid);
  const match = characteristics.find(({ uuid }) => expandUuid(uuid) === dongleCharacteristicUuid);
  if (match?.isWritableWithResponse || match?.isWritableWithoutResponse) return match;
  throw new Error(`Device ${device.id} has no writable characteristic ${dongleCharacteristicUuid}`);
}

export function createDongleTransport(
  getManager: BleManagerProvider,
  config: BluetoothConfig,
  logger: Logger,
): DongleTransport {
  const connections = new Map<string, Connection>();

  function removeConnection(deviceId: string): void {
    connections.get(deviceId)?.disconnectSubscription?.remove();
    connections.delete(deviceId);
  }

  function cancelConnection(deviceId: string): void {
    removeConnection(deviceId);
    getManager()
      .cancelDeviceConnection(deviceId)
      .catch((error: unknown) => {
        const isAlreadyClosed =
          error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotConnected;
        if (!isAlreadyClosed) logger.logError(`Disconnecting device ${deviceId} failed`, error);
      });
  }

  function disconnectDevice(deviceId: string): void {
    if (connections.has(deviceId)) cancelConnection(deviceId);
  }

  async function connectDevice(deviceId: string, onDisconnect: () => void): Promise<void> {
    disconnectDevice(deviceId);
    const connection: Connection = {};
    connections.set(deviceId, connection);
    try {
      const device = await getManager().connectToDevice(deviceId);
      connection.characteristic = await findCharacteristic(device, config);
      // On Android the library connects asynchronously, so an early cancellation can miss.
      if (connections.get(deviceId) !== connection) {
        throw new Error(`The connection to device ${deviceId} was canceled`);
      }
      connection.disconnectSubscription = device.onDisconnected(() => {
        removeConnection(deviceId);
        onDisconnect();
      });
    } catch (error) {
      const hasNewerAttempt = connections.has(deviceId) && connections.get(deviceId) !== connection;
      if (!hasNewerAttempt) cancelConnection(deviceId);
      throw error;
    }
  }

  async function writeCode(deviceId: string, code: DongleCode): Promise<void> {
    const characteristic = connections.get(deviceId)?.characteristic;
    if (!characteristic) throw new Error(`Device ${deviceId} is not connected`);
    const value = btoa(String.fromCharCode(code));
    if (characteristic.isWritableWithResponse) {
      await characteristic.writeWithResponse(value);
    } else {
      await characteristic.writeWithoutResponse(value);
    }
  }

  return { connectDevice, writeCode, disconnectDevice };
}
