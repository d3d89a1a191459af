import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import type { BluetoothConfig } from "@/domain/advertisement";
import type { Adapters } from "@/services/ports/adapters";
import { createAudioSession } from "./audio/audioSession";
import { createSpeaker } from "./audio/speaker";
import { createTonePlayer } from "./audio/tonePlayer";
import { createBackgroundTask } from "./backgroundTask";
import { createBleManagerProvider } from "./bluetooth/bleManager";
import { createDongleTransport } from "./bluetooth/dongleTransport";
import { createScanner } from "./bluetooth/scanner";
import { clock } from "./clock";
import { fileGateway } from "./fileGateway";
import { lifecycle } from "./lifecycle";
import { logger } from "./logger";
import { createNetwork } from "./network";
import { createNotifier } from "./notifications/notifier";
import { cameraPermission } from "./permissions/cameraPermission";
import { createPermissionGateway } from "./permissions/permissionGateway";

/** Shows no prompt. It defines background tasks, so call it once, at the entry's module scope. */
export function createDeviceAdapters(bluetoothConfig: BluetoothConfig): Omit<Adapters, "backend"> {
  const getBleManager = createBleManagerProvider();
  const audioSession = createAudioSession(logger);
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    bluetoothConfig,
    clock,
    storage: AsyncStorage,
    lifecycle,
    network: createNetwork(),
    logger,
    scanner: createScanner(getBleManager, clock, logger),
    dongleTransport: createDongleTransport(getBleManager, bluetoothConfig, logger),
    tonePlayer: createTonePlayer(audioSession, logger),
    speaker: createSpeaker(audioSession, logger),
    notifier: createNotifier(logger),
    permissions: createPermissionGateway(),
    cameraPermission,
    backgroundTask: createBackgroundTask(logger),
    files: fileGateway,
    createId: randomUUID,
  };
}
