import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { NoticeStrip } from "@/components/NoticeStrip";
import { formatCount } from "@/domain/text";
import { useBackgroundLimits } from "@/hooks/useDriverState";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

const LIMIT_TEXT = "Warnings only while open.";

/** Names the most important reason why a warning could be missed with the screen off. */
export function BackgroundNotice(): ReactNode {
  const { permissions } = useDriverServices();
  const navigation = useDriverNavigation();
  const statuses = useStoreValue(permissions.store, (state) => state.report?.statuses);
  const { hasTaskFailed, foregroundOnlyCount } = useBackgroundLimits();
  const action = { label: "Fix", onPress: () => navigation.navigate("Permissions") };

  if (!statuses) return null;
  if (statuses.backgroundLocation !== "granted") {
    return (
      <NoticeStrip
        variant="warn"
        message={`${LIMIT_TEXT} Background location is off.`}
        action={action}
      />
    );
  }
  if (hasTaskFailed) {
    return (
      <NoticeStrip
        variant="warn"
        message={`${LIMIT_TEXT} Your phone refused to run Haulgauge in the background.`}
      />
    );
  }
  if (foregroundOnlyCount > 0) {
    const sensorCountText = formatCount(foregroundOnlyCount, "sensor sends", "sensors send");
    return (
      <NoticeStrip
        variant="warn"
        message={`${LIMIT_TEXT} ${sensorCountText} a signal that a locked phone cannot pick up.`}
      />
    );
  }
  if (statuses.notifications === "granted") return null;
  return (
    <NoticeStrip
      variant="warn"
      icon="bell-off-outline"
      message="Notifications are off, so alarms will not show on a locked phone."
      action={action}
    />
  );
}
