import type { Topic } from '@ambo/core/angel/message';
import { getLessonSummary } from '@ambo/core/learn/catalog';
import { loadLesson } from '../../learn/loadLesson';

/** The card's title and text. A card that was renamed since the phone cached it gives its lesson's title. */
export async function describeTopic({ lessonId, cardTitle }: Topic): Promise<string> {
  const card = (await loadLesson(lessonId)).cards.find(({ title }) => title === cardTitle);
  return `${cardTitle}\n${card?.text ?? getLessonSummary(lessonId).title}`;
}
