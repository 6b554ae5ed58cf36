import { type User, userSchema } from '@ambo/core/account/user';
import { AppError } from '@ambo/core/common/errors';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Parses `users/{uid}`. An ID token outlives a deletion or suspension by up to an hour. */
export function requireUser(snapshot: DocumentSnapshot | undefined): User {
  if (!snapshot?.exists) throw new AppError('profile-missing', 'The caller has no user document');
  const user = userSchema.parse(snapshot.data());
  if (user.deletionRequestedAt) throw new AppError('account-deleted', 'The caller is marked for deletion');
  if (user.suspendedAt) throw new AppError('account-suspended', 'The caller is suspended');
  return user;
}
