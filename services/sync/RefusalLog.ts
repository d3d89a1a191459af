import { createStore, type StoreApi } from "zustand/vanilla";
import type { UserContext } from "@/services/createCoreServices";
import { getDriverStorage, type Refusal } from "@/services/storage/storageSchema";
import { getRecordId } from "./QueueStorage";
import type { SyncQueue } from "./SyncQueue";

/** The records that the server refused, kept until the driver has dismissed them. */
export class RefusalLog {
  readonly store: StoreApi<{ refusals: Refusal[] }>;

  constructor(
    private readonly context: UserContext,
    syncQueue: SyncQueue,
    storedRefusals: Refusal[],
  ) {
    this.store = createStore(() => ({ refusals: storedRefusals }));
    syncQueue.results.subscribe(({ operation, errorCode }) => {
      // The coupling's own status reports a refused "openCoupling".
      if (!errorCode || operation.type === "openCoupling") return;
      const refusal = { operation, errorCode };
      this.saveRefusals([...this.listOtherRefusals(refusal), refusal]);
    });
  }

  dismissRefusal(refusal: Refusal): void {
    this.saveRefusals(this.listOtherRefusals(refusal));
  }

  private listOtherRefusals(refusal: Refusal): Refusal[] {
    const recordId = getRecordId(refusal.operation);
    return this.store
      .getState()
      .refusals.filter(({ operation }) => getRecordId(operation) !== recordId);
  }

  private saveRefusals(refusals: Refusal[]): void {
    this.store.setState({ refusals });
    this.context.localStore.writeItem(getDriverStorage(this.context.user).refusals, refusals);
  }
}
