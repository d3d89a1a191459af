import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PRIMARY_GRADIENT } from "@/constants/colors";

export function GradientFill({ borderRadius }: { borderRadius: number }): ReactNode {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
