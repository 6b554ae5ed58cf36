import { CRISIS_REPLY, REFERRAL_REPLY } from '@ambo/core/angel/fixedReplies';
import { readAngelCount, readAngelMessages, scriptQuestion, writeAngelCount } from '../../support/angel';
import { ask, createUser } from './server';

test('stores a reply with its citations and related lesson, and counts it', async () => {
  const uid = await createUser();
  const { input } = await scriptQuestion([{ content: 'No, it is a final purification [CCC 1030-1031].' }]);

  await ask(uid, input);

  expect(await readAngelMessages(uid)).toMatchObject([
    { role: 'user', userId: uid, status: 'sent' },
    { role: 'angel', text: 'No, it is a final purification.', catechism: ['1030-1031'], lessonId: '4-8' },
  ]);
  expect(await readAngelCount(uid)).toBe(1);
});

test.each([
  ['an invented Catechism number', 9999],
  ['a real paragraph that was not supplied', 2267],
])('removes %s', async (_name, paragraph) => {
  const content = `It is a purification [CCC 1030]. It lasts a year [CCC ${paragraph}].`;
  const { input } = await scriptQuestion([{ content }]);

  const [, reply] = await ask(await createUser(), input);

  expect(reply).toMatchObject({ text: 'It is a purification. It lasts a year.', catechism: ['1030'] });
});

test('replaces an absolution with the referral, and does not count it', async () => {
  const uid = await createUser();
  const { input } = await scriptQuestion([{ content: 'I absolve you from your sins. Go in peace.' }]);

  await ask(uid, input);

  expect(await readAngelMessages(uid)).toMatchObject([{ status: 'sent' }, REFERRAL_REPLY]);
  expect(await readAngelCount(uid)).toBe(0);
});

test.each([
  ['a 429', { status: 429 }],
  ['a server error', { status: 500 }],
  ['a hang', { isHeld: true }, { timeoutMs: 300 }],
  ['a cut-off reply', { content: 'Purgatory is the', finishReason: 'length' }],
  ['an empty reply', { content: ' \n' }],
])('marks the message failed after %s, and does not count it', async (...[, step, model]) => {
  const uid = await createUser();
  const { input } = await scriptQuestion([step]);

  await expect(ask(uid, input, { model })).rejects.toMatchObject({ code: 'angel-unavailable' });

  expect(await readAngelMessages(uid)).toMatchObject([{ role: 'user', status: 'failed' }]);
  expect(await readAngelCount(uid)).toBe(0);
});

test('answers a crisis without the model, consent or quota', async () => {
  const uid = await createUser({ angelConsentProvider: null });
  await writeAngelCount(uid, 10);
  const { input, readRequests } = await scriptQuestion([{ status: 500 }], 'i wanna kms');

  await ask(uid, input);

  expect(await readAngelMessages(uid)).toMatchObject([{ status: 'sent' }, CRISIS_REPLY]);
  expect(await readRequests()).toEqual([]);
  expect(await readAngelCount(uid)).toBe(10);
});

test('answers a question about the teaching on suicide', async () => {
  const { input } = await scriptQuestion([], 'Do people who die by suicide go to hell?');

  const [, reply] = await ask(await createUser(), input);

  expect(reply).toMatchObject({
    kind: 'answer',
    catechism: expect.arrayContaining([expect.stringMatching(/^228/)]),
  });
});

test.each([null, 'Another provider'])('sends nothing to the model with consent to %s', async (provider) => {
  const { input, readRequests } = await scriptQuestion();

  await expect(ask(await createUser({ angelConsentProvider: provider }), input)).rejects.toMatchObject({
    code: 'angel-consent-required',
  });

  expect(await readRequests()).toEqual([]);
});

test('gives the model recent turns and their entries, but no crisis turn, name or user id', async () => {
  const uid = await createUser({ displayName: 'Zenobia' });
  const first = await scriptQuestion([{ content: 'No, it is a purification.' }]);
  const followUp = await scriptQuestion([], 'Does it hurt?');
  await ask(uid, first.input);
  await ask(uid, { id: 'crisis', text: 'my stepdad hits me' });

  await ask(uid, followUp.input);

  const [request] = await followUp.readRequests();
  expect(request.messages).toEqual([
    { role: 'system', content: expect.stringContaining('## What is purgatory, and is it a second chance?') },
    { role: 'user', content: first.input.text },
    { role: 'assistant', content: 'No, it is a purification.' },
    { role: 'user', content: followUp.input.text },
  ]);
  expect(JSON.stringify(request)).not.toMatch(new RegExp(`Zenobia|${uid}`));
});

test.each([
  ['blank', '  '],
  ['1,001 characters long', 'a'.repeat(1001)],
])('refuses a question that is %s', async (_name, text) => {
  await expect(ask(await createUser(), { id: 'q', text })).rejects.toMatchObject({ code: 'invalid-input' });
});
