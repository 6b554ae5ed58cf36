import { requestDeletionCallable } from '@ambo/core/deletion/callables';
import { logger } from 'firebase-functions/logger';
import { defineCallable } from '../runtime/definitions';
import { revokeAppleToken } from '../signIn/revokeAppleToken';
import { closeAccount } from './closeAccount';

/** Skips `requireUser`, because a suspended user and a repeated request must succeed too. */
export const requestDeletion = defineCallable(
  requestDeletionCallable,
  async (context, { appleAuthorizationCode }) => {
    const { uid, now, services } = context;
    await closeAccount(context, uid);

    if (appleAuthorizationCode) {
      // A failure at Apple must not keep a user from deleting their data.
      await revokeAppleToken(services.signIn.apple.getClient(), appleAuthorizationCode, now).catch(
        (error: unknown) => logger.error('Apple token revocation failed', error, { alert: 'deletion' }),
      );
    }
    return {};
  },
  { getOptions: ({ signIn }) => ({ secrets: signIn.apple.secrets }) },
);
