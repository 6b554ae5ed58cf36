import { AppError } from '@ambo/core/common/errors';
import { reportMistakeCallable } from '@ambo/core/learn/callables';
import { getCardId, getLessonId } from '@ambo/core/learn/lesson';
import { requireUser } from '../account/requireUser';
import { storeReport } from '../reports/storeReport';
import { defineCallable } from '../runtime/definitions';
import { loadLesson } from './loadLesson';

export const reportMistake = defineCallable(
  reportMistakeCallable,
  async (context, { contentId, ...report }) => {
    requireUser(await context.db.doc(`users/${context.uid}`).get());
    const lesson = await loadLesson(getLessonId(contentId));
    const card = lesson.cards.find((_card, index) => getCardId(lesson.id, index) === contentId);
    const text = card?.text ?? lesson.questions.find(({ id }) => id === contentId)?.prompt;
    if (!text) throw new AppError('not-found', `No card or question has contentId ${contentId}`);
    await storeReport(context, { kind: 'content', subjectId: contentId, text, ...report });
    return {};
  },
);
