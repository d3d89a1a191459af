import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { BRAND_COLORS } from "@/constants/colors";

const SIZE = 76;

export function Logo(): ReactNode {
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label="Haulgauge logo">
      <Svg width={SIZE} height={SIZE} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={BRAND_COLORS.gradientStart} />
            <Stop offset={1} stopColor={BRAND_COLORS.logoGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={17} fill={`url(#${gradientId})`} />
        <G fill="none" stroke={BRAND_COLORS.onGradient} strokeWidth={5}>
          <Circle cx={32} cy={32} r={20.5} strokeDasharray="5.6 2.45" />
          <Circle cx={32} cy={32} r={17} />
          <Path d="M32 32l7-7" strokeWidth={3.5} strokeLinecap="round" />
        </G>
        <Circle cx={32} cy={32} r={3.8} fill={BRAND_COLORS.onGradient} />
      </Svg>
    </View>
  );
}
