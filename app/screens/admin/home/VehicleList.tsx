import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import type { FlatList } from "react-native";
import { RowList } from "@/app/screens/admin/shared/RowList";
import { useOpenAlarmCounts } from "@/app/screens/admin/shared/useOpenAlarmCounts";
import { useUserNames } from "@/app/screens/admin/shared/useUserNames";
import { EmptyState } from "@/components/EmptyState";
import { NoticeStrip } from "@/components/NoticeStrip";
import { hasMissingSensors } from "@/domain/sensorCoverage";
import { formatVehicleAlarmCount } from "@/services/oversight/alarmCounts";
import { searchUnits, type FleetUnit } from "@/services/fleet/FleetCache";
import { groupUnitsByType } from "@/services/oversight/groupUnitsByType";
import { MissingSensorsFilter } from "./MissingSensorsFilter";
import { VehicleFilterControls, type VehicleFilter } from "./VehicleFilterControls";
import { VehicleRow } from "./VehicleRow";

const EMPTY_FILTER: VehicleFilter = { query: "", type: "all", isIncompleteOnly: false };

interface VehicleListProps {
  units: readonly FleetUnit[];
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function VehicleList({ units, isRefreshing, onRefresh }: VehicleListProps): ReactNode {
  const userNames = useUserNames();
  const alarmCounts = useOpenAlarmCounts();
  const listRef = useRef<FlatList<FleetUnit>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const incompleteUnits = useMemo(() => units.filter(hasMissingSensors), [units]);
  const candidates = filter.isIncompleteOnly ? incompleteUnits : units;
  const matches = useMemo(
    () => groupUnitsByType(searchUnits(candidates, filter.query)),
    [candidates, filter.query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <>
      {alarmCounts?.total.isExact === false && (
        <NoticeStrip message="Only the newest alarms have badges. The Alarms tab lists them all." />
      )}
      <VehicleFilterControls filter={filter} matches={matches} onChange={setFilter} />
      <RowList
        ref={listRef}
        items={matches[filter.type]}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderRow={(unit, edges) => (
          <VehicleRow
            unit={unit}
            driverName={unit.vehicle.coupledBy ? userNames.get(unit.vehicle.coupledBy) : undefined}
            alarmLabel={alarmCounts && formatVehicleAlarmCount(alarmCounts, unit.vehicle.id)}
            {...edges}
          />
        )}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          filter.query === "" || filter.isIncompleteOnly ? (
            <MissingSensorsFilter
              unitCount={incompleteUnits.length}
              isApplied={filter.isIncompleteOnly}
              onChange={(isIncompleteOnly) => setFilter({ ...EMPTY_FILTER, isIncompleteOnly })}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="noResults"
            title="No matching vehicles"
            message="Check the unit number and the filter."
            action={{
              label: "Show all vehicles",
              variant: "neutral",
              onPress: () => setFilter(EMPTY_FILTER),
            }}
          />
        }
      />
    </>
  );
}
