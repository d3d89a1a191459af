import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import { formatDuration } from "@/domain/dateText";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function MonitoringNotices(): ReactNode {
  const { monitoring, prefs } = useDriverServices();
  const outageMs = useStoreValue(monitoring.heartbeat.store, (state) => state.outageMs);
  const isMuted = useStoreValue(prefs.store, (state) => state.volume === 0);
  return (
    <>
      {isMuted && (
        <NoticeStrip
          variant="error"
          icon="volume-off"
          message="Alerts are muted."
          action={{ label: "Unmute", onPress: () => prefs.updatePrefs({ volume: 1 }) }}
        />
      )}
      {outageMs !== null && (
        <NoticeStrip
          variant="warn"
          icon="sleep"
          message={`Monitoring was off for ${formatDuration(outageMs)} while the app was stopped.`}
          onDismiss={() => monitoring.heartbeat.dismissOutage()}
        />
      )}
    </>
  );
}
