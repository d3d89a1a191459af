import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { SPACING } from "@/constants/spacing";
import { formatCount } from "@/domain/text";
import type { PositionedSensor } from "@/domain/vehicleSettings";
import { joinDetails } from "@/domain/vehicleText";

interface ReleaseSensorsSheetProps {
  isOpen: boolean;
  sensors: readonly PositionedSensor[];
  onConfirm: () => void;
  onClose: () => void;
}

export function ReleaseSensorsSheet({
  sensors,
  ...sheetProps
}: ReleaseSensorsSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title={`Release ${formatCount(sensors.length, "sensor")}?`}
      message="The new layout no longer has these tires. You can assign their sensors again afterward."
      confirmLabel="Release and save"
      cancelLabel="Keep editing"
      variant="destructive"
      {...sheetProps}
    >
      <View style={styles.sensors}>
        {sensors.map(({ position, sensorId }) => (
          <Badge key={position} tone="warn" label={joinDetails(position, sensorId)} />
        ))}
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  sensors: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginBottom: SPACING.xs },
});
