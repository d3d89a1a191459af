import type { AlarmStatus } from "@/domain/alarmStatus";
import type { Alarm, Coupling, User } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import { LiveQuery } from "@/services/runtime/LiveQuery";
import { BADGE_ALARM_LIMIT } from "./alarmCounts";

/** Allows for the cold start of a Cloud Function. */
const FUNCTION_TIMEOUT_MS = 20_000;

/** An admin's live view of the fleet's users, couplings and open alarms, and the commands on them. */
export class OversightService {
  readonly userQuery: LiveQuery<User[]>;
  readonly activeAlarmQuery: LiveQuery<Alarm[]>;
  readonly unresolvedAlarmQuery: LiveQuery<Alarm[]>;
  /** Started by the screen that shows it, because it reads one document for each driver. */
  readonly couplingQuery: LiveQuery<Coupling[]>;
  private readonly badgeQueries: readonly (LiveQuery<User[]> | LiveQuery<Alarm[]>)[];

  constructor(private readonly context: AdminContext) {
    const { adminRepository, scope } = context;
    this.userQuery = new LiveQuery(context, {
      name: "users",
      subscribe: (observer) => adminRepository.watchUsers(observer),
    });
    this.couplingQuery = new LiveQuery(context, {
      name: "open couplings",
      subscribe: (observer) => adminRepository.watchOpenCouplings(observer),
    });
    this.activeAlarmQuery = this.createAlarmQuery("active");
    this.unresolvedAlarmQuery = this.createAlarmQuery("unresolved");
    this.badgeQueries = [this.userQuery, this.activeAlarmQuery, this.unresolvedAlarmQuery];
    for (const query of this.badgeQueries) scope.addCleanup(query.startQuery());
  }

  refreshBadges(): void {
    for (const query of this.badgeQueries) query.refreshQuery();
  }

  releaseCoupling(couplingId: string): Promise<void> {
    const { adminRepository, scheduler } = this.context;
    return scheduler.applyTimeout(adminRepository.releaseCoupling(couplingId), FUNCTION_TIMEOUT_MS);
  }

  resolveAlarm(alarmId: string): Promise<void> {
    const { adminRepository, scheduler } = this.context;
    return scheduler.applyTimeout(adminRepository.resolveAlarm(alarmId), FUNCTION_TIMEOUT_MS);
  }

  private createAlarmQuery(status: AlarmStatus): LiveQuery<Alarm[]> {
    return new LiveQuery(this.context, {
      name: `${status} alarm badges`,
      subscribe: (observer) =>
        this.context.fleetRepository.watchAlarms({ status }, BADGE_ALARM_LIMIT, observer),
    });
  }
}
