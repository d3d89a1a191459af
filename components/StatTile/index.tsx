import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { type Tone, TONE_COLORS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
}

export function StatTile({ label, value, tone = "neutral" }: StatTileProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Text variant="label" color={text} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Text
        weight="semibold"
        color={tone === "neutral" ? "text" : text}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: 96, padding: SPACING.md, borderRadius: RADII.card },
});
