import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import type { User } from "@/domain/model";
import type { CoreServices } from "@/services/createCoreServices";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import type { Unsubscribe } from "@/services/ports/subscription";
import { watchWithRetry } from "@/services/runtime/watchWithRetry";
import { SESSION_ITEM } from "@/services/storage/storageSchema";

const SIGN_IN_TIMEOUT_MS = 20_000;

interface SessionState {
  user: User | null;
  /**
   * "pending" until Auth has restored `user`; "expired" if Auth dropped the session, for example
   * after a password reset. Monitoring continues in both, and only syncing waits.
   */
  authStatus: "pending" | "confirmed" | "expired";
  /** Why the last sign-in failed, or why the server ended the session. */
  errorCode: BackendErrorCode | null;
}

type Dependencies = Pick<CoreServices, "adapters" | "logger" | "scheduler" | "localStore">;

export class SessionService {
  readonly store = createStore<SessionState>(() => ({
    user: null,
    authStatus: "pending",
    errorCode: null,
  }));
  private stopProfileWatcher: Unsubscribe | null = null;

  constructor(private readonly core: Dependencies) {}

  /** The server denies every request until this is true. */
  isAuthConfirmed(): boolean {
    return this.store.getState().authStatus === "confirmed";
  }

  /** Signs in from the stored profile, without waiting for Auth or the network. */
  async restoreSession(): Promise<void> {
    this.store.setState({ user: await this.core.localStore.readItem(SESSION_ITEM) });
    this.core.adapters.backend.auth.watchUserId((userId) => this.handleAuthChange(userId));
  }

  /** Never rejects: a failure sets `errorCode`. */
  async signIn(email: string, password: string): Promise<void> {
    const { auth, users } = this.core.adapters.backend;
    this.store.setState({ errorCode: null });
    try {
      const request = auth.signIn(email.trim(), password).then((userId) => users.getUser(userId));
      this.applyProfile(await this.core.scheduler.applyTimeout(request, SIGN_IN_TIMEOUT_MS));
    } catch (error) {
      // The profile watcher may have settled the outcome first.
      if (this.isAuthConfirmed() || this.store.getState().errorCode) return;
      this.store.setState({ errorCode: getErrorCode(error) });
    }
  }

  signOut(): void {
    this.endSession(null);
  }

  /** Reads the profile of `userId` from the server, and ends the session if it has lost access. */
  async refreshProfile(userId: string): Promise<void> {
    const request = this.core.adapters.backend.users.getUser(userId);
    const profile = await this.core.scheduler.applyTimeout(request);
    if (this.store.getState().user?.id === userId) this.applyProfile(profile);
  }

  private handleAuthChange(userId: string | null): void {
    this.stopProfileWatcher?.();
    const { user } = this.store.getState();
    if (user?.role === "admin" && !userId) {
      this.endSession(null);
    } else if (user) {
      this.store.setState({ authStatus: user.id === userId ? "confirmed" : "expired" });
    }
    if (!userId) return;
    this.stopProfileWatcher = watchWithRetry<User | null>(this.core, {
      name: "profile",
      subscribe: (observer) => this.core.adapters.backend.users.watchUser(userId, observer),
      onValue: (profile) => this.applyProfile(profile),
    });
  }

  private applyProfile(profile: User | null): void {
    if (!profile) return this.endSession("profileMissing");
    if (profile.disabled) return this.endSession("userDisabled");
    if (shallow(profile, this.store.getState().user)) return;
    this.core.localStore.writeItem(SESSION_ITEM, profile);
    this.store.setState({ user: profile, authStatus: "confirmed", errorCode: null });
  }

  private endSession(errorCode: BackendErrorCode | null): void {
    const { adapters, localStore, logger } = this.core;
    this.stopProfileWatcher?.();
    localStore.removeItem(SESSION_ITEM);
    this.store.setState({ user: null, authStatus: "pending", errorCode });
    adapters.backend.auth.signOut().catch((error) => logger.logError("signOut failed", error));
  }
}
