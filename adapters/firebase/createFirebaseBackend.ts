import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { Functions } from "firebase/functions";

import type { Backend } from "@/services/ports/backend";
import type { Logger } from "@/services/ports/system";

import { createAdminRepository } from "./createAdminRepository";
import { createAuthenticator } from "./createAuthenticator";
import { createDriverRepository } from "./createDriverRepository";
import { createFleetRepository } from "./createFleetRepository";
import { createUserRepository } from "./createUserRepository";
import { runRequest } from "./errors";

interface FirebaseBackendOptions {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Receives an entry for each malformed document that a read omits. */
  logger: Logger;
}

export function createFirebaseBackend(options: FirebaseBackendOptions): Backend {
  const { auth, firestore, functions, logger } = options;
  return {
    auth: createAuthenticator(auth),
    users: createUserRepository(firestore, logger),
    createFleetRepository: (user) => createFleetRepository({ firestore, logger, user }),
    createDriverRepository: (user) => createDriverRepository({ firestore, logger, user }, auth),
    createAdminRepository: (user) => createAdminRepository({ firestore, logger, user }, functions),
    resetConnection: () =>
      runRequest(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}
