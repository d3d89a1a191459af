import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { ListCell } from "@/components/ListCell";
import { ListGroup } from "@/components/ListGroup";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

const FADE_DURATION_MS = 800;
const INFINITE_REPEAT_COUNT = -1;

interface SkeletonListProps {
  rowCount?: number;
  accessibilityLabel?: string;
}

export function SkeletonList({
  rowCount = 6,
  accessibilityLabel = "Loading",
}: SkeletonListProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fillStyle = { backgroundColor: colors.divider };

  useEffect(() => {
    // Reanimated skips the animation under the system's reduced-motion setting.
    opacity.set(
      withRepeat(withTiming(0.5, { duration: FADE_DURATION_MS }), INFINITE_REPEAT_COUNT, true),
    );
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={accessibilityLabel} style={fadeStyle}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <ListCell key={index}>
            <View style={[styles.icon, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.title, fillStyle]} />
              <View style={[styles.subtitle, fillStyle]} />
            </View>
          </ListCell>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 42, height: 42, borderRadius: RADII.button },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: "35%", height: 14, borderRadius: RADII.pill },
  subtitle: { width: "65%", height: 10, borderRadius: RADII.pill },
});
