import { useState } from "react";
import { showToast } from "@/components/Toast";
import { listVehicleIds, MAX_TRAILER_COUNT, type UnitSelection } from "@/domain/couplings";
import type { Vehicle } from "@/domain/model";
import { listUnavailableUnits, type UnavailableUnit } from "@/domain/unitAvailability";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

interface TrailerSelection {
  selection: UnitSelection;
  vehicles: Vehicle[];
  /**
   * These stay in `selection` until the driver edits it. Removing one automatically would let the
   * driver confirm without noticing, and pull an unmonitored trailer.
   */
  unavailableUnits: UnavailableUnit[];
  toggleTrailer: (vehicleId: string) => void;
}

/** Holds the ordered trailers behind `tractorId`, starting from those that are coupled now. */
export function useTrailerSelection(tractorId: string): TrailerSelection {
  const { coupling, fleet, user } = useDriverServices();
  const unitsById = useStoreValue(fleet.store, (state) => state.unitsById);
  const [trailerIds, setTrailerIds] = useState(
    () => coupling.store.getState().current?.coupling.trailerIds ?? [],
  );
  const selection = { tractorId, trailerIds };
  const isFleetLoaded = unitsById.size > 0;
  const unavailableUnits = isFleetLoaded ? listUnavailableUnits(selection, unitsById, user.id) : [];

  function toggleTrailer(vehicleId: string): void {
    const availableIds = trailerIds.filter((id) =>
      unavailableUnits.every((unit) => unit.vehicleId !== id),
    );
    if (trailerIds.includes(vehicleId)) {
      setTrailerIds(availableIds.filter((id) => id !== vehicleId));
    } else if (availableIds.length < MAX_TRAILER_COUNT) {
      setTrailerIds([...availableIds, vehicleId]);
    } else {
      showToast(`You can couple up to ${MAX_TRAILER_COUNT} trailers. Remove one first.`, "info");
    }
  }

  const vehicles = listVehicleIds(selection).flatMap((id) => unitsById.get(id)?.vehicle ?? []);
  return { selection, vehicles, unavailableUnits, toggleTrailer };
}
