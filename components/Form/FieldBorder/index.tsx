import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface FieldBorderProps {
  isFocused: boolean;
  isInvalid?: boolean;
}

/** Overlays its parent, so that a change of border width does not move the content. */
export function FieldBorder({ isFocused, isInvalid = false }: FieldBorderProps): ReactNode {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.brand : colors.border;
  const borderStyle = {
    borderColor: isInvalid ? colors.alarmText : validColor,
    borderWidth: isFocused || isInvalid ? 2 : 1,
  };
  return <View style={[StyleSheet.absoluteFill, styles.border, borderStyle]} />;
}

const styles = StyleSheet.create({
  border: { borderRadius: RADII.input, pointerEvents: "none" },
});
