import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { groupSchema } from '../groups/group';
import { authorizationCodeSchema } from '../signIn/callables';

/** The groups that the caller must hand over or delete before `requestDeletion` succeeds. */
export const listSolelyLedGroupsCallable = {
  name: 'listSolelyLedGroups',
  input: emptySchema,
  output: groupSchema.array(),
};

export const requestDeletionCallable = {
  name: 'requestDeletion',
  input: z.object({ appleAuthorizationCode: authorizationCodeSchema.optional() }).strict(),
  output: emptySchema,
};
