import { listVehicleIds } from "@/domain/couplings";
import type { Coupling, Unit } from "@/domain/model";
import { getSearchKey, getSortKey } from "@/domain/unitNumbers";
import { getUnitNumber, getUserName } from "./displayNames";

export interface CoupledDriver {
  coupling: Coupling;
  driverName: string;
  /** From front to rear. */
  unitNumbers: string[];
  searchKeys: string[];
}

/** Joins `couplings` with their names, in order of driver name. */
export function listCoupledDrivers(
  couplings: readonly Coupling[],
  userNames: ReadonlyMap<string, string>,
  unitsById: ReadonlyMap<string, Unit>,
): CoupledDriver[] {
  return couplings
    .map((coupling) => {
      const driverName = getUserName(userNames, coupling.driverId);
      const unitNumbers = listVehicleIds(coupling).map((id) => getUnitNumber(unitsById.get(id)));
      const searchKeys = [driverName, ...unitNumbers].map(getSearchKey);
      return { coupling, driverName, unitNumbers, searchKeys };
    })
    .sort((first, second) =>
      getSortKey(first.driverName) < getSortKey(second.driverName) ? -1 : 1,
    );
}

/** Returns the `drivers` whose name or one of whose unit numbers contains `query`. */
export function searchCoupledDrivers(
  drivers: readonly CoupledDriver[],
  query: string,
): CoupledDriver[] {
  const searchKey = getSearchKey(query);
  return drivers.filter(({ searchKeys }) => searchKeys.some((key) => key.includes(searchKey)));
}
