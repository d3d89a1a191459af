import type { PhoneEnvironment } from "@/dev/fakes/phoneEnvironment";
import { BackendError } from "@/services/ports/backendError";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { Emitter } from "@/services/runtime/Emitter";
import type { FakeServer } from "./FakeServer";

/**
 * "unresponsive" holds requests, which commit late when the link recovers.
 * "replyLoss" commits requests but never answers.
 */
type LinkFault = "none" | "unresponsive" | "replyLoss";

/** One phone's link to a `FakeServer`. */
export class FakeConnection {
  /** The Auth session, which survives a restart. */
  signedInUserId: string | null = null;
  /** The documents that watchers and fleet reads have returned. */
  readCount = 0;
  writeCount = 0;
  private fault: LinkFault = "none";
  private readonly heldRequests: (() => void)[] = [];
  private readonly polls = new Emitter<void>();
  private isPollScheduled = false;

  constructor(
    readonly server: FakeServer,
    private readonly phone: PhoneEnvironment,
  ) {
    server.changes.subscribe(() => this.schedulePoll());
    phone.store.subscribe(() => this.schedulePoll());
  }

  setFault(fault: LinkFault): void {
    this.fault = fault;
    this.schedulePoll();
  }

  getTimestamp(): string {
    return new Date(this.phone.systemClock.getTime()).toISOString();
  }

  /** Runs `handleRequest` on the server without checking the caller's access. */
  sendRequest<Result>(handleRequest: () => Result): Promise<Result> {
    if (!this.phone.store.getState().isOnline) {
      return Promise.reject(new BackendError("unavailable", "The phone is offline"));
    }
    const isReplyLost = this.fault === "replyLoss";
    const arrival = new Promise<void>((resolve) => {
      if (this.fault === "unresponsive" || this.heldRequests.length > 0) {
        this.heldRequests.push(resolve);
      } else resolve();
    });
    const reply = arrival.then(handleRequest);
    if (isReplyLost) {
      return Promise.allSettled([reply]).then(() => new Promise<Result>(() => undefined));
    }
    return this.phone.process.bindPromise(reply);
  }

  sendRead<Result>(userId: string, readData: () => Result): Promise<Result> {
    const callerId = this.signedInUserId;
    return this.sendRequest(() => {
      if (callerId !== userId || this.server.users.get(userId)?.disabled !== false) {
        throw new BackendError("permissionDenied", `User ${userId} has no access`);
      }
      return readData();
    });
  }

  sendWrite(userId: string, writeData: () => void): Promise<void> {
    return this.sendRead(userId, () => {
      this.writeCount += 1;
      writeData();
    });
  }

  /** Calls `pollServer` now and after each change, whenever the server is reachable. */
  watchServer(pollServer: () => void): Unsubscribe {
    this.schedulePoll();
    return this.phone.process.subscribe(this.polls, pollServer);
  }

  /** Delivers the result of `runQuery` whenever it differs from the last one delivered. */
  watchQuery<Value>(
    runQuery: () => Value,
    observer: Pick<Observer<Value>, "onValue">,
  ): Unsubscribe {
    let deliveredJson: string | undefined;
    return this.watchServer(() => {
      const value = runQuery();
      const json = JSON.stringify(value);
      if (json === deliveredJson) return;
      deliveredJson = json;
      this.readCount += Array.isArray(value) ? value.length : 1;
      observer.onValue(value);
    });
  }

  schedulePoll(): void {
    if (this.isPollScheduled) return;
    this.isPollScheduled = true;
    void Promise.resolve().then(() => {
      this.isPollScheduled = false;
      if (!this.phone.store.getState().isOnline || this.fault === "unresponsive") return;
      for (const releaseRequest of this.heldRequests.splice(0)) releaseRequest();
      if (this.fault === "none") this.polls.emit();
    });
  }
}
