import type { AlarmStatus } from "@/domain/alarmStatus";
import type { Alarm, SensorMap, Unit, User, Vehicle } from "@/domain/model";
import type { AdminRepository } from "./adminRepository";
import type { DriverRepository } from "./driverRepository";
import type { Observer, Unsubscribe } from "./subscription";

/**
 * The server. Reads and watchers deliver only data that the server has confirmed.
 * A promise may never settle on an unresponsive network, so callers apply a timeout.
 */
export interface Backend {
  auth: Authenticator;
  users: UserRepository;
  createFleetRepository(user: User): FleetRepository;
  createDriverRepository(driver: User): DriverRepository;
  createAdminRepository(admin: User): AdminRepository;
  /** Reopens the connection at once instead of waiting for the SDK's backoff. */
  resetConnection(): Promise<void>;
}

export interface Authenticator {
  /** Resolves to the user ID. */
  signIn(email: string, password: string): Promise<string>;
  signOut(): Promise<void>;
  /** Calls `listener` once the stored session is restored, and on each change. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
}

/** Reads the caller's own profile, even if it is disabled. Null means that none exists. */
export interface UserRepository {
  /** Reads from the server, never from a listener's last snapshot. */
  getUser(userId: string): Promise<User | null>;
  watchUser(userId: string, observer: Observer<User | null>): Unsubscribe;
}

export type AlarmFilter = { driverId: string } | { vehicleId: string } | { status: AlarmStatus };

/** Reads that both roles make. Deleted vehicles are included. */
export interface FleetRepository {
  /**
   * Delivers the vehicles whose `syncTimestamp` exceeds `cursor` (possibly none), and afterwards
   * only the vehicles that change.
   */
  watchVehicles(cursor: number, observer: Observer<Vehicle[]>): Unsubscribe;
  watchVehicle(vehicleId: string, observer: Observer<Vehicle>): Unsubscribe;
  /** Resolves to an entry for each of `vehicleIds`. */
  getSensorMaps(vehicleIds: readonly string[]): Promise<Map<string, SensorMap>>;
  /** Reads a vehicle and its bindings, reflecting every write that has already committed. */
  getUnit(vehicleId: string): Promise<Unit>;
  /** Delivers the newest `limit` matches by `raisedAt`. A driver filters by their own ID. */
  watchAlarms(filter: AlarmFilter, limit: number, observer: Observer<Alarm[]>): Unsubscribe;
}
