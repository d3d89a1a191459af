import type { ReactNode } from "react";
import { NoticeStrip } from "@/components/NoticeStrip";
import { formatDuration } from "@/domain/dateText";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function MonitoringNotices(): ReactNode {
  const { alertPlayer, monitoring, prefs } = useDriverServices();
  const outageMs = useStoreValue(monitoring.heartbeat.store, (state) => state.outageMs);
  const isMuted = useStoreValue(prefs.store, (state) => state.volume === 0);
  const isSpeechFailing = useStoreValue(alertPlayer.store, (state) => state.isSpeechFailing);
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
      {isSpeechFailing && (
        <NoticeStrip
          variant="warn"
          icon="account-voice-off"
          message="The voice is not responding. If a test plays only the tone, restart your phone."
          action={{ label: "Test", onPress: () => alertPlayer.playTestAlert() }}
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
