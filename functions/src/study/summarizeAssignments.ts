import { getLevelQuestions } from '@ambo/core/learn/lesson';
import type { Assignment } from '@ambo/core/study/assignment';
import { MIN_PARTICIPANT_COUNT, pickMostMissed } from '@ambo/core/study/summary';
import { type DocumentReference, type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { getProgressReference, parseProgress } from '../learn/lessonDocuments';
import { loadLesson } from '../learn/loadLesson';
import { scanQuery } from '../runtime/scanQuery';
import type { Context, JobDefinition } from '../runtime/definitions';
import { parseAssignment, queryActiveMembers } from './assignmentDocuments';

interface FirstAttempt {
  progressReference: DocumentReference;
  missedQuestionIds: string[];
}

/**
 * Leaves out leaders, who know their own answers, and attempts in an earlier summary of this group,
 * because the difference between two summaries could expose the one member who is new in the second.
 */
async function readFirstAttempts(
  context: Context,
  { groupId, lessonId }: Assignment,
): Promise<FirstAttempt[]> {
  const { db } = context;
  const attempts: FirstAttempt[] = [];
  for await (const members of scanQuery(
    queryActiveMembers(db, groupId).where('role', '==', 'member').select(),
  )) {
    const snapshots = await db.getAll(
      ...members.map(({ id }) => getProgressReference({ ...context, uid: id }, lessonId)),
    );
    for (const [index, { id: userId }] of members.entries()) {
      const { firstMissedQuestionIds, summarizedGroupIds } = parseProgress(
        snapshots[index],
        userId,
        lessonId,
      );
      if (!firstMissedQuestionIds || summarizedGroupIds.includes(groupId)) continue;
      const progressReference = getProgressReference({ ...context, uid: userId }, lessonId);
      attempts.push({ progressReference, missedQuestionIds: firstMissedQuestionIds });
    }
  }
  return attempts;
}

async function summarizeAssignment(context: Context, snapshot: DocumentSnapshot): Promise<void> {
  const assignment = parseAssignment(snapshot);
  const attempts = await readFirstAttempts(context, assignment);
  const hasEnoughParticipants = attempts.length >= MIN_PARTICIPANT_COUNT;
  const batch = context.db.batch();
  // The precondition fails the whole batch after an edit, a withdrawal or a concurrent run.
  batch.update(
    snapshot.ref,
    { summaryStatus: hasEnoughParticipants ? 'ready' : 'tooFewParticipants' },
    { lastUpdateTime: snapshot.updateTime },
  );
  if (hasEnoughParticipants) {
    const lesson = await loadLesson(assignment.lessonId);
    const missedIdLists = attempts.map(({ missedQuestionIds }) => missedQuestionIds);
    const questions = pickMostMissed(getLevelQuestions(lesson.questions, 1), missedIdLists, Math.random);
    batch.create(snapshot.ref.collection('summaries').doc('mostMissed'), { questions });
    for (const { progressReference } of attempts) {
      batch.update(progressReference, { summarizedGroupIds: FieldValue.arrayUnion(assignment.groupId) });
    }
  }
  await batch.commit();
}

export const summarizeAssignments: JobDefinition = {
  kind: 'job',
  schedule: 'every 15 minutes',
  getOptions: () => ({ timeoutSeconds: 540 }),
  run: async (context) => {
    const dueAssignments = context.db
      .collectionGroup('assignments')
      .where('summaryStatus', '==', 'pending')
      .where('dueAt', '<=', context.now)
      .orderBy('dueAt');
    for await (const page of scanQuery(dueAssignments)) {
      for (const snapshot of page) {
        // A failed assignment stays pending for the next run, and must not hold up the others.
        await summarizeAssignment(context, snapshot).catch((error: unknown) =>
          logger.error('An assignment was not summarized', error, { assignmentId: snapshot.id }),
        );
      }
    }
  },
};
