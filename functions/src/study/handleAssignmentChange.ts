import { getLessonSummary } from '@ambo/core/learn/catalog';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { readGroupName } from '../push/readGroupName';
import { getPushOptions, isPushExpired, sendPushToGroup } from '../push/sendPush';
import type { Context, TriggerDefinition } from '../runtime/definitions';
import { scanQuery } from '../runtime/scanQuery';
import { parseAssignment, queryActiveMembers, queryLessonAssignment } from './assignmentDocuments';
import { hasCompleted, reconcileCompletions } from './completions';

async function recordEarlierCompletions({ db }: Context, assignment: DocumentSnapshot): Promise<void> {
  const { groupId, lessonId } = parseAssignment(assignment);
  const currentAssignment = queryLessonAssignment(db, groupId, lessonId);
  for await (const members of scanQuery(queryActiveMembers(db, groupId).select())) {
    const users = await db.getAll(...members.map(({ id }) => db.doc(`users/${id}`)));
    await Promise.all(
      users
        .filter((user) => hasCompleted(user, assignment))
        .map(({ id: userId }) => reconcileCompletions(db, { groupId, userId }, currentAssignment)),
    );
  }
}

/** Tells the members of a new assignment, or the leaders of its summary. */
async function pushNews(
  context: Context,
  snapshot: DocumentSnapshot,
  news: 'assigned' | 'summarized',
): Promise<void> {
  if (isPushExpired(context, snapshot.updateTime?.toMillis() ?? 0)) return;
  const { id, groupId, lessonId, note, authorId } = parseAssignment(snapshot);
  const groupName = await readGroupName(context, groupId);
  if (!groupName || !(await snapshot.ref.get()).exists) return;

  const { title } = getLessonSummary(lessonId);
  const request = {
    kind: 'assignments',
    title: groupName,
    route: `/group/${groupId}/assignment/${id}`,
    collapseId: `assignment/${groupId}/${id}`,
  } as const;
  if (news === 'assigned') {
    const body = `New lesson to study: “${title}”. ${note}`.trim();
    await sendPushToGroup(context, groupId, { ...request, body, authorId });
  } else {
    const body = `See what the group missed in “${title}”.`;
    await sendPushToGroup(context, groupId, { ...request, body }, 'leader');
  }
}

export const handleAssignmentChange: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/assignments/{assignmentId}',
  getOptions: getPushOptions,
  handle: async (context, { before, after }) => {
    if (!after?.exists) {
      // Its completions and its summary go with a withdrawn assignment.
      if (before) await context.db.recursiveDelete(before.ref);
    } else if (!before?.exists) {
      await recordEarlierCompletions(context, after);
      await pushNews(context, after, 'assigned');
    } else if (before.get('summaryStatus') !== 'ready' && after.get('summaryStatus') === 'ready') {
      await pushNews(context, after, 'summarized');
    }
  },
};
