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
import { listAlarmReasons } from "@/domain/tireState";
import { hasAdvisory } from "@/domain/tireSummary";
import { ADVISORY_TITLES, explainAdvisory, formatHotTireHint } from "@/domain/tireText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { TireHeadline, type TireDetailProps } from "./TireHeadline";

export function TireOverview({ tire, readings, now }: TireDetailProps): ReactNode {
  const displayUnits = useDisplayUnits();
  const { reading, limits } = tire;
  const alarmReasons = reading ? listAlarmReasons(reading, limits) : [];
  return (
    <View style={styles.overview}>
      <TireHeadline tire={tire} readings={readings} now={now} />
      {reading && alarmReasons.includes("high") && (
        <Notice variant="error" message={formatHotTireHint(reading, displayUnits.tempUnit)} />
      )}
      {tire.advisories.map((advisory) => (
        <Notice
          key={advisory.type}
          variant="warn"
          title={ADVISORY_TITLES[advisory.type]}
          message={explainAdvisory(advisory, tire, displayUnits)}
        />
      ))}
      <PressureChart
        readings={readings}
        limits={limits}
        now={now}
        pressureUnit={displayUnits.pressureUnit}
      />
      <View style={styles.stats}>
        <StatTile
          label="Temperature"
          value={reading ? formatTemperature(reading.tempC, displayUnits.tempUnit) : "–"}
          tone={alarmReasons.includes("temp") ? "alarm" : "neutral"}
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
          {formatLimits(limits, displayUnits)}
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
