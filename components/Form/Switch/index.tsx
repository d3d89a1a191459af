import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

const THUMB_OFFSET = 20;
const TRANSITION_DURATION_MS = 180;

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
}

export function Switch({ value, onChange, accessibilityLabel }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      hasHaptics
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.text : colors.chassis }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.background : colors.thumb },
            offsetStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
