import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { Wheel } from "./Wheel";

const VIEW_HEIGHT = 104;
const WHEEL = { y: 89, radius: 11.5 };

interface TruckIllustrationProps {
  /** From 0 to 2. */
  trailerCount: number;
  /** Draws a dashed trailer when `trailerCount` is 0. */
  hasPlaceholder?: boolean;
}

function Tractor({ x }: { x: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect x={80} y={77} width={72} height={7} rx={2} fill={colors.chassis} />
      <Path
        d="M0 70q0-15 13-17l19-3 10-23Q52 6 80 6h8q4 0 4 4v78H5q-5 0-5-5z"
        fill={colors.accent}
      />
      <Path d="M40 49l7-17q1-2 3-2h15q2 0 2 2v15q0 2-2 2z" fill={colors.brandTint} />
      <Path
        d="M60 57h6M50 80h32"
        stroke={colors.onAccent}
        strokeOpacity={0.3}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={1} y={64} width={8} height={5} rx={2} fill={colors.thumb} />
      {[24, 112, 138].map((wheelX) => (
        <Wheel key={wheelX} x={wheelX} {...WHEEL} />
      ))}
    </G>
  );
}

function Trailer({
  x,
  width,
  wheelXs,
}: {
  x: number;
  width: number;
  wheelXs: number[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M72 73v16h7" fill="none" stroke={colors.chassis} strokeWidth={3} />
      <Rect
        y={4}
        width={width}
        height={70}
        rx={5}
        fill={colors.trailerBody}
        stroke={colors.chassis}
        strokeWidth={2}
      />
      <Rect x={1} y={58} width={width - 2} height={4} fill={colors.accent} />
      {wheelXs.map((wheelX) => (
        <Wheel key={wheelX} x={wheelX} {...WHEEL} />
      ))}
    </G>
  );
}

export function TruckIllustration({
  trailerCount,
  hasPlaceholder = false,
}: TruckIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const viewWidth = trailerCount === 2 ? 440 : 340;
  const isTractorAlone = trailerCount === 0 && !hasPlaceholder;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height={VIEW_HEIGHT} viewBox={`0 0 ${viewWidth} ${VIEW_HEIGHT}`}>
        <Tractor x={isTractorAlone ? 94 : 8} />
        {trailerCount === 1 && <Trailer x={108} width={222} wheelXs={[168, 194]} />}
        {trailerCount === 2 && (
          <G>
            <Path d="M256 74v7h34" fill="none" stroke={colors.chassis} strokeWidth={3} />
            <Trailer x={108} width={156} wheelXs={[130]} />
            <Trailer x={276} width={156} wheelXs={[24, 130]} />
          </G>
        )}
        {trailerCount === 0 && hasPlaceholder && (
          <G fill="none" stroke={colors.chassis} strokeLinecap="round">
            <Rect
              x={110}
              y={4}
              width={220}
              height={66}
              rx={6}
              strokeWidth={2}
              strokeDasharray="5 6"
            />
            <Path d="M208 37h24M220 25v24" strokeWidth={3} />
          </G>
        )}
        <Rect y={100.5} width={viewWidth} height={2} rx={1} fill={colors.divider} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "stretch" },
});
