import { MAX_ASSIGNMENT_COUNT } from '@ambo/core/study/assignment';
import type { TriggerDefinition } from '../runtime/definitions';
import { reconcileCompletions } from './completions';

/** Counts what a new member mastered earlier, and removes a former member's completions. */
export const syncMemberCompletions: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/memberships/{userId}',
  handle: async ({ db }, { params: { groupId, userId }, before, after }) => {
    const wasActive = before?.get('status') === 'active';
    const isActive = after?.get('status') === 'active';
    if (!groupId || !userId || wasActive === isActive) return;
    const assignments = db.collection(`groups/${groupId}/assignments`).limit(MAX_ASSIGNMENT_COUNT);
    await reconcileCompletions(db, { groupId, userId }, assignments);
  },
};
