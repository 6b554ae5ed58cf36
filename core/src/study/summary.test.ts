import { pickMostMissed } from './summary';

const questions = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }));
const pickIds = (attempts, getRandom = Math.random) =>
  pickMostMissed(questions, attempts, getRandom).map(({ id }) => id);

test('takes the three most missed, in lesson order and not by rank', () => {
  expect(pickIds([['e', 'd', 'b'], ['e', 'd', 'b'], ['e', 'd'], ['e', 'a'], []])).toEqual(['b', 'd', 'e']);
});

test('fills up with random questions, so that a perfect group looks like any other', () => {
  const sortKeys = [0.9, 0.1, 0.8, 0.2, 0.3];
  expect(pickIds([[], [], [], [], []], () => sortKeys.shift())).toEqual(['b', 'd', 'e']);
});
