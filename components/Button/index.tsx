import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { GradientFill } from "@/components/GradientFill";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type ButtonVariant =
  "primary" | "outlined" | "neutral" | "destructive" | "text" | "destructiveText";

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const COMPACT_HEIGHT = 40;
const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { label: "onAccent", fill: "accent" },
  outlined: { label: "text", border: "accent" },
  neutral: { label: "text", border: "border" },
  destructive: { label: "onAlarmFill", fill: "alarmFill" },
  text: { label: "brand" },
  destructiveText: { label: "alarmText" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "compact";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  const { fill, border } = VARIANT_COLORS[variant];
  return { label: "textSecondary", fill: fill && "divider", border: border && "divider" };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const {
    label: labelColor,
    fill,
    border,
  } = isDisabled ? getDisabledColors(variant) : VARIANT_COLORS[variant];
  const isCompact = size === "compact";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : 0}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {variant === "primary" && !isDisabled && <GradientFill borderRadius={RADII.button} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={labelColor} />}
      <Text
        variant={isCompact ? "detail" : "body"}
        weight={fill ? "bold" : "semibold"}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 52, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  compact: { minHeight: COMPACT_HEIGHT, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
