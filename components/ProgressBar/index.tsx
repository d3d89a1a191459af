import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  value: number;
  max: number;
  accessibilityLabel: string;
}

export function ProgressBar({ value, max, accessibilityLabel }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = max > 0 ? (value / max) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: "hidden" },
});
