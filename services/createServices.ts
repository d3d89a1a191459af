import { createStore, type StoreApi } from "zustand/vanilla";
import type { User } from "@/domain/model";
import { announceInterruption } from "./alerts/interruptionNotices";
import { createAdminServices, type AdminServices } from "./createAdminServices";
import { createCoreServices, type CoreServices } from "./createCoreServices";
import { createDriverServices, type DriverServices } from "./createDriverServices";
import type { Adapters } from "./ports/adapters";
import { Scope } from "./runtime/Scope";

export type UserServices = DriverServices | AdminServices;

interface RootState {
  /** False until the stored session, if any, has been resumed. */
  isStarted: boolean;
  /** Null while nobody is signed in. */
  userServices: UserServices | null;
}

export interface Services extends CoreServices {
  store: StoreApi<RootState>;
}

/** Builds and starts the app's logic. It runs whether or not a screen is mounted. */
export function createServices(adapters: Adapters): Services {
  const core = createCoreServices(adapters);
  const store = createStore<RootState>(() => ({ isStarted: false, userServices: null }));
  followSession(core, store);
  void core.permissions.refreshReport();
  // Preferences load first, so that a restored alarm uses the driver's volume and units.
  core.prefs
    .restorePrefs()
    .then(() => core.session.restoreSession())
    .catch((error) => core.logger.logError("Restoring the session failed", error));
  return { ...core, store };
}

function hasSameAccess(first: User, second: User | null): boolean {
  return first.id === second?.id && first.role === second.role && first.fleetId === second.fleetId;
}

/** Replaces `userServices` whenever the user, their role or their fleet changes. */
function followSession(core: CoreServices, store: StoreApi<RootState>): void {
  let activeScope: Scope | null = null;

  async function startUserServices(user: User): Promise<void> {
    const scope = new Scope(core.scheduler);
    activeScope = scope;
    const context = { ...core, user, scope };
    const userServices =
      user.role === "admin" ? createAdminServices(context) : await createDriverServices(context);
    if (scope.isActive()) store.setState({ isStarted: true, userServices });
  }

  core.session.store.subscribe(({ user, errorCode }, previous) => {
    if (user && hasSameAccess(user, previous.user)) return;
    const wasMonitoring = isMonitoring(store.getState().userServices);
    activeScope?.dispose();
    store.setState({ userServices: null });

    const isOwnSignOut = !user && !errorCode;
    if (wasMonitoring && !isOwnSignOut) {
      announceInterruption(
        core,
        errorCode === "userDisabled" ? "accountDisabled" : "accountChanged",
      );
    }
    if (!user) return store.setState({ isStarted: true });
    startUserServices(user).catch((error) =>
      core.logger.logError(`Starting the services of user ${user.id} failed`, error),
    );
  });
}

function isMonitoring(services: UserServices | null): boolean {
  return services?.role === "driver" && services.coupling.store.getState().current !== null;
}
