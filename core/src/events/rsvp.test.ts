import { predictRsvpCounts } from './rsvp';

const EVENT = { rsvpCounts: { yes: 2, maybe: 0, no: 1 }, rsvpCountVersion: 3 };

test.each([
  ['adds a first answer', { countVersion: 3, countedAnswer: null }, { yes: 2, maybe: 1, no: 1 }],
  ['moves a changed answer', { countVersion: 3, countedAnswer: 'yes' }, { yes: 1, maybe: 1, no: 1 }],
  ['adds nothing after a recount', { countVersion: 2, countedAnswer: null }, { yes: 2, maybe: 0, no: 1 }],
])('%s', (_name, baseline, expectedCounts) => {
  expect(predictRsvpCounts(EVENT, 'maybe', baseline)).toEqual(expectedCounts);
});
