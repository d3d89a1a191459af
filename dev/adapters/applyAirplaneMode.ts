import { disableNetwork, type Firestore } from "firebase/firestore";
import type { FakePhone } from "@/dev/fakes/FakePhone";
import type { Backend } from "@/services/ports/backend";
import { BackendError } from "@/services/ports/backendError";

function rejectRequest(): Promise<never> {
  return Promise.reject(new BackendError("unavailable", "The simulator is in airplane mode"));
}

/** While `phone` is offline, pauses the listeners of `backend` and makes its requests fail. */
export function applyAirplaneMode(
  backend: Backend,
  firestore: Firestore,
  phone: FakePhone,
): Backend {
  // The services enable the network again through `resetConnection`.
  phone.store.subscribe(({ isOnline }) => {
    if (!isOnline) void disableNetwork(firestore);
  });

  function wrapRequests<Repository extends object>(repository: Repository): Repository {
    return new Proxy(repository, {
      get: (target, name: string): unknown => {
        const isRequest = !name.startsWith("watch") && name !== "signOut";
        return isRequest && !phone.store.getState().isOnline
          ? rejectRequest
          : Reflect.get(target, name);
      },
    });
  }

  return {
    ...backend,
    auth: wrapRequests(backend.auth),
    users: wrapRequests(backend.users),
    createFleetRepository: (user) => wrapRequests(backend.createFleetRepository(user)),
    createDriverRepository: (user) => wrapRequests(backend.createDriverRepository(user)),
    createAdminRepository: (user) => wrapRequests(backend.createAdminRepository(user)),
  };
}
