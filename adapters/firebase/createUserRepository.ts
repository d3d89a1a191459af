import type { Firestore } from "firebase/firestore";
import { doc } from "firebase/firestore";

import { userSchema } from "@/domain/model";
import type { UserRepository } from "@/services/ports/backend";
import type { Logger } from "@/services/ports/system";

import { watchDocument } from "./listeners";
import { readCommittedDocument } from "./transactions";

export function createUserRepository(firestore: Firestore, logger: Logger): UserRepository {
  return {
    getUser: (userId) => readCommittedDocument(doc(firestore, "users", userId), userSchema),
    watchUser: (userId, observer) =>
      watchDocument(doc(firestore, "users", userId), userSchema, logger, observer),
  };
}
