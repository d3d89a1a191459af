import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useServices } from "@/hooks/useServices";
import type { PermissionName, PermissionStatus } from "@/services/ports/permissions";

/** "turnedOff" means that the system-wide Bluetooth or location switch is off. */
export type PermissionRowState = PermissionStatus | "turnedOff" | "needsPreciseLocation";

const ROW_CONTENT: Record<PermissionName, { icon: IconName; title: string; subtitle: string }> = {
  bluetooth: { icon: "bluetooth", title: "Bluetooth", subtitle: "Reads the tire sensors" },
  preciseLocation: {
    icon: "crosshairs-gps",
    title: "Precise location",
    subtitle: "Finds the sensors",
  },
  notifications: { icon: "bell-outline", title: "Notifications", subtitle: "Shows tire alarms" },
  backgroundLocation: {
    icon: "cellphone-lock",
    title: "Background location",
    subtitle: "Warns with the screen off",
  },
};

interface PermissionRowProps {
  name: PermissionName;
  state: PermissionRowState;
  /** Gives the row the primary button. */
  isNext: boolean;
}

export function PermissionRow({ name, state, isNext }: PermissionRowProps): ReactNode {
  const { permissions } = useServices();
  const content = ROW_CONTENT[name];

  function renderButton(label: string, onPress: () => void): ReactNode {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} ${content.title}`}
        size="compact"
        variant={isNext ? "primary" : "outlined"}
        onPress={onPress}
      />
    );
  }

  switch (state) {
    case "granted":
      return <ListRow {...content} trailing={<Badge label="Allowed" icon="check" tone="ok" />} />;
    case "requestable":
      return (
        <ListRow
          {...content}
          control={renderButton("Allow", () => void permissions.requestPermission(name))}
        />
      );
    case "needsPreciseLocation":
      return <ListRow {...content} subtitle="Allow precise location first" isDisabled />;
    case "turnedOff":
      return (
        <ListRow
          {...content}
          subtitle="Off on this phone"
          iconTone="warn"
          control={renderButton("Turn on", () =>
            permissions.openSettings(name === "bluetooth" ? "bluetooth" : "location"),
          )}
        />
      );
    case "denied":
      return (
        <ListRow
          {...content}
          accessibilityLabel={`${content.title} is denied. Open system settings`}
          trailing={<Badge label="Denied" tone="warn" />}
          onPress={() => permissions.openSettings("app")}
        />
      );
  }
}
