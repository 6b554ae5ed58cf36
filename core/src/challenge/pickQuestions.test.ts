import { readLessonFile } from '../../../tests/support/lessons';
import { LESSONS } from '../learn/catalog';
import { NEW_LEARNER } from '../learn/learner';
import { pickChallengeQuestions, pickPracticeQuestions } from './pickQuestions';

const questions = LESSONS.flatMap(({ id }) => readLessonFile(id).questions);
const getIds = (items) => items.map(({ id }) => id);
const missAll = (ids, day = '2026-03-10') => Object.fromEntries(ids.map((id) => [id, day]));

function pickChallenge(masteryByLessonId, missedDays = {}) {
  return pickChallengeQuestions(questions, { ...NEW_LEARNER, masteryByLessonId }, missedDays, Math.random);
}

test('any one completed lesson fills a challenge of three types or more', () => {
  for (const { id } of LESSONS) {
    const picked = pickChallenge({ [id]: 1 });
    expect(picked.map((question) => `${question.id.slice(0, 3)} ${question.level}`)).toEqual(
      Array(5).fill(`${id} 1`),
    );
    expect(new Set(picked.map(({ type }) => type)).size).toBeGreaterThanOrEqual(3);
  }
});

test('a challenge puts missed questions first', () => {
  const picked = pickChallenge({ '1-1': 3, '1-2': 1 }, missAll(['1-1-q3', '1-2-q7']));
  expect(getIds(picked).slice(0, 2).sort()).toEqual(['1-1-q3', '1-2-q7']);
});

test('a challenge leaves out what was missed in a lesson that is not completed', () => {
  expect(getIds(pickChallenge({ '1-1': 1 }, missAll(['1-2-q1'])))).not.toContain('1-2-q1');
});

test('a challenge stays mixed when every missed question has one type', () => {
  const singleIds = getIds(questions.filter(({ type }) => type === 'single'));
  const picked = pickChallenge({ '1-1': 3, '1-2': 3 }, missAll(singleIds));
  expect(picked.filter(({ type }) => type === 'single')).toHaveLength(3);
});

test('practice takes five missed questions, the oldest first', () => {
  const missedDays = { ...missAll(getIds(questions.slice(0, 9))), '8-8-q1': '2026-03-01' };
  const picked = pickPracticeQuestions(questions, missedDays, Math.random);
  expect(picked).toHaveLength(5);
  expect(picked[0].id).toBe('8-8-q1');
});
