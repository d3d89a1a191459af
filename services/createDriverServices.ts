import { AlarmAnnouncer } from "./alerts/AlarmAnnouncer";
import { connectAlarmNotifications } from "./alerts/alarmNotifications";
import { connectInterruptionNotices } from "./alerts/interruptionNotices";
import { connectTireNotices } from "./alerts/tireNotices";
import { CouplingService } from "./coupling/CouplingService";
import { createCouplingStore } from "./coupling/couplingStore";
import type { UserContext } from "./createCoreServices";
import { DongleService } from "./dongle/DongleService";
import { connectDongleSignals } from "./dongle/dongleSignals";
import { createFleetServices, type FleetServices } from "./fleet/createFleetServices";
import { readCheckpoint } from "./monitor/checkpoint";
import { MonitoringService } from "./monitor/MonitoringService";
import { NearbyUnits } from "./nearby/NearbyUnits";
import { getDriverStorage } from "./storage/storageSchema";
import { RefusalLog } from "./sync/RefusalLog";
import { sendOperation } from "./sync/sendOperation";
import { SyncQueue } from "./sync/SyncQueue";

export interface DriverServices extends UserContext, FleetServices {
  role: "driver";
  syncQueue: SyncQueue;
  refusalLog: RefusalLog;
  coupling: CouplingService;
  monitoring: MonitoringService;
  announcer: AlarmAnnouncer;
  dongle: DongleService;
  nearbyUnits: NearbyUnits;
}

/**
 * Resumes monitoring from three stored items. The fleet cache and the sync queue load afterwards.
 * Resolves to null if the driver signed out in the meantime.
 */
export async function createDriverServices(context: UserContext): Promise<DriverServices | null> {
  const { adapters, localStore, scope, user } = context;
  const storage = getDriverStorage(user);
  const [storedCoupling, storedRefusals, checkpoint] = await Promise.all([
    localStore.readItem(storage.coupling),
    localStore.readItem(storage.refusals),
    readCheckpoint(context),
  ]);
  if (!scope.isActive()) return null;

  const repository = adapters.backend.createDriverRepository(user);
  const fleetServices = createFleetServices(context);
  const syncQueue = new SyncQueue(context, (operation) =>
    sendOperation(operation, repository, fleetServices.fleetSync),
  );
  const base = { ...context, ...fleetServices, syncQueue };
  const refusalLog = new RefusalLog(context, syncQueue, storedRefusals ?? []);
  const couplingStore = createCouplingStore(context, storedCoupling);
  const coupling = new CouplingService({ ...base, repository, couplingStore });

  const monitoring = new MonitoringService(context, syncQueue, checkpoint);
  const { alarms, tires } = monitoring;
  const announcer = new AlarmAnnouncer(context, alarms);
  const dongle = new DongleService(context);
  connectAlarmNotifications(context, alarms, announcer);
  connectDongleSignals(context, dongle, { alarms, announcer, tires });
  connectTireNotices(context, tires);
  monitoring.followCoupling(coupling);
  connectInterruptionNotices(context, couplingStore);
  syncQueue.resumeSync();

  const nearbyUnits = new NearbyUnits({ ...base, monitoring });
  return {
    ...base,
    role: "driver",
    refusalLog,
    coupling,
    monitoring,
    announcer,
    dongle,
    nearbyUnits,
  };
}
