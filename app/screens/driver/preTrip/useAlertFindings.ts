import { usePermissionProblem } from "@/app/screens/permissions/usePermissionProblem";
import type { IconName } from "@/components/Icon";
import { formatCount } from "@/domain/text";
import { useBackgroundLimits } from "@/hooks/useDriverState";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export type TestAlertResult = "untested" | "heard" | "notHeard";

export interface AlertFinding {
  icon: IconName;
  title: string;
  subtitle: string;
}

const FINDINGS = {
  muted: { icon: "volume-off", title: "Alerts are muted", subtitle: "Turn up the volume below." },
  notHeard: {
    icon: "volume-variant-off",
    title: "Test alert not heard",
    subtitle: "Turn up your phone's media volume and check any connected speaker.",
  },
  dongle: {
    icon: "usb-flash-drive-outline",
    title: "Dongle not connected",
    subtitle: "Check that it is plugged in.",
  },
  backgroundTask: {
    icon: "cellphone-off",
    title: "Keep Haulgauge open",
    subtitle: "Your phone refused to run it in the background.",
  },
} satisfies Record<string, AlertFinding>;

/** Returns each reason why the driver could miss an alert. */
export function useAlertFindings(testResult: TestAlertResult): AlertFinding[] {
  const { dongle, prefs } = useDriverServices();
  const permissionProblem = usePermissionProblem();
  const isMuted = useStoreValue(prefs.store, (state) => state.volume === 0);
  const dongleStatus = useStoreValue(dongle.store, (state) => state.status);
  const { hasTaskFailed, foregroundOnlyCount } = useBackgroundLimits();

  const findings: AlertFinding[] = [];
  if (isMuted) findings.push(FINDINGS.muted);
  if (testResult === "notHeard") findings.push(FINDINGS.notHeard);
  if (permissionProblem) {
    findings.push({
      icon: "cellphone-lock",
      title: permissionProblem,
      subtitle: "Review the permissions below.",
    });
  }
  if (hasTaskFailed) findings.push(FINDINGS.backgroundTask);
  if (foregroundOnlyCount > 0) {
    const subtitle = `A locked phone cannot pick up ${formatCount(foregroundOnlyCount, "sensor")}.`;
    findings.push({ icon: "cellphone-lock", title: "Keep the screen on", subtitle });
  }
  if (dongleStatus === "connecting" || dongleStatus === "reconnecting")
    findings.push(FINDINGS.dongle);
  return findings;
}
