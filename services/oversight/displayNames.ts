import type { Unit } from "@/domain/model";

// A record can arrive before the user or the vehicle that it refers to.

export function getUserName(userNames: ReadonlyMap<string, string>, userId: string): string {
  return userNames.get(userId) ?? "Unknown user";
}

export function getUnitNumber(unit: Unit | undefined): string {
  return unit?.vehicle.unitNumber ?? "Unknown unit";
}
