import fc from 'fast-check';
import { gradeAnswer, gradeQuiz, shuffleOptions } from './grading';

const SEEDED = { seed: 20270111 };
const optionLists = fc.uniqueArray(fc.string({ minLength: 1 }), { minLength: 3, maxLength: 5 });
const permutations = optionLists.chain((answer) =>
  fc.tuple(fc.constant(answer), fc.shuffledSubarray(answer, { minLength: answer.length })),
);

test('accepts a multiple-select answer in any order', () => {
  fc.assert(
    fc.property(permutations, ([answer, selection]) => gradeAnswer({ type: 'multi', answer }, selection)),
    SEEDED,
  );
});

test('refuses a multiple-select answer with a missing option', () => {
  fc.assert(
    fc.property(optionLists, (answer) => !gradeAnswer({ type: 'multi', answer }, answer.slice(1))),
    SEEDED,
  );
});

test('refuses a multiple-select answer with an extra option', () => {
  fc.assert(
    fc.property(optionLists, (options) => !gradeAnswer({ type: 'multi', answer: options.slice(1) }, options)),
    SEEDED,
  );
});

test('refuses a repeated option in place of another', () => {
  expect(gradeAnswer({ type: 'multi', answer: ['Faith', 'Hope'] }, ['Faith', 'Faith'])).toBe(false);
});

test('accepts only the true order', () => {
  fc.assert(
    fc.property(permutations, ([answer, selection]) => {
      expect(gradeAnswer({ type: 'order', answer }, selection)).toBe(
        JSON.stringify(answer) === JSON.stringify(selection),
      );
    }),
    SEEDED,
  );
});

test('never shows an order question solved', () => {
  fc.assert(
    fc.property(
      optionLists,
      fc.infiniteStream(fc.double({ min: 0, max: 0.99, noNaN: true })),
      (answer, randoms) => {
        const { options } = shuffleOptions(
          { type: 'order', options: answer, answer },
          () => randoms.next().value,
        );
        expect(options).not.toEqual(answer);
      },
    ),
    SEEDED,
  );
});

test('counts an unanswered question as missed', () => {
  const keys = ['q1', 'q2', 'q3', 'q4', 'q5'].map((id) => ({ id, type: 'single', answer: ['A'] }));

  const grade = gradeQuiz(keys, { q1: ['A'], q2: ['A'], q3: ['A'], q4: ['A'] });

  expect(grade).toEqual({ score: 80, missedQuestionIds: ['q5'] });
});
