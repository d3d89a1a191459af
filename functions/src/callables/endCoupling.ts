import { HttpsError } from "firebase-functions/https";
import { z } from "zod";

import { documentIdSchema } from "@/functions/src/fleet/documentId";
import { releaseCoupling } from "@/functions/src/fleet/releaseCoupling";

import { defineAdminCallable } from "./defineAdminCallable";

/** Releases a driver's units. A coupling that has already ended stays as it is. */
export const endCoupling = defineAdminCallable(
  z.object({ couplingId: documentIdSchema }),
  async ({ couplingId }, { adminId, fleet }) => {
    const outcome = await fleet.firestore.runTransaction((transaction) =>
      releaseCoupling(transaction, fleet, { couplingId, endedBy: adminId }),
    );
    if (outcome === "notFound") {
      throw new HttpsError("not-found", `couplingId "${couplingId}" does not exist.`);
    }
  },
);
