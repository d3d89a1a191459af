import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";

const SIZE = 68;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 30, strokeWidth: 6, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
}

export function CountdownRing({ remainingSeconds, totalSeconds }: CountdownRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSeconds} seconds left`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / totalSeconds)}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text weight="bold" isTabular allowFontScaling={false} style={styles.label}>
        {remainingSeconds}s
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  label: { position: "absolute" },
});
