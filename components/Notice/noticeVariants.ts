import type { IconName } from "@/components/Icon";
import { type ColorName, TONE_COLORS } from "@/constants/colors";

export type NoticeVariant = "info" | "success" | "warn" | "error";

export const NOTICE_VARIANTS: Record<
  NoticeVariant,
  { fill: ColorName; text: ColorName; defaultIcon: IconName }
> = {
  info: { ...TONE_COLORS.brand, defaultIcon: "information-outline" },
  success: { ...TONE_COLORS.ok, defaultIcon: "check-circle-outline" },
  warn: { ...TONE_COLORS.warn, defaultIcon: "alert-outline" },
  error: { ...TONE_COLORS.alarm, defaultIcon: "alert-circle-outline" },
};
