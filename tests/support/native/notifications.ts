import { randomUUID } from "node:crypto";
import type {
  NotificationAction,
  NotificationBehavior,
  NotificationChannelInput,
  NotificationContentInput,
} from "expo-notifications";
import { fakeAppState } from "./appState";
import { createFake } from "./createFake";
import { fakePermissions } from "./permissions";
import { isAndroid } from "./platform";
import { fakeTasks } from "./taskManager";

interface Request {
  identifier?: string;
  content: NotificationContentInput;
  trigger: { channelId: string; seconds?: number };
}

interface PostedNotification extends NotificationContentInput {
  date: number;
  /** The channel and the actions are resolved when the notification is posted. */
  channel?: NotificationChannelInput;
  actions: NotificationAction[];
}

type Handler = { handleNotification(): Promise<NotificationBehavior> };

export const fakeNotifications = createFake(
  () => ({
    posted: new Map<string, PostedNotification>(),
    scheduled: new Map<string, Request>(),
    channels: new Map<string, NotificationChannelInput>(),
    categories: new Map<string, NotificationAction[]>(),
    handler: null as Handler | null,
    responseListeners: new Set<(response: unknown) => void>(),
    lastResponse: null as unknown,
    taskName: "",
    isEnabledInSettings: true,
  }),
  {
    getPostedTitles() {
      return [...this.posted.values()].map(({ title }) => title);
    },
    /** Presses the action labelled `buttonTitle`, or the notification's body if it is null. */
    async pressNotification(identifier: string, buttonTitle: string | null) {
      const notification = this.posted.get(identifier);
      if (!notification) throw new Error(`Notification ${identifier} is not posted`);
      const action = notification.actions.find((action) => action.buttonTitle === buttonTitle);
      const response = {
        actionIdentifier: action?.identifier ?? "expo.modules.notifications.actions.DEFAULT",
        notification: { date: notification.date, request: { identifier } },
      };
      if (!isAndroid || !action) this.posted.delete(identifier);
      this.lastResponse = response;
      for (const listener of this.responseListeners) listener(response);
      if (isAndroid && action && fakeAppState.state !== "active") {
        await fakeTasks.runTask(this.taskName, { data: response, error: null });
      }
    },
  },
);

async function scheduleNotification({ identifier = randomUUID(), content, trigger }: Request) {
  const { scheduled, posted, handler, channels, categories } = fakeNotifications;
  // Scheduling is slower than canceling, so calls that are not awaited finish out of order.
  const behavior = await handler?.handleNotification();
  if (trigger.seconds !== undefined) {
    scheduled.set(identifier, { content, trigger });
  } else if (fakeAppState.state !== "active" || behavior?.shouldShowBanner) {
    const actions = categories.get(content.categoryIdentifier ?? "") ?? [];
    const channel = channels.get(trigger.channelId);
    posted.set(identifier, { ...content, date: Date.now(), channel, actions });
  }
  return identifier;
}

export const expoNotifications = {
  AndroidAudioContentType: { SONIFICATION: "sonification" },
  AndroidAudioUsage: { ALARM: "alarm" },
  AndroidImportance: { DEFAULT: "default", HIGH: "high", MAX: "max" },
  AndroidNotificationVisibility: { PUBLIC: "public" },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  scheduleNotificationAsync: jest.fn(scheduleNotification),
  cancelScheduledNotificationAsync: jest.fn(async (id: string) => {
    fakeNotifications.scheduled.delete(id);
  }),
  async dismissNotificationAsync(id: string) {
    fakeNotifications.posted.delete(id);
  },
  setNotificationHandler(handler: Handler) {
    fakeNotifications.handler = handler;
  },
  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
    fakeNotifications.channels.set(id, channel);
  },
  async setNotificationCategoryAsync(id: string, actions: NotificationAction[]) {
    fakeNotifications.categories.set(id, actions);
  },
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    fakeNotifications.responseListeners.add(listener);
  },
  getLastNotificationResponse: () => fakeNotifications.lastResponse,
  clearLastNotificationResponse() {
    fakeNotifications.lastResponse = null;
  },
  async registerTaskAsync(taskName: string) {
    fakeNotifications.taskName = taskName;
    fakeTasks.registeredNames.add(taskName);
  },
  async getPermissionsAsync() {
    const response = fakePermissions.getResponse("notifications");
    return fakeNotifications.isEnabledInSettings ? response : { ...response, status: "denied" };
  },
  requestPermissionsAsync: async () => fakePermissions.requestPermission("notifications"),
};
