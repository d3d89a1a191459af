import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
} from "expo-notifications";
import type { NotificationOptions } from "@/services/ports/notifier";

export const ALARM_CATEGORY_ID = "alarm";
/** Copied into both native projects by the `sounds` option in app.json. */
const ALARM_SOUND_FILE = "alarm.wav";

type NotificationKind = NonNullable<NotificationOptions["kind"]>;

interface KindSettings {
  /** Android fixes a channel's sound and importance at creation, so a change needs a new ID. */
  channelId: string;
  channel: NotificationChannelInput;
  content: NotificationContentInput;
}

export const KIND_SETTINGS: Record<NotificationKind, KindSettings> = {
  alarm: {
    channelId: "alarm-v1",
    channel: {
      name: "Tire alarms",
      description: "A tire is low, high, hot or leaking.",
      importance: AndroidImportance.MAX,
      sound: ALARM_SOUND_FILE,
      // The alarm stream is independent of the ringer and media volumes.
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    },
    content: {
      sound: ALARM_SOUND_FILE,
      categoryIdentifier: ALARM_CATEGORY_ID,
      interruptionLevel: "timeSensitive",
    },
  },
  notice: {
    channelId: "notice-v1",
    channel: {
      name: "Warnings",
      description: "Monitoring has stopped, or something else needs your attention.",
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    },
    content: { sound: true, interruptionLevel: "timeSensitive" },
  },
  silent: {
    channelId: "silent-v1",
    channel: {
      name: "Quiet updates",
      description: "Things to check at your next stop.",
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
    },
    content: { sound: false },
  },
};
