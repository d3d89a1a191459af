import type { ReactNode } from "react";
import { Circle, G } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

interface WheelProps {
  x: number;
  y: number;
  radius: number;
}

export function Wheel({ x, y, radius }: WheelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={radius + 2} fill={colors.background} />
      <Circle cx={x} cy={y} r={radius} fill={colors.tire} />
      <Circle cx={x} cy={y} r={radius * 0.5} fill={colors.thumb} />
      <Circle cx={x} cy={y} r={radius * 0.17} fill={colors.tire} />
    </G>
  );
}
