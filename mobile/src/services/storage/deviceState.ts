import { appearanceSchema, DEFAULT_APPEARANCE } from '@ambo/core/account/preferences';
import { z } from 'zod/v3';
import { type CacheCollection, createCache } from './cache';
import type { Database } from './database';

const DEVICE_OWNER_ID = 'device';
const STATE_ID = 'current';

const deviceStateSchema = z.object({ uid: z.string().nullable(), appearance: appearanceSchema });

/** What the first frame needs, readable before Firebase Auth has started. */
export type DeviceState = z.infer<typeof deviceStateSchema>;

const deviceStates: CacheCollection<DeviceState> = {
  path: 'deviceState',
  schema: deviceStateSchema,
  getId: () => STATE_ID,
};

export async function readDeviceState(database: Database): Promise<DeviceState> {
  const stored = await createCache(database, DEVICE_OWNER_ID, () => {}).get(deviceStates, STATE_ID);
  return stored ?? { uid: null, appearance: DEFAULT_APPEARANCE };
}

export function writeDeviceState(database: Database, state: DeviceState): Promise<void> {
  return createCache(database, DEVICE_OWNER_ID, () => {}).put(deviceStates, state);
}

/** Erases the cached documents of every user but `keptUid`. */
export async function eraseDocuments(database: Database, keptUid: string | null): Promise<void> {
  await database.run((connection) =>
    connection.runAsync('DELETE FROM documents WHERE owner_id != ? AND owner_id IS NOT ?', [
      DEVICE_OWNER_ID,
      keptUid,
    ]),
  );
}

/** Erases the queued writes of every user but `keptUid`. */
export async function eraseQueuedWrites(database: Database, keptUid: string | null): Promise<void> {
  await database.run((connection) =>
    connection.runAsync('DELETE FROM sync_queue WHERE owner_id IS NOT ?', [keptUid]),
  );
}
