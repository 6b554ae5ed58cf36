import { LESSONS } from '@ambo/core/learn/catalog';
import { PLUS } from '../../support/accounts';
import { ANGEL_CONSENT } from '../../support/angel';

/** The member, message and event counts are those of the account's first group. */
export const ACCOUNT_SIZES = [
  {
    name: 'small',
    lessonCount: 6,
    groupCount: 3,
    memberCount: 200,
    messageCount: 200,
    eventCount: 50,
    storyCount: 200,
  },
  {
    name: 'large',
    lessonCount: 64,
    groupCount: 30,
    memberCount: 2000,
    messageCount: 20_000,
    eventCount: 500,
    storyCount: 2000,
  },
];

export type AccountSize = (typeof ACCOUNT_SIZES)[number];

/** A Plus user, whom no quota stops, with three stars in each of the first `lessonCount` lessons. */
export function createUserFields({ lessonCount }: AccountSize) {
  const masteryByLessonId = Object.fromEntries(LESSONS.slice(0, lessonCount).map(({ id }) => [id, 3]));
  return { ...PLUS, ...ANGEL_CONSENT, masteryByLessonId, talents: 30 * lessonCount };
}
