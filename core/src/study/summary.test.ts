import { pickMostMissed } from './summary';

const questions = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id }));
const pickIds = (attempts, getRandom = Math.random) =>
  pickMostMissed(questions, attempts, getRandom).map(({ id }) => id);

test('takes the three most missed, in lesson order and not by rank', () => {
  expect(
    pickIds([
      ['e', 'd', 'b'],
      ['e', 'd', 'b'],
      ['e', 'd', 'b'],
      ['e', 'd', 'a'],
      ['e', 'a'],
    ]),
  ).toEqual(['b', 'd', 'e']);
});

test('draws among tied questions at random', () => {
  const sortKeys = [0.9, 0.1, 0.8, 0.2, 0.3];
  const allIds = ['a', 'b', 'c', 'd', 'e'];
  expect(pickIds([allIds, allIds, [], [], []], () => sortKeys.shift())).toEqual(['b', 'd', 'e']);
});

test('leaves out a question that nobody missed', () => {
  expect(pickIds([['c'], ['c'], [], [], []])).toEqual(['c']);
});

test('gives one member’s misses the same summary as no misses', () => {
  expect([pickIds([['a', 'b', 'c'], [], [], [], []]), pickIds([[], [], [], [], []])]).toEqual([[], []]);
});
