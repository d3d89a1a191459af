import type { CoreServices } from "@/services/createCoreServices";

interface Notice {
  /** Identifies the notification. */
  id: string;
  title: string;
  text: string;
}

/** Speaks `notice` once, and also posts it as a notification in the background. */
export function announceNotice(core: CoreServices, { id, title, text }: Notice): void {
  core.alertPlayer.enqueueAlert({ tone: "notice", getText: () => text });
  if (!core.device.getState().isForeground) core.adapters.notifier.notify(title, text, { id });
}
