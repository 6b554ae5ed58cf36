import { type Preferences, preferencesSchema } from '@ambo/core/account/preferences';
import { doc, updateDoc } from 'firebase/firestore';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import type { SyncOperation } from '../sync/syncOperation';
import { updateCachedUser } from './userCache';

export const preferencesOperation: SyncOperation<Partial<Preferences>> = {
  kind: 'preferences',
  schema: preferencesSchema.partial(),
  getPartitionKey: () => 'preferences',
  send: async (session, { payload }) => {
    await updateDoc(doc(session.firestore, 'users', session.uid), payload).catch(rethrowFirestoreError);
    await updateCachedUser(session, payload);
  },
};
