import { DEFAULT_APPEARANCE } from '@ambo/core/account/preferences';
import { userSchema } from '@ambo/core/account/user';
import { formatDay, shiftDay } from '@ambo/core/common/days';
import { LESSONS } from '@ambo/core/learn/catalog';
import { applyAttempt, getMastery, type Learner, NEW_LEARNER } from '@ambo/core/learn/learner';
import { LEVELS } from '@ambo/core/learn/lesson';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../../functions/src/runtime/definitions';

const MASTERY_PATTERN = [3, 2, 3, 1];

/** The first three can sign in. The others fill groups and friend lists. */
export const SAMPLE_USERS = [
  { uid: 'learner', displayName: 'Monica_27', lessonCount: 12, streakCount: 12 },
  { uid: 'plus', displayName: 'Teresa M.', lessonCount: 39, streakCount: 31 },
  { uid: 'leader', displayName: 'Dominic', lessonCount: 20, streakCount: 4 },
  { uid: 'agnes', displayName: 'Agnes.R', lessonCount: 6, streakCount: 4 },
  { uid: 'leo', displayName: 'Mr. Leo', lessonCount: 64, streakCount: 9 },
  { uid: 'clare', displayName: 'Clare_B', lessonCount: 2, streakCount: 1 },
  { uid: 'joseph', displayName: 'Joseph 7', lessonCount: 1, streakCount: 1 },
  { uid: 'kateri', displayName: 'Kateri', lessonCount: 9, streakCount: 2 },
];

/** Plays `lessonCount` lessons over a streak that ended yesterday. */
function createLearner(lessonCount: number, streakCount: number, now: Date): Learner {
  let learner = NEW_LEARNER;
  for (const { id: lessonId, index } of LESSONS.slice(0, lessonCount)) {
    const day = shiftDay(formatDay(now), -1 - (index % streakCount));
    for (const level of LEVELS.slice(0, MASTERY_PATTERN[index % MASTERY_PATTERN.length])) {
      learner = applyAttempt(learner, { lessonId, level, score: 100, day });
    }
  }
  return learner;
}

export async function seedUsers({ db, auth, now }: Context): Promise<void> {
  await auth.importUsers(
    SAMPLE_USERS.map(({ uid }) => ({ uid, providerData: [{ providerId: 'google.com', uid }] })),
  );

  const batch = db.batch();
  const createdAt = subDays(now, 40);
  for (const { uid, displayName, lessonCount, streakCount } of SAMPLE_USERS) {
    const learner = createLearner(lessonCount, streakCount, now);
    const tier = uid === 'plus' ? 'plus' : 'free';
    const user = userSchema.parse({
      ...learner,
      ...DEFAULT_APPEARANCE,
      authId: uid,
      displayName,
      tier,
      createdAt: 0,
      consentedAt: 0,
    });
    const plusExpiresAt = tier === 'plus' ? addYears(now, 1) : null;
    batch.set(db.doc(`users/${uid}`), { ...user, createdAt, consentedAt: createdAt, plusExpiresAt });
    for (const { id: lessonId } of LESSONS.slice(0, lessonCount)) {
      const progress = {
        userId: uid,
        lessonId,
        mastery: getMastery(learner, lessonId),
        bestScore: 100,
        completedAt: createdAt,
      };
      batch.set(db.doc(`users/${uid}/lessonProgress/${lessonId}`), progress);
    }
  }
  await batch.commit();
}
