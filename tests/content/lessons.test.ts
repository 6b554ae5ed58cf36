import { readdirSync } from 'node:fs';
import { CHAPTERS, LESSONS } from '@ambo/core/learn/catalog';
import { answersSchema } from '@ambo/core/learn/grading';
import { BLANK_MARKER, getLevelQuestions, lessonFileSchema, LEVELS } from '@ambo/core/learn/lesson';
import { cards, findDuplicates, findViolations, lessons, questions } from './contentFiles';

const countTypes = (items) => new Set(items.map(({ type }) => type)).size;
const filterByType = (type) => questions.filter((question) => question.type === type);
const isBetween = (value, min, max) => value >= min && value <= max;

describe('the course', () => {
  test('has 8 chapters of 8 lessons and 960 questions', () => {
    expect(CHAPTERS.map((chapter) => chapter.lessons.length)).toEqual([8, 8, 8, 8, 8, 8, 8, 8]);
    expect(questions).toHaveLength(960);
  });

  test('has one file for each lesson of the catalog, named after its id', () => {
    expect(lessons.map(({ id }) => id)).toEqual(LESSONS.map(({ id }) => id));
    expect(readdirSync('content/lessons').sort()).toEqual(LESSONS.map(({ id }) => `${id}.json`));
  });

  test('has only files that match the schema', () => {
    expect(findViolations(lessons, (lesson) => lessonFileSchema.safeParse(lesson).success)).toEqual([]);
  });

  test('uses all five question types in each chapter', () => {
    const typeCounts = CHAPTERS.map(({ order }) =>
      countTypes(questions.filter(({ id }) => id.startsWith(`${order}-`))),
    );
    expect(typeCounts).toEqual([5, 5, 5, 5, 5, 5, 5, 5]);
  });

  test('repeats no prompt, whatever its case and punctuation', () => {
    const prompts = questions.map(({ prompt }) => prompt.toLowerCase().replace(/\W+/g, ' '));
    expect(findDuplicates(prompts)).toEqual([]);
  });

  test('repeats no card and no question id', () => {
    expect(findDuplicates([...cards.map(({ text }) => text), ...questions.map(({ id }) => id)])).toEqual([]);
  });

  test('makes the right option the longest in at most 35% of single-choice questions', () => {
    const singles = filterByType('single');
    const longestRight = singles.filter(({ options, answer }) =>
      options.every((option) => option.length <= answer[0].length),
    );
    expect(longestRight.length / singles.length).toBeLessThanOrEqual(0.35);
  });

  test('makes 40 to 60% of true/false statements true', () => {
    const statements = filterByType('truefalse');
    const trueShare = statements.filter(({ answer }) => answer[0] === 'True').length / statements.length;
    expect(trueShare).toBeGreaterThanOrEqual(0.4);
    expect(trueShare).toBeLessThanOrEqual(0.6);
  });
});

describe('each lesson', () => {
  test.each([
    ['has five or six cards', (lesson) => isBetween(lesson.cards.length, 5, 6)],
    ['begins with an opening card', (lesson) => lesson.cards[0].kind === 'opening'],
    ['ends with a practice card', (lesson) => lesson.cards.at(-1).kind === 'practice'],
    [
      'has one Scripture card',
      (lesson) => lesson.cards.filter(({ kind }) => kind === 'scripture').length === 1,
    ],
    [
      'has five questions at each level',
      (lesson) => LEVELS.every((level) => getLevelQuestions(lesson.questions, level).length === 5),
    ],
    [
      'uses three types or more at each level',
      (lesson) => LEVELS.every((level) => countTypes(getLevelQuestions(lesson.questions, level)) >= 3),
    ],
    ['uses four types or more', (lesson) => countTypes(lesson.questions) >= 4],
    [
      'starts its question ids with its own id',
      (lesson) => lesson.questions.every(({ id }) => new RegExp(`^${lesson.id}-q\\d{1,3}$`).test(id)),
    ],
  ])('%s', (_rule, isValid) => {
    expect(findViolations(lessons, isValid)).toEqual([]);
  });
});

describe('each card', () => {
  test.each([
    ['has 50 to 90 words', ({ text }) => isBetween(text.trim().split(/\s+/).length, 50, 90)],
    [
      'cites the Catechism if it teaches',
      ({ kind, catechism }) => kind !== 'teaching' || catechism.length > 0,
    ],
    [
      'cites its passage if it retells Scripture',
      ({ kind, scripture }) => kind !== 'scripture' || scripture.length > 0,
    ],
  ])('%s', (_rule, isValid) => {
    expect(findViolations(cards, isValid)).toEqual([]);
  });
});

describe('each question', () => {
  test.each([
    ['has a reference', ({ catechism, scripture }) => catechism.length + scripture.length > 0],
    [
      'repeats no option and no answer',
      ({ options, answer }) => [options, answer].flatMap(findDuplicates).length === 0,
    ],
    [
      'takes its answer from its options',
      ({ options, answer }) => answer.every((option) => options.includes(option)),
    ],
    [
      'has options that the server accepts in an answer',
      ({ id, options }) => answersSchema.safeParse({ [id]: options }).success,
    ],
    [
      'has one blank if it is fill-the-blank, and otherwise none',
      ({ type, prompt }) => prompt.split(BLANK_MARKER).length === (type === 'blank' ? 2 : 1),
    ],
  ])('%s', (_rule, isValid) => {
    expect(findViolations(questions, isValid)).toEqual([]);
  });

  test.each([
    [
      'single',
      'one answer among four options',
      ({ options, answer }) => options.length === 4 && answer.length === 1,
    ],
    [
      'blank',
      'one answer among four words',
      ({ options, answer }) => options.length === 4 && answer.length === 1,
    ],
    [
      'multi',
      'several answers and a wrong option',
      ({ options, answer }) => isBetween(answer.length, 2, options.length - 1),
    ],
    [
      'truefalse',
      'the options True and False',
      ({ options, answer }) => options.join() === 'True,False' && answer.length === 1,
    ],
    [
      'order',
      'three options or more, all in its answer',
      ({ options, answer }) => options.length >= 3 && answer.length === options.length,
    ],
  ])('of type %s has %s', (type, _rule, isValid) => {
    expect(findViolations(filterByType(type), isValid)).toEqual([]);
  });
});
