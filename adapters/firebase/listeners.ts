import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  SnapshotMetadata,
} from "firebase/firestore";
import { onSnapshot } from "firebase/firestore";
import type { z } from "zod";

import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import type { Logger } from "@/services/ports/system";

import { parseValidDocuments } from "./documents";
import { convertError } from "./errors";

// Without this option, no event follows when the server confirms an unchanged snapshot.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers null for an absent document, and nothing for a malformed version. */
export function watchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  logger: Logger,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!isConfirmed(snapshot.metadata)) return;
      const [value] = snapshot.exists() ? parseValidDocuments([snapshot], schema, logger) : [null];
      if (value !== undefined) observer.onValue(value);
    },
    error: (error) => observer.onError(convertError(error)),
  });
}

/** Delivers every match of `query` on each change. */
export function watchQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  logger: Logger,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!isConfirmed(snapshot.metadata)) return;
      observer.onValue(parseValidDocuments(snapshot.docs, schema, logger));
    },
    error: (error) => observer.onError(convertError(error)),
  });
}

/** Delivers every match of `query` once, and afterwards only the added and modified documents. */
export function watchQueryChanges<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  logger: Logger,
  observer: Observer<Value[]>,
): Unsubscribe {
  // docChanges() compares with the previous snapshot even if that one was not delivered.
  const undeliveredDocuments = new Map<string, DocumentSnapshot>();
  let hasDelivered = false;
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type === "removed") undeliveredDocuments.delete(change.doc.id);
        else undeliveredDocuments.set(change.doc.id, change.doc);
      }
      if (!isConfirmed(snapshot.metadata)) return;
      if (hasDelivered && undeliveredDocuments.size === 0) return;
      const values = parseValidDocuments([...undeliveredDocuments.values()], schema, logger);
      undeliveredDocuments.clear();
      hasDelivered = true;
      observer.onValue(values);
    },
    error: (error) => observer.onError(convertError(error)),
  });
}

// Offline, the SDK reports an empty result from its cache, which would erase the phone's copy.
function isConfirmed(metadata: SnapshotMetadata): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}
