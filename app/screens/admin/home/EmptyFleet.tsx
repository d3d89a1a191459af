import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SPACING } from "@/constants/spacing";

interface EmptyFleetProps {
  onAdd: () => void;
  onImport: () => void;
}

export function EmptyFleet({ onAdd, onImport }: EmptyFleetProps): ReactNode {
  return (
    <View style={styles.container}>
      <EmptyState
        illustration="truck"
        title="Add your first vehicle"
        message="Set up a tractor or trailer and its sensors, so that a driver can couple it."
        action={{ label: "Add a vehicle", icon: "plus", onPress: onAdd }}
        style={styles.emptyState}
      />
      <Button
        label="Import a spreadsheet"
        icon="tray-arrow-down"
        variant="neutral"
        onPress={onImport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center" },
  emptyState: { flexGrow: 0, paddingBottom: SPACING.md },
});
