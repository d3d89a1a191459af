import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { PRESSED_OPACITY } from "@/constants/spacing";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed. */
export function Touchable({
  onPress,
  hasHaptics = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptics) {
      selectionAsync().catch((error: unknown) => console.warn("selectionAsync failed", error));
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
