import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { TONE_COLORS, type Tone } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import { formatDuration } from "@/domain/dateText";
import { formatPressureValue } from "@/domain/measurements";
import type { Reading } from "@/domain/model";
import type { TireSnapshot } from "@/domain/tires";
import { formatPressureTrend, formatTireStatus } from "@/domain/tireText";
import { joinDetails } from "@/domain/vehicleText";
import { useDisplayUnits } from "@/hooks/usePrefs";

const STATE_BADGES: Record<TireSnapshot["state"], { tone: Tone; icon: IconName }> = {
  ok: { tone: "ok", icon: "check-circle" },
  warn: { tone: "warn", icon: "alert" },
  alarm: { tone: "alarm", icon: "alert-circle" },
  stale: { tone: "neutral", icon: "access-point-off" },
  unbound: { tone: "neutral", icon: "minus-circle" },
};

export interface TireDetailProps {
  tire: TireSnapshot;
  /** Oldest first. */
  readings: readonly Reading[];
  now: number;
}

export function TireHeadline({ tire, readings, now }: TireDetailProps): ReactNode {
  const { pressureUnit } = useDisplayUnits();
  const { reading, state } = tire;
  const needsCheck = state === "ok" && tire.advisories.length > 0;
  const badge = STATE_BADGES[needsCheck ? "warn" : state];
  const color = state === "ok" ? "text" : TONE_COLORS[badge.tone].text;
  const caption =
    reading && state === "stale"
      ? `Last reading ${formatDuration(now - reading.at)} ago`
      : formatPressureTrend(readings, pressureUnit);
  return (
    <View>
      <Text variant="detail" color="textSecondary">
        {joinDetails(tire.unitNumber, tire.position)}
      </Text>
      <View style={styles.row}>
        <View accessible style={styles.pressure}>
          <Text variant="readingLarge" color={color}>
            {reading ? formatPressureValue(reading.kpa, pressureUnit) : "–"}
          </Text>
          <Text weight="semibold" color={color}>
            {pressureUnit}
          </Text>
        </View>
        <View style={styles.status}>
          <Badge label={needsCheck ? "Needs a check" : formatTireStatus(tire)} {...badge} />
          <Text variant="detail" color="textSecondary" align="right">
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  pressure: { flexDirection: "row", alignItems: "baseline", gap: SPACING.xs },
  status: { flex: 1, alignItems: "flex-end", gap: SPACING.xs },
});
