import { describeTopic } from '../../../functions/src/angel/reply/describeTopic';
import { retrieveEntries } from '../../../functions/src/angel/retrieval/retrieveEntries';
import { measureRecall } from '../../../scripts/measureRecall';

async function findFirstId(text, context = {}) {
  return (await retrieveEntries({ text, cardText: null, turns: [], ...context }))[0]?.id;
}

test.each(['formal', 'casual'])('recall@5 is at least 0.90 on the %s tuning questions', async (kind) => {
  expect(
    await measureRecall(require(`../../evaluation/retrieval/${kind}-tuning.json`)),
  ).toBeGreaterThanOrEqual(0.9);
});

test.each(['PURGATORY!!', 'purgatroy', 'wats purgetory', 'púrgatory', 'purgat'])(
  'finds purgatory from "%s"',
  async (text) => {
    expect(await findFirstId(text)).toMatch(/^(purgatory-second-chance|praying-for-the-dead)/);
  },
);

test('finds the same entry from a British spelling', async () => {
  expect(await findFirstId('self-defence')).toBe('legitimate-self-defense');
});

test.each(['?!', 'constructor __proto__', 'x'.repeat(1000)])(
  'accepts the query %#, which names no subject',
  async (text) => {
    await expect(retrieveEntries({ text, cardText: null, turns: [] })).resolves.toBeInstanceOf(Array);
  },
);

describe('in a conversation', () => {
  const turns = ['What is purgatory?', 'Why?'].map((question) => ({ question, reply: 'A purification.' }));

  test('reads a follow-up with the question that named the subject', async () => {
    expect(await findFirstId('how long does it take?', { turns })).toBe('purgatory-second-chance');
  });

  test('follows a change of subject', async () => {
    expect(await findFirstId('Will my dog go to heaven?', { turns })).toMatch(/pet|animal/);
  });
});

test('reads a question with the lesson card that it was asked from', async () => {
  const { title } = require('../../../content/lessons/4-8.json').cards.find(({ text }) =>
    /purgatory/i.test(text),
  );
  const cardText = await describeTopic({ lessonId: '4-8', cardTitle: title });

  expect(await findFirstId('Can you explain this?', { cardText })).toMatch(
    /^(purgatory-second-chance|praying-for-the-dead)/,
  );
});
