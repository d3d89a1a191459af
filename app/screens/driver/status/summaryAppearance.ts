import type { IconName } from "@/components/Icon";
import type { ColorName, Tone } from "@/constants/colors";
import type { TireSummary } from "@/domain/tireSummary";

export const SUMMARY_APPEARANCE: Record<
  TireSummary["level"],
  { icon: IconName; color: ColorName; badgeTone: Tone }
> = {
  ok: { icon: "check-circle", color: "okBorder", badgeTone: "ok" },
  alarm: { icon: "alert-circle", color: "alarmText", badgeTone: "alarm" },
  warn: { icon: "alert", color: "warnText", badgeTone: "warn" },
  noSignal: { icon: "access-point-off", color: "warnText", badgeTone: "warn" },
  waiting: { icon: "access-point", color: "textSecondary", badgeTone: "neutral" },
  noSensors: { icon: "help-circle", color: "warnText", badgeTone: "neutral" },
};
