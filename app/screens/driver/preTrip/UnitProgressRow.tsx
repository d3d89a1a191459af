import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { ListCell } from "@/components/ListCell";
import { Text } from "@/components/Text";
import type { ColorName } from "@/constants/colors";
import { SPACING } from "@/constants/spacing";
import type { Vehicle } from "@/domain/model";
import { parsePosition } from "@/domain/positions";
import { listTireFindings } from "@/domain/preTrip";
import type { TireSnapshot } from "@/domain/tires";
import { useTheme } from "@/hooks/useTheme";

type CheckState = "alarm" | "warn" | "waiting" | "ok";

const MARKS: Record<
  CheckState,
  { icon: IconName; color: ColorName; fill: ColorName; border: ColorName }
> = {
  alarm: { icon: "close-thick", color: "onAlarmFill", fill: "alarmFill", border: "alarmFill" },
  warn: { icon: "exclamation-thick", color: "onWarnFill", fill: "warnFill", border: "warnFill" },
  waiting: { icon: "dots-horizontal", color: "textSecondary", fill: "surface", border: "border" },
  ok: { icon: "check-bold", color: "okText", fill: "okTint", border: "okBorder" },
};

interface UnitProgressRowProps {
  vehicle: Vehicle;
  tires: readonly TireSnapshot[];
}

function getCheckState(tire: TireSnapshot): CheckState {
  if (tire.hasOpenAlarm) return "alarm";
  if (listTireFindings(tire).length > 0) return "warn";
  return tire.isWaiting ? "waiting" : "ok";
}

function TireMark({ tire }: { tire: TireSnapshot }): ReactNode {
  const { colors } = useTheme();
  const { icon, color, fill, border } = MARKS[getCheckState(tire)];
  return (
    <View style={[styles.mark, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <Icon name={icon} size={14} color={color} />
    </View>
  );
}

/** Shows one mark for each of `tires`, grouped by axle from front to rear. */
export function UnitProgressRow({ vehicle, tires }: UnitProgressRowProps): ReactNode {
  const okCount = tires.filter((tire) => getCheckState(tire) === "ok").length;
  return (
    <ListCell accessible style={styles.cell}>
      <View style={styles.heading}>
        <Text weight="semibold" style={styles.unitNumber}>
          {vehicle.unitNumber}
        </Text>
        <Text variant="detail" color="textSecondary">
          {okCount} of {tires.length} OK
        </Text>
      </View>
      <View style={styles.axles}>
        {vehicle.axles.map((axle) => (
          <View key={axle.index} style={styles.axle}>
            {tires
              .filter((tire) => parsePosition(tire.position).axleIndex === axle.index)
              .map((tire) => (
                <TireMark key={tire.position} tire={tire} />
              ))}
          </View>
        ))}
      </View>
    </ListCell>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: "column", alignItems: "stretch", gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  unitNumber: { flex: 1 },
  axles: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.sm },
  axle: { flexDirection: "row", gap: 3 },
  mark: {
    width: 20,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 7,
  },
});
