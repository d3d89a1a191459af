import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { PressureChart } from "@/components/PressureChart";
import { SectionLabel } from "@/components/SectionLabel";
import { StatTile } from "@/components/StatTile";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { formatLimits } from "@/domain/limits";
import { formatTemperature } from "@/domain/measurements";
import { hasAdvisory } from "@/domain/tireSummary";
import { ADVISORY_TITLES, explainAdvisory, formatHotTireHint } from "@/domain/tireText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { TireHeadline, type TireDetailProps } from "./TireHeadline";

export function TireOverview({ tire, readings, now }: TireDetailProps): ReactNode {
  const units = useDisplayUnits();
  const { reading, limits } = tire;
  return (
    <View style={styles.overview}>
      <TireHeadline tire={tire} readings={readings} now={now} />
      {reading && reading.kpa > limits.highKpa && (
        <Notice variant="error" message={formatHotTireHint(reading, units.tempUnit)} />
      )}
      {tire.advisories.map((advisory) => (
        <Notice
          key={advisory.type}
          variant="warn"
          title={ADVISORY_TITLES[advisory.type]}
          message={explainAdvisory(advisory, tire, units)}
        />
      ))}
      <PressureChart
        readings={readings}
        limits={limits}
        now={now}
        pressureUnit={units.pressureUnit}
      />
      <View style={styles.stats}>
        <StatTile
          label="Temperature"
          value={reading ? formatTemperature(reading.tempC, units.tempUnit) : "–"}
          tone={reading && reading.tempC > limits.highTempC ? "alarm" : "neutral"}
        />
        <StatTile label="Sensor" value={tire.sensorId ?? "–"} />
        <StatTile
          label="Battery"
          value={reading ? `${reading.batteryPct}%` : "–"}
          tone={hasAdvisory(tire, "lowBattery") ? "warn" : "neutral"}
        />
      </View>
      <Card accessible variant="filled" style={styles.limits}>
        <Text variant="detail" color="textSecondary">
          Limits
        </Text>
        <Text variant="detail" weight="semibold">
          {formatLimits(limits, units)}
        </Text>
      </Card>
      <SectionLabel label="Last 30 minutes" />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, marginBottom: SPACING.md },
  stats: { flexDirection: "row", gap: SPACING.sm },
  limits: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
