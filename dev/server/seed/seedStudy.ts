import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { Context } from '../../../functions/src/runtime/definitions';
import { summarizeAssignments } from '../../../functions/src/study';

const GROUP_ID = 'confirmation-class';

const SAMPLE_ASSIGNMENTS = [
  { id: 'made-for-god', lessonId: '1-1', dueInDays: -4, note: '' },
  {
    id: 'confirmation',
    lessonId: '5-5',
    dueInDays: 3,
    note: 'Read this before Sunday, and bring one question about your own Confirmation.',
  },
];

/** What each member missed at their first attempt at lesson 1-1. */
const MISSED_QUESTION_IDS = {
  learner: ['1-1-q2'],
  plus: [],
  agnes: ['1-1-q2', '1-1-q4'],
  kateri: ['1-1-q5'],
  clare: ['1-1-q4', '1-1-q5'],
  joseph: ['1-1-q2'],
};

/** One assignment under way, and an earlier one with its summary. Their trigger adds the completions. */
export async function seedStudy(context: Context): Promise<void> {
  const { db, now } = context;
  const batch = db.batch();
  for (const { id, dueInDays, ...fields } of SAMPLE_ASSIGNMENTS) {
    const dueAt = setHours(addDays(startOfDay(now), dueInDays), 18);
    batch.set(db.doc(`groups/${GROUP_ID}/assignments/${id}`), {
      ...fields,
      groupId: GROUP_ID,
      dueAt,
      authorId: 'leader',
      createdAt: addDays(dueAt, -7),
      summaryStatus: 'pending',
    });
  }
  for (const [uid, firstMissedQuestionIds] of Object.entries(MISSED_QUESTION_IDS)) {
    batch.update(db.doc(`users/${uid}/lessonProgress/1-1`), { firstMissedQuestionIds });
  }
  await batch.commit();
  await summarizeAssignments.run(context);
}
