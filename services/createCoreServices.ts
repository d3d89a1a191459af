import type { User } from "@/domain/model";
import { AlertPlayer } from "./alerts/AlertPlayer";
import { PermissionService } from "./permissions/PermissionService";
import type { Adapters } from "./ports/adapters";
import type { Logger } from "./ports/system";
import { PrefsService } from "./prefs/PrefsService";
import { createDeviceStore, type DeviceStore } from "./runtime/deviceStore";
import { Scheduler } from "./runtime/Scheduler";
import type { Scope } from "./runtime/Scope";
import { ScanService } from "./scanning/ScanService";
import { SessionService } from "./session/SessionService";
import { LocalStore } from "./storage/LocalStore";

/** The services that live as long as the process. */
export interface CoreServices {
  adapters: Adapters;
  logger: Logger;
  scheduler: Scheduler;
  device: DeviceStore;
  localStore: LocalStore;
  /** Writes in its own batches, so that a fleet cache that does not fit blocks no other write. */
  cacheStore: LocalStore;
  prefs: PrefsService;
  session: SessionService;
  permissions: PermissionService;
  scan: ScanService;
  alertPlayer: AlertPlayer;
}

/** What a service receives if it lives only while `user` is signed in. */
export interface UserContext extends CoreServices {
  user: User;
  scope: Scope;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const { logger } = adapters;
  const scheduler = new Scheduler(adapters.clock, logger);
  const device = createDeviceStore(adapters, scheduler);
  const localStore = new LocalStore(adapters.storage, scheduler, logger);
  const prefs = new PrefsService(localStore);
  const base = { adapters, logger, scheduler, device, localStore, prefs };
  const permissions = new PermissionService(base);
  adapters.backgroundTask.watchEvents(() => scheduler.processDeadlines());
  return {
    ...base,
    permissions,
    cacheStore: new LocalStore(adapters.storage, scheduler, logger),
    session: new SessionService(base),
    scan: new ScanService({ ...base, permissions }),
    alertPlayer: new AlertPlayer(base),
  };
}
