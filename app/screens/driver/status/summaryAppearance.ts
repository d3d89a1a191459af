import type { IconName } from "@/components/Icon";
import type { ColorName } from "@/constants/colors";
import type { TireSummary } from "@/domain/tireSummary";

export const SUMMARY_APPEARANCE: Record<
  TireSummary["level"],
  { icon: IconName; color: ColorName }
> = {
  ok: { icon: "check-circle", color: "okBorder" },
  alarm: { icon: "alert-circle", color: "alarmText" },
  warn: { icon: "alert", color: "warnText" },
  noSignal: { icon: "access-point-off", color: "warnText" },
  waiting: { icon: "access-point", color: "textSecondary" },
  noSensors: { icon: "help-circle", color: "warnText" },
};
