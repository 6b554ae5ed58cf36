import type { Parser } from '@ambo/core/common/schemas';
import { collection, doc, query, type QueryConstraint } from 'firebase/firestore';
import { z } from 'zod/v3';
import { listenToDocument, listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';

/** A Firestore collection. Its `path` is also the cache path of its queries' results. */
export interface RemoteCollection<Value> {
  path: string;
  schema: Parser<Value>;
}

/** A query whose latest result is stored whole under `key`, so that "empty" differs from "never loaded". */
export interface CachedQuery<Value> extends RemoteCollection<Value> {
  key: string;
  constraints: QueryConstraint[];
}

export interface Observer<Value> {
  onChange: (value: Value) => void;
  onError: (error: unknown) => void;
}

export function getResultCache<Value>({
  path,
  schema,
}: RemoteCollection<Value>): CacheCollection<{ key: string; values: Value[] }> {
  return { path, schema: z.object({ key: z.string(), values: z.array(schema) }), getId: ({ key }) => key };
}

export function syncCachedQuery<Value>(
  { firestore, cache }: Session,
  cachedQuery: CachedQuery<Value>,
  onError: (error: unknown) => void,
): () => void {
  const { path, schema, key, constraints } = cachedQuery;
  return listenToQuery(query(collection(firestore, path), ...constraints), {
    schema,
    onChange: (values) => cache.put(getResultCache(cachedQuery), { key, values }),
    onError,
  });
}

export function listenToItem<Value>(
  { firestore }: Session,
  { path, schema }: RemoteCollection<Value>,
  id: string,
  observer: Observer<Value | null>,
): () => void {
  return listenToDocument(doc(firestore, path, id), { schema, ...observer });
}
