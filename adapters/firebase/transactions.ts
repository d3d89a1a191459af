import { FirebaseError } from "firebase/app";
import type { DocumentReference, Firestore, Transaction } from "firebase/firestore";
import { runTransaction } from "firebase/firestore";
import type { z } from "zod";

import { BackendError, getErrorCode } from "@/services/ports/backendError";

import { parseDocument } from "./documents";
import { convertError } from "./errors";
import type { FleetContext } from "./references";

const MAX_DENIED_ATTEMPT_COUNT = 3;
/** The SDK rejects with these when a document changed during each of its own attempts. */
const CONTENTION_STATUSES = ["failed-precondition", "already-exists"];

export interface TransactionContext extends FleetContext {
  transaction: Transaction;
}

/**
 * Runs `operation`, which must make every check before its first write.
 *
 * The server evaluates the rules before it detects contention, so the loser of a race is denied,
 * and the SDK does not retry that. Another attempt reads the winner's write and gives the reason.
 */
export async function runFleetTransaction<Result>(
  context: FleetContext,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptFleetTransaction(context, operation);
    } catch (error) {
      const isDenied = getErrorCode(error) === "permissionDenied";
      if (!isDenied || attemptCount === MAX_DENIED_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Runs `operation` as `runFleetTransaction` does, but does not retry a denial. */
export function attemptFleetTransaction<Result>(
  context: FleetContext,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return commitTransaction(context.firestore, (transaction) =>
    operation({ ...context, transaction }),
  );
}

export async function readDocument<Value>(
  { transaction }: Pick<TransactionContext, "transaction">,
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseDocument(await transaction.get(reference), schema);
}

/** Reads in a transaction, because `getDocFromServer` can return an active listener's snapshot. */
export function readCommittedDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return commitTransaction(reference.firestore, (transaction) =>
    readDocument({ transaction }, reference, schema),
  );
}

async function commitTransaction<Result>(
  firestore: Firestore,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    const result = await runTransaction(firestore, (transaction) =>
      operation(transaction).catch(deferBackendError),
    );
    if (result instanceof BackendError) throw result;
    return result;
  } catch (error) {
    const isContention = error instanceof FirebaseError && CONTENTION_STATUSES.includes(error.code);
    throw isContention ? new BackendError("unavailable", error.message) : convertError(error);
  }
}

// Only the commit verifies that a transaction's reads are consistent with each other. Rejecting
// before it could report a false conflict with a late commit of the caller's own earlier attempt.
function deferBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  throw error;
}
