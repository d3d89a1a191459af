import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Polyline, Rect } from "react-native-svg";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typography";
import { formatPressure, formatPressureValue } from "@/domain/measurements";
import type { PressureUnit } from "@/domain/model";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useTheme } from "@/hooks/useTheme";
import { CHART_DURATION_MINUTES, type ChartData, computeChartLayout, type Point } from "./layout";

const PLOT_HEIGHT = 124;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = TYPE_SCALE.label.lineHeight;

interface PressureChartProps extends ChartData {
  pressureUnit: PressureUnit;
}

function describeChart({ readings, pressureUnit }: PressureChartProps): string {
  const [firstReading] = readings;
  const lastReading = readings.at(-1);
  if (!firstReading || !lastReading) return "Pressure chart: no readings";
  return `Pressure chart: from ${formatPressure(firstReading.kpa, pressureUnit)} to ${formatPressure(lastReading.kpa, pressureUnit)}`;
}

function Segment({ points }: { points: Point[] }): ReactNode {
  const { colors } = useTheme();
  const [firstPoint] = points;
  if (firstPoint && points.length === 1)
    return <Circle cx={firstPoint.x} cy={firstPoint.y} r={2.5} fill={colors.text} />;
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
      fill="none"
      stroke={colors.text}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function LimitLabel({ y, label }: { y: number; label: string }): ReactNode {
  return (
    <Text
      variant="label"
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.limitLabel, { top: y - LABEL_HEIGHT / 2 }]}
    >
      {label}
    </Text>
  );
}

export function PressureChart(props: PressureChartProps): ReactNode {
  const { limits, pressureUnit } = props;
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const plotWidth = width - AXIS_WIDTH;
  const { lowLimitY, highLimitY, segments } = computeChartLayout(props, {
    width: plotWidth,
    height: PLOT_HEIGHT,
  });
  const lastPoint = segments.at(-1)?.at(-1);
  const isOutOfRange = lastPoint && (lastPoint.y > lowLimitY || lastPoint.y < highLimitY);
  return (
    <Card accessible role="img" aria-label={describeChart(props)} style={styles.card}>
      <View onLayout={onLayout} style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Rect
            y={lowLimitY}
            width={plotWidth}
            height={PLOT_HEIGHT - lowLimitY}
            fill={colors.alarmTint}
          />
          <Path
            d={`M0 ${highLimitY}h${plotWidth}M0 ${lowLimitY}h${plotWidth}`}
            stroke={colors.alarmText}
            strokeDasharray="4 4"
          />
          <G>
            {segments.map((points, index) => (
              <Segment key={index} points={points} />
            ))}
          </G>
          {lastPoint && (
            <Circle
              cx={lastPoint.x}
              cy={lastPoint.y}
              r={5}
              fill={isOutOfRange ? colors.alarmFill : colors.text}
            />
          )}
        </Svg>
        <LimitLabel y={highLimitY} label={formatPressureValue(limits.highKpa, pressureUnit)} />
        <LimitLabel
          y={Math.max(lowLimitY, highLimitY + LABEL_HEIGHT)}
          label={formatPressureValue(limits.lowKpa, pressureUnit)}
        />
        {!lastPoint && (
          <Text variant="detail" color="textSecondary" align="center" style={styles.emptyMessage}>
            No recent readings
          </Text>
        )}
      </View>
      <View style={styles.timeAxis}>
        <Text variant="label" color="textSecondary">
          {CHART_DURATION_MINUTES} min ago
        </Text>
        <Text variant="label" color="textSecondary">
          Now
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingRight: SPACING.sm },
  plot: { justifyContent: "center" },
  limitLabel: { position: "absolute", right: 0, minWidth: AXIS_WIDTH - SPACING.sm },
  emptyMessage: { position: "absolute", left: 0, right: AXIS_WIDTH },
  timeAxis: { flexDirection: "row", justifyContent: "space-between", paddingRight: AXIS_WIDTH },
});
