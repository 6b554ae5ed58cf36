import { AppError } from '@ambo/core/common/errors';
import { createAssignmentCallable } from '@ambo/core/study/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { getAssignmentReference, queryLessonAssignment } from './assignmentDocuments';
import { checkAssignmentForm } from './checkAssignmentForm';

/** Each assignment sends a push to the whole group. */
const ASSIGNMENT_LIMIT = { action: 'createAssignment', maxPerDay: 100 };

export const createAssignment = defineCallable(createAssignmentCallable, (context, input) => {
  const { db, uid, now } = context;
  const { groupId, assignmentId, lessonId, dueAt, note } = input;

  return db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const [existing] = (await transaction.get(queryLessonAssignment(db, groupId, lessonId))).docs;
    if (existing?.id === assignmentId) return {};
    if (existing)
      throw new AppError('assignment-exists', `Lesson ${lessonId} is assigned in group ${groupId}`);
    checkAssignmentForm(input, now);
    const countUse = await checkRateLimit(transaction, context, ASSIGNMENT_LIMIT);

    countUse();
    transaction.create(getAssignmentReference(db, input), {
      groupId,
      lessonId,
      note,
      dueAt: new Date(dueAt),
      authorId: uid,
      createdAt: now,
      summaryStatus: 'pending',
    });
    return {};
  });
});
