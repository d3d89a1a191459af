import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { Logger } from "@/services/ports/system";

const RESPONSE_TASK_NAME = "haulgauge-notification-response";

export const ACKNOWLEDGE_ACTION: Notifications.NotificationAction = {
  identifier: "acknowledge",
  buttonTitle: "Acknowledge",
  // The driver neither unlocks the phone nor leaves the navigation app.
  options: { opensAppToForeground: false, isAuthenticationRequired: false },
};

/**
 * Calls `onPress` with the notification's ID, once for each press of the action.
 * It defines a task, so it must be called while the entry module is evaluated.
 */
export function listenForAcknowledgeAction(onPress: (id: string) => void, logger: Logger): void {
  // One press can arrive from several of the sources below.
  const handledPostTimes = new Map<string, number>();

  function handleResponse(response: Notifications.NotificationResponse): void {
    if (response.actionIdentifier !== ACKNOWLEDGE_ACTION.identifier) return;
    const { date, request } = response.notification;
    if (handledPostTimes.get(request.identifier) === date) return;
    handledPostTimes.set(request.identifier, date);
    onPress(request.identifier);
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);

  // A press that launches the process precedes the listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    Notifications.clearLastNotificationResponse();
    handleResponse(launchResponse);
  }

  if (Platform.OS !== "android") return;
  // Android starts a terminated app's JavaScript only for a registered task.
  defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, ({ data, error }) => {
    if (error) logger.logError(`Task ${RESPONSE_TASK_NAME} failed`, error);
    else if ("actionIdentifier" in data) handleResponse(data);
    return Promise.resolve();
  });
  Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch((error: unknown) =>
    logger.logError(`Registering task ${RESPONSE_TASK_NAME} failed`, error),
  );
}
