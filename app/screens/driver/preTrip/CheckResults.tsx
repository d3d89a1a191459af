import type { ReactNode } from "react";
import { ListSection } from "@/components/ListSection";
import { evaluatePreTrip, listTiresWithFindings } from "@/domain/preTrip";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import { listSnapshots } from "@/services/monitor/TireStores";
import { ListRow } from "@/components/ListRow";
import { TireFindingRow } from "./TireFindingRow";
import { UnitProgressRow } from "./UnitProgressRow";
import type { AlertFinding } from "./useAlertFindings";
import { VerdictCard } from "./VerdictCard";

export function CheckResults({
  alertFindings,
}: {
  alertFindings: readonly AlertFinding[];
}): ReactNode {
  const { units, summary } = useStoreState(useDriverServices().monitoring.tires.store);
  const tires = units.flatMap(listSnapshots);
  const result = evaluatePreTrip(tires, alertFindings.length);
  return (
    <>
      <VerdictCard result={result} summary={summary} />
      {result.problemCount > 0 && (
        <ListSection label="Needs attention">
          {listTiresWithFindings(tires).map(({ unitIndex, vehicleId, position }) => {
            const tireStore = units[unitIndex]?.tireStores.get(position);
            return (
              tireStore && <TireFindingRow key={`${vehicleId}_${position}`} tireStore={tireStore} />
            );
          })}
          {alertFindings.map((finding) => (
            <ListRow key={finding.title} iconTone="warn" {...finding} />
          ))}
        </ListSection>
      )}
      <ListSection label="Tires">
        {units.map((unit) => (
          <UnitProgressRow
            key={unit.vehicle.id}
            vehicle={unit.vehicle}
            tires={listSnapshots(unit)}
          />
        ))}
      </ListSection>
    </>
  );
}
