import type { StoreApi } from "zustand/vanilla";
import type { PhonePlatform } from "@/services/ports/adapters";
import type { Tone } from "@/services/ports/audio";
import type { DongleCode } from "@/services/ports/bluetooth";
import type { NotificationOptions } from "@/services/ports/notifier";
import type {
  PermissionName,
  PermissionStatus,
  SettingsTarget,
} from "@/services/ports/permissions";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { Clock } from "@/services/ports/system";
import type { Emitter } from "@/services/runtime/Emitter";
import type { FakeProcess } from "./FakeProcess";

export type FakePermissionName = PermissionName | "camera";

/** The conditions that a test or the simulator panel controls. */
export interface PhoneState {
  isForeground: boolean;
  isOnline: boolean;
  isBluetoothOn: boolean;
  isLocationEnabled: boolean;
  isBatteryOptimized: boolean;
  isScanFailing: boolean;
  /** Android refuses the background task when it relaunches the app without a screen. */
  isTaskStartRefused: boolean;
  isDongleInRange: boolean;
  permissions: Record<FakePermissionName, PermissionStatus>;
  /** The user's answer to a permission prompt. */
  promptAnswer: PermissionStatus;
  storageFault: "none" | "full" | "unreadable";
  /** How far the phone's wall clock is set ahead of the real time. */
  clockOffsetMs: number;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  isForeground: true,
  isOnline: true,
  isBluetoothOn: true,
  isLocationEnabled: true,
  isBatteryOptimized: false,
  isScanFailing: false,
  isTaskStartRefused: false,
  isDongleInRange: true,
  permissions: {
    bluetooth: "granted",
    preciseLocation: "granted",
    notifications: "granted",
    backgroundLocation: "granted",
    camera: "granted",
  },
  promptAnswer: "granted",
  storageFault: "none",
  clockOffsetMs: 0,
};

export interface PostedNotification extends Pick<NotificationOptions, "id" | "kind"> {
  title: string;
  body: string;
}

/** Something that the phone did for the app. */
export type PhoneOutput =
  | { type: "tone"; tone: Tone; volume: number }
  | { type: "speech"; text: string; volume: number }
  | { type: "audioStop" }
  | { type: "dongle"; code: DongleCode }
  | ({ type: "notification" } & PostedNotification)
  | { type: "settings"; target: SettingsTarget }
  | { type: "share"; fileName: string; text: string }
  | { type: "log"; message: string; error: unknown };

/** What the fakes of one phone share. */
export interface PhoneEnvironment {
  platform: PhonePlatform;
  /** The operating system's clock, whose timers run in the background and after a kill. */
  systemClock: Clock;
  store: StoreApi<PhoneState>;
  outputs: Emitter<PhoneOutput>;
  process: FakeProcess;
}

/** Calls `listener` when the `field` of the phone's state changes, while the process is alive. */
export function watchPhoneField<Field extends keyof PhoneState>(
  { store, process }: PhoneEnvironment,
  field: Field,
  listener: (value: PhoneState[Field]) => void,
): Unsubscribe {
  const boundListener = process.bindCallback(listener);
  return store.subscribe((state, previous) => {
    if (state[field] !== previous[field]) boundListener(state[field]);
  });
}
