import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createSerialQueue } from "@/adapters/serialQueue";
import type { NotificationOptions, Notifier } from "@/services/ports/notifier";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { Logger } from "@/services/ports/system";
import { ACKNOWLEDGE_ACTION, listenForAcknowledgeAction } from "./acknowledgeAction";
import { ALARM_CATEGORY_ID, KIND_SETTINGS } from "./notificationKinds";

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createTrigger(channelId: string, delayMs: number): Notifications.NotificationTriggerInput {
  if (delayMs <= 0) return { channelId };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / 1000),
    channelId,
  };
}

export function createNotifier(logger: Logger): Notifier {
  const enqueue = createSerialQueue();
  const listeners = new Set<(id: string) => void>();
  /** Presses that arrived before the first listener. */
  const undeliveredIds: string[] = [];

  // Each native call is queued separately, so a failed one never prevents an alarm from posting.
  function enqueueCall(description: string, call: () => Promise<unknown>): void {
    enqueue(call).catch((error: unknown) => logger.logError(`${description} failed`, error));
  }

  function configureNotifications(): void {
    // Without a handler, a notification that arrives in the foreground is discarded.
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
      handleError: (id, error) => logger.logError(`Presenting notification ${id} failed`, error),
    });
    enqueueCall(`Creating category ${ALARM_CATEGORY_ID}`, () =>
      Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, [ACKNOWLEDGE_ACTION]),
    );
    if (Platform.OS !== "android") return;
    for (const { channelId, channel } of Object.values(KIND_SETTINGS)) {
      enqueueCall(`Creating channel ${channelId}`, () =>
        Notifications.setNotificationChannelAsync(channelId, channel),
      );
    }
  }

  function dismissPosted(id: string): void {
    enqueueCall(`Dismissing notification ${id}`, () => Notifications.dismissNotificationAsync(id));
  }

  function cancelScheduled(id: string): void {
    enqueueCall(`Canceling notification ${id}`, () =>
      Notifications.cancelScheduledNotificationAsync(id),
    );
  }

  function notify(title: string, body: string, options: NotificationOptions = {}): void {
    const { id, kind = "notice", delayMs = 0 } = options;
    const { channelId, content } = KIND_SETTINGS[kind];
    // The system replaces posted with posted and scheduled with scheduled, but not across the two.
    if (id !== undefined) {
      if (delayMs > 0) dismissPosted(id);
      else cancelScheduled(id);
    }
    enqueueCall(`Scheduling notification "${title}"`, () =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, title, body },
        trigger: createTrigger(channelId, delayMs),
      }),
    );
  }

  function cancelNotification(id: string): void {
    cancelScheduled(id);
    dismissPosted(id);
  }

  function handleAcknowledgement(id: string): void {
    // Android keeps a notification after its action is pressed.
    dismissPosted(id);
    if (listeners.size === 0) undeliveredIds.push(id);
    for (const listener of listeners) listener(id);
  }

  function watchAcknowledgements(listener: (id: string) => void): Unsubscribe {
    listeners.add(listener);
    for (const id of undeliveredIds.splice(0)) listener(id);
    return () => listeners.delete(listener);
  }

  configureNotifications();
  listenForAcknowledgeAction(handleAcknowledgement, logger);
  return { notify, cancelNotification, watchAcknowledgements };
}
