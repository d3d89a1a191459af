import type { Unit, Vehicle, VehicleSettings } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import type { BindingChange, DecodedVin } from "@/services/ports/adminRepository";
import { BackendError, getErrorCode } from "@/services/ports/backendError";
import { assertOnline } from "@/services/runtime/assertOnline";

const VIN_DECODE_TIMEOUT_MS = 5000;

/**
 * An admin's changes to vehicles and bindings. A write is never queued: it rejects with a
 * `BackendError`, or resolves once the fleet cache has been refreshed.
 */
export class VehicleService {
  constructor(private readonly context: AdminContext) {}

  /** Pass one ID to every attempt of `createVehicle`, so that a retry adds no second vehicle. */
  createVehicleId(): string {
    return this.context.adapters.createId();
  }

  async createVehicle(vehicleId: string, settings: VehicleSettings): Promise<void> {
    const { adminRepository } = this.context;
    try {
      await this.sendWrite(vehicleId, () => adminRepository.createVehicle(vehicleId, settings));
    } catch (error) {
      if (getErrorCode(error) !== "vehicleChanged") throw error;
      // An attempt with other settings committed after its timeout. Sensors on the vehicle mean
      // that another admin has worked on it since.
      const { vehicle, sensors } = await this.reloadUnit(vehicleId);
      if (Object.keys(sensors).length > 0) throw error;
      await this.updateVehicle(vehicle, settings);
    }
  }

  /** Rejects with "vehicleChanged" if the server has a later version than `loadedVehicle`. */
  updateVehicle(loadedVehicle: Vehicle, settings: VehicleSettings): Promise<void> {
    const { id, updatedAt } = loadedVehicle;
    const { adminRepository } = this.context;
    return this.sendWrite(id, () => adminRepository.updateVehicle(id, settings, updatedAt));
  }

  deleteVehicle(vehicleId: string): Promise<void> {
    return this.sendWrite(vehicleId, () => this.context.adminRepository.deleteVehicle(vehicleId));
  }

  changeBinding(change: BindingChange): Promise<void> {
    const { adminRepository } = this.context;
    return this.sendWrite(change.vehicleId, () => adminRepository.changeBinding(change));
  }

  /** Resolves to the server's current version of `vehicleId`. */
  async reloadUnit(vehicleId: string): Promise<Unit> {
    assertOnline(this.context.device);
    await this.context.fleetSync.refreshUnit(vehicleId);
    const unit = this.context.fleet.getUnit(vehicleId);
    if (!unit) throw new BackendError("notFound", `Vehicle ${vehicleId} is not in the cache`);
    return unit;
  }

  /** Resolves to null on any failure, including a timeout. */
  async decodeVin(vin: string): Promise<DecodedVin | null> {
    const { adminRepository, logger, scheduler } = this.context;
    try {
      assertOnline(this.context.device);
      return await scheduler.applyTimeout(adminRepository.decodeVin(vin), VIN_DECODE_TIMEOUT_MS);
    } catch (error) {
      logger.logError(`Decoding vin ${vin} failed`, error);
      return null;
    }
  }

  private async sendWrite(vehicleId: string, startWrite: () => Promise<void>): Promise<void> {
    const { fleetSync, logger, scheduler } = this.context;
    assertOnline(this.context.device);
    await scheduler.applyTimeout(startWrite());
    // The write has committed. If the refresh fails, the fleet listener delivers the change later.
    await fleetSync
      .refreshUnit(vehicleId)
      .catch((error) => logger.logError(`Refreshing vehicle ${vehicleId} failed`, error));
  }
}
