import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { useCoupleUnits } from "@/app/screens/driver/coupling/useCoupleUnits";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { NoticeStrip } from "@/components/NoticeStrip";
import { formatDay } from "@/domain/dateText";
import type { Coupling } from "@/domain/model";
import { listUnavailableUnits } from "@/domain/unitAvailability";
import { joinDetails } from "@/domain/vehicleText";
import { useWallTime } from "@/hooks/useNow";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

export function LastUsedSection({ lastUsed }: { lastUsed: Coupling }): ReactNode {
  const navigation = useDriverNavigation();
  const { fleet, user } = useDriverServices();
  const unitsById = useStoreValue(fleet.store, (state) => state.unitsById);
  const now = useWallTime();
  const { coupleUnits, isBusy, errorMessage } = useCoupleUnits();
  const { tractorId, trailerIds, startedAt, endedAt } = lastUsed;
  const tractor = unitsById.get(tractorId);
  // The fleet cache loads after the coupling.
  if (!tractor) return null;

  const trailerNumbers = trailerIds.flatMap((id) => unitsById.get(id)?.vehicle.unitNumber ?? []);
  const [unavailableUnit] = listUnavailableUnits(lastUsed, unitsById, user.id);
  const pickTrailersAction = {
    label: "Pick trailers",
    onPress: () => navigation.navigate("PickTrailers", { tractorId }),
  };
  return (
    <ListSection label={joinDetails("Last used", formatDay(endedAt ?? startedAt, now))}>
      <ListRow
        icon="history"
        title={tractor.vehicle.unitNumber}
        subtitle={trailerNumbers.map((unitNumber) => `+ ${unitNumber}`).join("\n") || "No trailer"}
        control={
          <Button
            label="Couple again"
            variant="outlined"
            size="compact"
            isBusy={isBusy}
            isDisabled={unavailableUnit !== undefined}
            onPress={() => void coupleUnits(lastUsed)}
          />
        }
      />
      {unavailableUnit && (
        <NoticeStrip
          variant="warn"
          message={unavailableUnit.message}
          action={unavailableUnit.vehicleId === tractorId ? undefined : pickTrailersAction}
        />
      )}
      {errorMessage ? <NoticeStrip variant="error" message={errorMessage} /> : null}
    </ListSection>
  );
}
