import type { Parser } from '@ambo/core/common/schemas';
import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import { convertFirestoreError } from './firestoreError';

// Offline, the SDK reports an empty result with `fromCache`, which must not be taken as the truth.
// Metadata changes are needed to see the server confirm a result that the SDK had already reported.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface Listener<Value, Result> {
  /** Parses a document's fields together with its `id`. */
  schema: Parser<Value>;
  onChange: (result: Result) => Promise<void> | void;
  onError: (error: unknown) => void;
}

export function parseDocument<Value>(schema: Parser<Value>, snapshot: DocumentSnapshot): Value {
  return schema.parse({ id: snapshot.id, ...snapshot.data({ serverTimestamps: 'estimate' }) });
}

/** Reports the server's version of a document, or `null` if the server says that it is missing. */
export function listenToDocument<Value>(
  reference: DocumentReference,
  { schema, onChange, onError }: Listener<Value, Value | null>,
): Unsubscribe {
  const handleSnapshot = async (snapshot: DocumentSnapshot): Promise<void> => {
    if (!snapshot.metadata.fromCache)
      await onChange(snapshot.exists() ? parseDocument(schema, snapshot) : null);
  };
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => void handleSnapshot(snapshot).catch(onError),
    (error) => onError(convertFirestoreError(error)),
  );
}

/** Reports the server's whole result for `query`, in the query's order. */
export function listenToQuery<Value>(
  query: Query,
  { schema, onChange, onError }: Listener<Value, Value[]>,
): Unsubscribe {
  const handleDocuments = async (documents: DocumentSnapshot[]): Promise<void> => {
    await onChange(documents.map((document) => parseDocument(schema, document)));
  };
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) handleDocuments(snapshot.docs).catch(onError);
    },
    (error) => onError(convertFirestoreError(error)),
  );
}
