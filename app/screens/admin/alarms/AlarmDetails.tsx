import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/constants/spacing";
import { formatDateTime } from "@/domain/dateText";
import type { Alarm } from "@/domain/model";
import { useTheme } from "@/hooks/useTheme";
import { getUserName } from "@/services/oversight/displayNames";

interface AlarmDetailsProps {
  alarm: Alarm;
  userNames: ReadonlyMap<string, string>;
  now: number;
}

function DetailLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text variant="detail" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** Names the driver of `alarm` and what has happened since it was raised. */
export function AlarmDetails({ alarm, userNames, now }: AlarmDetailsProps): ReactNode {
  const { colors } = useTheme();
  const { driverId, ackAt, endedAt, clearedAt, resolvedBy } = alarm;
  return (
    <View style={[styles.table, { backgroundColor: colors.surface }]}>
      <DetailLine label="Driver" value={getUserName(userNames, driverId)} />
      <DetailLine label="Acknowledged" value={ackAt ? formatDateTime(ackAt, now) : "No"} />
      {endedAt && <DetailLine label="Uncoupled" value={formatDateTime(endedAt, now)} />}
      {clearedAt && (
        <DetailLine
          label={resolvedBy ? "Repaired" : "Back in range"}
          value={formatDateTime(clearedAt, now)}
        />
      )}
      {resolvedBy && <DetailLine label="Marked by" value={getUserName(userNames, resolvedBy)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  value: { flexGrow: 1 },
});
