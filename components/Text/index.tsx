import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import {
  FONTS,
  type FontWeight,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPE_SCALE,
} from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
  /** Gives digits equal widths. The reading variants always have them. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isReading = variant === "reading" || variant === "readingLarge";
  return (
    <NativeText
      maxFontSizeMultiplier={isReading ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        (isReading || isTabular) && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
