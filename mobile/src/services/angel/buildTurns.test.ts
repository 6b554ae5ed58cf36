import { buildTurns } from './buildTurns';

const QUESTION = { id: 'q', text: 'What is grace?', topic: null, createdAt: 0 };

test.each([
  [74_999, true],
  [75_000, false],
])('at %i ms, a question reserved until 75,000 ms has isPending %s', (now, isPending) => {
  const messages = [{ ...QUESTION, role: 'user', status: 'sending', expiresAt: 75_000 }];

  expect(buildTurns({ messages, unconfirmed: [] }, [], now)).toMatchObject([{ reply: null, isPending }]);
});

test('shows a question that never reached the server as failed', () => {
  expect(buildTurns({ messages: null, unconfirmed: [QUESTION] }, [], 0)).toMatchObject([
    { reply: null, isPending: false },
  ]);
});
