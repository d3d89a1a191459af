import type { ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { getRowEdges } from "@/components/ListCell/rowEdges";
import { SectionLabel } from "@/components/SectionLabel";
import { SkeletonList } from "@/components/SkeletonList";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACING } from "@/constants/spacing";
import { useStoreState } from "@/hooks/useStoreValue";
import type { AutoLearnSession } from "@/services/autoLearn/AutoLearnSession";
import { DiscoveredSensorRow } from "./DiscoveredSensorRow";
import { ScanStatusCard } from "./ScanStatusCard";
import type { SelectionTabProps } from "./sensorSelection";

export interface DiscoveredSensorListProps extends SelectionTabProps {
  session: AutoLearnSession;
}

export function DiscoveredSensorList(props: DiscoveredSensorListProps): ReactNode {
  const { session, selectedId, onSelect } = props;
  const { remainingSeconds, sensors } = useStoreState(session.store);
  const restartScan = (): void => session.startScan();

  if (remainingSeconds === 0 && sensors.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="noSensors"
          title="No sensors found"
          message="A resting sensor rarely reports. Unscrew it and remount it on the valve to wake it, then scan again."
          action={{ label: "Scan again", icon: "refresh", onPress: restartScan }}
        />
      </ScrollView>
    );
  }
  return (
    <FlatList
      data={sensors}
      extraData={selectedId}
      keyExtractor={(sensor) => sensor.sensorId}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScanStatusCard
            position={props.position}
            remainingSeconds={remainingSeconds}
            risenSensor={sensors.find((sensor) => sensor.riseKpa !== null)}
            selectedId={selectedId}
            onSelect={onSelect}
            onRestart={restartScan}
          />
          <SectionLabel label="Unassigned sensors, strongest first" />
        </View>
      }
      ListEmptyComponent={<SkeletonList rowCount={3} accessibilityLabel="Looking for sensors" />}
      renderItem={({ item, index }) => (
        <DiscoveredSensorRow
          sensor={item}
          {...getRowEdges(index, sensors.length)}
          isSelected={item.sensorId === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
