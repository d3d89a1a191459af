import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListCell, type ListCellProps } from "@/components/ListCell";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Tone } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import { formatAlarmStatus, getAlarmStatus, type AlarmStatus } from "@/domain/alarmStatus";
import { ALARM_TITLES, formatAlarmValue } from "@/domain/alarmText";
import { formatDateTime } from "@/domain/dateText";
import type { Alarm, AlarmReason, DisplayUnits } from "@/domain/model";
import { formatPosition } from "@/domain/positions";
import { joinDetails } from "@/domain/vehicleText";

const STATUS_TONES: Record<AlarmStatus, Tone> = {
  active: "alarm",
  unresolved: "warn",
  cleared: "ok",
};
const REASON_ICONS: Record<AlarmReason, IconName> = {
  leak: "weather-windy",
  low: "car-tire-alert",
  temp: "thermometer-high",
  high: "gauge-full",
};

interface AlarmContentProps {
  alarm: Alarm;
  unitNumber: string | undefined;
  displayUnits: DisplayUnits;
  /** The wall time, which decides whether a date is shown. */
  now: number;
  /** Further lines, such as "Waiting to sync". */
  details?: readonly string[];
  /** Non-interactive content below the lines. */
  children?: ReactNode;
}

interface AlarmRowProps extends AlarmContentProps, Pick<ListCellProps, "isFirst" | "isLast"> {
  /** A button shown below the text. */
  action?: ReactNode;
  onPress?: () => void;
}

function AlarmContent({
  alarm,
  unitNumber,
  displayUnits,
  now,
  details = [],
  children,
}: AlarmContentProps): ReactNode {
  const status = getAlarmStatus(alarm);
  return (
    <>
      <View style={styles.summary}>
        <IconTile
          icon={REASON_ICONS[alarm.reason]}
          tone={status === "cleared" ? "neutral" : STATUS_TONES[status]}
        />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text weight="semibold">{ALARM_TITLES[alarm.reason]}</Text>
            <Text weight="bold" isTabular color={status === "active" ? "alarmText" : "text"}>
              {formatAlarmValue(alarm, displayUnits)}
            </Text>
          </View>
          <Text variant="detail" weight="medium">
            {joinDetails(unitNumber, formatPosition(alarm.position))}
          </Text>
          <View style={styles.line}>
            <Text variant="detail" color="textSecondary">
              {formatDateTime(alarm.raisedAt, now)}
            </Text>
            <Badge label={formatAlarmStatus(alarm)} tone={STATUS_TONES[status]} />
          </View>
          {details.map((detail) => (
            <Text key={detail} variant="detail" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </>
  );
}

export function AlarmRow({
  isFirst,
  isLast,
  action,
  onPress,
  ...contentProps
}: AlarmRowProps): ReactNode {
  return (
    <ListCell isFirst={isFirst} isLast={isLast} style={styles.cell}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          <AlarmContent {...contentProps} />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <AlarmContent {...contentProps} />
        </View>
      )}
      {action}
    </ListCell>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: "column", alignItems: "stretch", gap: SPACING.sm },
  content: { gap: SPACING.sm },
  summary: { flexDirection: "row", gap: SPACING.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
