import { getLessonSummary, LESSONS } from './catalog';
import { findMilestone, NEW_LEARNER } from './learner';
import { getLongestStreak } from './streak';

test.each([
  [7, '1-7', undefined],
  [8, '1-8', 'chapter'],
  [9, '2-1', undefined],
  [64, '8-8', 'course'],
])('after %i lessons, the milestone of %s is %s', (lessonCount, lessonId, expected) => {
  const masteryByLessonId = Object.fromEntries(LESSONS.slice(0, lessonCount).map(({ id }) => [id, 1]));
  expect(findMilestone({ ...NEW_LEARNER, masteryByLessonId }, getLessonSummary(lessonId))).toBe(expected);
});

test.each([
  [[], 0],
  [['2026-02-27', '2026-02-28', '2026-03-01', '2026-03-03', '2026-03-04'], 3],
])('the longest streak of %j is %i', (activeDates, expected) => {
  expect(getLongestStreak({ activeDates })).toBe(expected);
});
