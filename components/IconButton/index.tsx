import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: "plain" | "filled";
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color = "text",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.circle, variant === "filled" && { backgroundColor: colors.surface }]}>
        <Icon name={icon} color={isDisabled ? "border" : color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: { padding: SPACING.sm, borderRadius: RADII.pill },
});
