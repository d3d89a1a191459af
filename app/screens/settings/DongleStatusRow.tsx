import type { ReactNode } from "react";
import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { Tone } from "@/constants/colors";
import { usePrefs } from "@/hooks/usePrefs";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { DongleStatus } from "@/services/dongle/DongleService";

const STATUS_CONTENT: Record<DongleStatus, { label: string; tone: Tone; subtitle?: string }> = {
  unpaired: { label: "Not paired", tone: "neutral" },
  connecting: { label: "Connecting", tone: "neutral" },
  connected: { label: "Connected", tone: "ok" },
  reconnecting: { label: "Reconnecting", tone: "warn", subtitle: "Is it plugged in?" },
};

export function DongleStatusRow({ icon }: { icon?: IconName }): ReactNode {
  const { dongle, permissions } = useDriverServices();
  const { dongleName } = usePrefs();
  const status = useStoreValue(dongle.store, (state) => state.status);
  const isBluetoothOn = useStoreValue(permissions.store, (state) => state.isBluetoothOn);
  const { label, tone, subtitle } = STATUS_CONTENT[status];
  return (
    <ListRow
      icon={icon}
      title={dongleName ?? "Voice dongle"}
      subtitle={status === "reconnecting" && !isBluetoothOn ? "Needs Bluetooth" : subtitle}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}
