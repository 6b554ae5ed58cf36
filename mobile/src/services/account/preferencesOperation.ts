import { type Preferences, preferencesSchema } from '@ambo/core/account/preferences';
import { doc, updateDoc } from 'firebase/firestore';
import { awaitWrite } from '../sync/awaitWrite';
import type { SyncOperation } from '../sync/syncOperation';
import { updateCachedUser } from './userCache';

export const preferencesOperation: SyncOperation<Partial<Preferences>> = {
  kind: 'preferences',
  schema: preferencesSchema.partial(),
  getPartitionKey: () => 'preferences',
  send: async (session, { payload }) => {
    await awaitWrite(session, updateDoc(doc(session.firestore, 'users', session.uid), payload));
    await updateCachedUser(session, payload);
  },
};
