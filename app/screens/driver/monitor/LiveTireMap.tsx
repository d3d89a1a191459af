import { useMemo, type ReactNode } from "react";
import { selectPrimaryAlarm } from "@/app/screens/driver/status/selectPrimaryAlarm";
import { ScrollingTireMap } from "@/components/ScrollingTireMap";
import type { TireAddress, TireMapUnit } from "@/components/TireMap/layout";
import { formatUnitRole } from "@/domain/couplings";
import type { Position } from "@/domain/model";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { MonitoredUnit } from "@/services/monitor/TireStores";
import { LiveTile } from "./LiveTile";
import { CaptionClock } from "./ReadingCaption";

type MapUnit = TireMapUnit & Pick<MonitoredUnit, "tireStores">;

interface LiveTireMapProps {
  units: readonly MonitoredUnit[];
  /** The unit to scroll to while no alarm is open. */
  requestedVehicleId: string | undefined;
}

function createMapUnit({ vehicle, tireStores }: MonitoredUnit, unitIndex: number): MapUnit {
  return { ...vehicle, title: vehicle.unitNumber, subtitle: formatUnitRole(unitIndex), tireStores };
}

function renderTire(position: Position, unit: MapUnit): ReactNode {
  const store = unit.tireStores.get(position);
  return store && <LiveTile store={store} />;
}

function findFirstTire(unit: MapUnit | undefined): TireAddress | null {
  const [position] = unit?.tireStores.keys() ?? [];
  return unit && position ? { unitId: unit.id, position } : null;
}

export function LiveTireMap({ units, requestedVehicleId }: LiveTireMapProps): ReactNode {
  const mapUnits = useMemo(() => units.map(createMapUnit), [units]);
  const alarmTire = useStoreValue(
    useDriverServices().monitoring.alarms.store,
    (state) => selectPrimaryAlarm(state.alarms)?.tire,
  );
  const focusedTire = alarmTire
    ? { unitId: alarmTire.vehicleId, position: alarmTire.position }
    : findFirstTire(mapUnits.find((unit) => unit.id === requestedVehicleId));
  return (
    <CaptionClock>
      <ScrollingTireMap units={mapUnits} renderTire={renderTire} focusedTire={focusedTire} />
    </CaptionClock>
  );
}
