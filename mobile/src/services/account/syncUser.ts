import { usagePeriodSchema } from '@ambo/core/account/usagePeriod';
import { userSchema } from '@ambo/core/account/user';
import { collection, doc, limit, orderBy, query } from 'firebase/firestore';
import { listenToDocument, listenToQuery } from '../firebase/listeners';
import type { Session } from '../session/session';
import { profiles, usagePeriods } from './userCache';

/** Near a month's end, the UTC month and the month of the local day are two documents. */
const USAGE_PERIOD_COUNT = 2;

export function syncUser({ firestore, uid, cache, reportError }: Session): () => void {
  return listenToDocument(doc(firestore, 'users', uid), {
    schema: userSchema,
    onChange: (user) => cache.put(profiles, { user }),
    onError: reportError,
  });
}

export function syncUsagePeriods({ firestore, uid, cache, reportError }: Session): () => void {
  const periods = collection(firestore, 'users', uid, 'usagePeriods');
  return listenToQuery(query(periods, orderBy('month', 'desc'), limit(USAGE_PERIOD_COUNT)), {
    schema: usagePeriodSchema,
    onChange: (values) => cache.replace(usagePeriods, values),
    onError: reportError,
  });
}
