import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ListCell } from "@/components/ListCell";
import { getRowEdges } from "@/components/ListCell/rowEdges";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { formatPressure, formatTemperature } from "@/domain/measurements";
import type { Limits, Reading } from "@/domain/model";
import { listAlarmReasons } from "@/domain/tireState";
import { useNow } from "@/hooks/useNow";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import type { TireStore } from "@/services/monitor/TireStores";
import { TireOverview } from "./TireOverview";

const REFRESH_INTERVAL_MS = 10_000;

function ReadingColumns({ reading, limits }: { reading: Reading; limits: Limits }): ReactNode {
  const { scheduler } = useDriverServices();
  const { pressureUnit, tempUnit } = useDisplayUnits();
  const reasons = listAlarmReasons(reading, limits);
  const isPressureAbnormal = reasons.some((reason) => reason !== "temp");
  return (
    <>
      <Text variant="detail" color="textSecondary" isTabular style={styles.time}>
        {format(scheduler.convertToWallTime(reading.at), "pp")}
      </Text>
      <Text
        variant="detail"
        weight="bold"
        color={isPressureAbnormal ? "alarmText" : "text"}
        isTabular
      >
        {`${reading.leakFlag ? "Leak · " : ""}${formatPressure(reading.kpa, pressureUnit)}`}
      </Text>
      <Text
        variant="detail"
        align="right"
        color={reasons.includes("temp") ? "alarmText" : "text"}
        isTabular
        style={styles.temperature}
      >
        {formatTemperature(reading.tempC, tempUnit)}
      </Text>
    </>
  );
}

/** The tire's last 30 minutes of readings, newest first, below its overview. */
export function ReadingList({ store }: { store: TireStore }): ReactNode {
  const { monitor } = useDriverServices().monitoring;
  const tire = useStoreState(store);
  const now = Math.max(useNow(REFRESH_INTERVAL_MS), tire.reading?.at ?? 0);
  const readings = tire.sensorId ? monitor.listReadings(tire.sensorId) : [];
  return (
    <FlatList
      data={[...readings].reverse()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<TireOverview tire={tire} readings={readings} now={now} />}
      ListEmptyComponent={
        <ListCell isFirst isLast>
          <Text variant="detail" color="textSecondary">
            No readings. A parked sensor may report only every few minutes.
          </Text>
        </ListCell>
      }
      renderItem={({ item, index }) => (
        <ListCell accessible {...getRowEdges(index, readings.length)}>
          <ReadingColumns reading={item} limits={tire.limits} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  time: { flex: 1 },
  temperature: { minWidth: 64 },
});
