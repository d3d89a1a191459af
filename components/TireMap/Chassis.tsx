import type { ReactNode } from "react";
import { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { HITCH_HEIGHT, type UnitLayout } from "./layout";

// In this file x = 0 is the center line of the vehicle.

export const TRAILER_WIDTH = 260;

function Cab({ layout }: { layout: UnitLayout }): ReactNode {
  const { colors } = useTheme();
  const { bodyTop, hoodHeight, frontHeight } = layout;
  const roofHeight = frontHeight - hoodHeight - 33;
  return (
    <G
      transform={`translate(0 ${bodyTop})`}
      fill={colors.brandTint}
      stroke={colors.accent}
      strokeWidth={1.5}
      strokeLinecap="round"
    >
      <Path d={`M-25 ${hoodHeight + 2}L-21 9q1-9 10-9h22q9 0 10 9L25 ${hoodHeight + 2}z`} />
      <Path d={`M-8 9L-10 ${hoodHeight - 5}M8 9L10 ${hoodHeight - 5}`} strokeOpacity={0.4} />
      <Path d={`M-42 ${hoodHeight + 14}h84`} strokeWidth={3.5} />
      <Rect x={-36} y={hoodHeight} width={72} height={frontHeight - hoodHeight} rx={11} />
      <Path
        d={`M-30 ${hoodHeight + 10}q30-11 60 0l-4 12q-26-8-52 0z`}
        fill={colors.brand}
        stroke="none"
      />
      <Rect x={-23} y={hoodHeight + 26} width={46} height={roofHeight} rx={6} strokeOpacity={0.4} />
    </G>
  );
}

function TrailerBody({ layout }: { layout: UnitLayout }): ReactNode {
  const { colors } = useTheme();
  const { top, bodyTop, bottom } = layout;
  return (
    <G>
      <Rect x={-4} y={top - 3} width={8} height={HITCH_HEIGHT + 6} rx={3} fill={colors.chassis} />
      <Rect
        x={-TRAILER_WIDTH / 2}
        y={bodyTop}
        width={TRAILER_WIDTH}
        height={bottom - bodyTop}
        rx={12}
        fill={colors.trailerBody}
        stroke={colors.chassis}
        strokeWidth={1.5}
      />
    </G>
  );
}

function AxleBeam({
  index,
  y,
  isNumbered,
}: {
  index: number;
  y: number;
  isNumbered: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(0 ${y})`}>
      <Rect x={-52} y={-2.5} width={104} height={5} fill={colors.chassis} />
      {isNumbered && (
        <G>
          <Circle r={11} fill={colors.background} stroke={colors.chassis} strokeWidth={1.5} />
          <SvgText
            y={4}
            fill={colors.textSecondary}
            fontFamily={FONTS.semibold}
            fontSize={12}
            textAnchor="middle"
          >
            {index}
          </SvgText>
        </G>
      )}
    </G>
  );
}

export function Chassis({
  layout,
  tileHeight,
}: {
  layout: UnitLayout;
  tileHeight: number;
}): ReactNode {
  const { colors } = useTheme();
  const isTrailer = layout.unit.type === "trailer";
  const railTop = layout.bodyTop + layout.frontHeight;
  const railBottom = layout.bottom - 7;
  return (
    <G>
      {isTrailer && <TrailerBody layout={layout} />}
      <Path
        d={`M-13 ${railTop}V${railBottom}M13 ${railTop}V${railBottom}`}
        stroke={colors.chassis}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {layout.axles.map(({ index, y }) => (
        <AxleBeam
          key={index}
          index={index}
          y={y + tileHeight / 2}
          isNumbered={isTrailer || index > 1}
        />
      ))}
      {!isTrailer && <Cab layout={layout} />}
    </G>
  );
}
