import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface CardProps extends ViewProps {
  variant?: "outlined" | "filled";
}

export function Card({ variant = "outlined", style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle =
    variant === "filled"
      ? { backgroundColor: colors.surface }
      : { borderWidth: 1, borderColor: colors.border };
  return <View style={[styles.card, variantStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14, borderRadius: RADII.card },
});
