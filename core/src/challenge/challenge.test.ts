import { NEW_LEARNER } from '../learn/learner';
import { applyChallenge } from './challenge';
import { recordAnswers } from './missedDays';

const DAYS = { challengeDay: '2026-03-10', completionDay: '2026-03-10' };

describe('applyChallenge', () => {
  test.each([
    [40, 0],
    [60, 5],
    [100, 5],
  ])('gives a score of %i%% %i talents and a day of streak', (score, talents) => {
    expect(applyChallenge(NEW_LEARNER, { ...DAYS, score })).toMatchObject({ talents, streakCount: 1 });
  });

  test('keeps the first result of a day', () => {
    const learner = applyChallenge(NEW_LEARNER, { ...DAYS, score: 40 });
    expect(applyChallenge(learner, { ...DAYS, score: 100 })).toEqual(learner);
  });
});

describe('recordAnswers', () => {
  const keys = [{ id: 'q', type: 'single', level: 1, answer: ['right'] }];

  test.each([
    ['lists a missed question', {}, 'wrong', { q: '2026-03-10' }],
    ['does not list a right answer', {}, 'right', {}],
    ['keeps a question that is corrected on the same day', { q: '2026-03-10' }, 'right', { q: '2026-03-10' }],
    ['drops a question that is right on a later day', { q: '2026-03-09' }, 'right', {}],
    ['moves the day of a question that is missed again', { q: '2026-03-09' }, 'wrong', { q: '2026-03-10' }],
    ['ignores an older answer that syncs late', { q: '2026-03-11' }, 'wrong', { q: '2026-03-11' }],
  ])('%s', (_behavior, missedDays, option, expected) => {
    expect(recordAnswers(missedDays, keys, { q: [option] }, '2026-03-10')).toEqual(expected);
  });
});
