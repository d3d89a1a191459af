import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

/** The most characters of title and value that fit one line of large text at a width of 360. */
const MAX_LARGE_TEXT_LENGTH = 16;

export type AlarmBannerVariant = "active" | "acknowledged" | "backInRange";

interface BannerAppearance {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
  icon: IconName;
  status?: string;
}

const APPEARANCES: Record<AlarmBannerVariant, BannerAppearance> = {
  active: { fill: "alarmFill", border: "alarmFill", text: "onAlarmFill", icon: "car-tire-alert" },
  acknowledged: {
    fill: "alarmTint",
    border: "alarmFill",
    text: "alarmText",
    icon: "car-tire-alert",
    status: "Acknowledged",
  },
  backInRange: {
    fill: "okTint",
    border: "okBorder",
    text: "okText",
    icon: "check-circle-outline",
    status: "Back in range",
  },
};

interface AlarmSummaryProps {
  variant: AlarmBannerVariant;
  title: string;
  location: string;
  value: string;
  unit: string;
  hint?: string;
  /** The number of other open alarms. */
  moreCount?: number;
  onPress: () => void;
}

interface AlarmBannerProps extends AlarmSummaryProps {
  /** Shows the Acknowledge button, except in the "acknowledged" variant. */
  onAcknowledge?: () => void;
}

function AlarmSummary({
  variant,
  title,
  location,
  value,
  unit,
  hint,
  moreCount = 0,
  onPress,
}: AlarmSummaryProps): ReactNode {
  const { text: color, icon, status } = APPEARANCES[variant];
  const textProps = { color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  const isActive = variant === "active";
  const hasLargeText = isActive && title.length + value.length <= MAX_LARGE_TEXT_LENGTH;
  const moreLabel = moreCount > 0 ? `+${moreCount} more` : null;
  const labelParts = [title, location, `${value} ${unit}`, status, hint, moreLabel];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(". ")}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.row}>
        <Icon name={icon} size={isActive ? 36 : 26} color={color} />
        <View style={styles.titles}>
          <Text
            variant={isActive ? "header" : "detail"}
            weight="bold"
            style={hasLargeText && styles.largeTitle}
            {...textProps}
          >
            {status ? `${title} · ${status}` : title}
          </Text>
          <Text variant="detail" weight="medium" {...textProps}>
            {location}
          </Text>
        </View>
        <View style={styles.reading}>
          <View style={styles.valueRow}>
            <Text
              variant={isActive ? "reading" : "sheetTitle"}
              weight="bold"
              isTabular
              style={hasLargeText && styles.largeValue}
              {...textProps}
            >
              {value}
            </Text>
            <Text variant="detail" weight="medium" {...textProps}>
              {unit}
            </Text>
          </View>
          {moreLabel && (
            <Text variant="label" weight="bold" {...textProps}>
              {moreLabel}
            </Text>
          )}
        </View>
      </View>
      {hint ? (
        <Text variant="detail" weight="semibold" align="center" {...textProps}>
          {hint}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function AlarmBanner({ onAcknowledge, ...summaryProps }: AlarmBannerProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border } = APPEARANCES[summaryProps.variant];
  return (
    <View testID="alarm-banner" style={[styles.container, { backgroundColor: colors.background }]}>
      <View style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AlarmSummary {...summaryProps} />
        {onAcknowledge && summaryProps.variant !== "acknowledged" && (
          <Touchable
            aria-label="Acknowledge"
            hasHaptics
            onPress={onAcknowledge}
            style={[
              styles.button,
              { backgroundColor: colors.onAlarmFill, borderColor: colors[border] },
            ]}
          >
            <Text
              variant="header"
              weight="bold"
              color="alarmButtonText"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              Acknowledge
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  banner: { paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
  summary: { gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titles: { flex: 1 },
  reading: { alignItems: "flex-end" },
  valueRow: { flexDirection: "row", alignItems: "baseline", gap: 3 },
  largeTitle: { fontSize: 21, lineHeight: 26 },
  largeValue: { fontSize: 34, lineHeight: 38 },
  button: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 56,
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
