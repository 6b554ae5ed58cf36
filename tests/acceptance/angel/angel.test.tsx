import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { createAccount, PLUS } from '../../support/accounts';
import {
  ANGEL_CONSENT,
  readAngelCount,
  readAngelMessages,
  scriptQuestion,
  writeAngelCount,
} from '../../support/angel';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { readCollection, readDocument } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ANSWER = { content: 'No, it is a final purification [CCC 1030].' };
const ANSWER_TEXT = 'No, it is a final purification.';

async function openAngel(fields = {}, usedCount = 0) {
  const account = await createAccount(fields);
  await writeAngelCount(account.uid, usedCount);
  const phone = await launchSignedIn(account);
  await press('Angel', 'tab');
  return { uid: account.uid, phone };
}

async function sendQuestion(text: string) {
  await typeText('Ask about the faith', text);
  await press('Send');
}

test('acceptance 4: at 10 messages the counter shows 0, the input is disabled and the paywall link shows', async () => {
  await openAngel(ANGEL_CONSENT, 10);

  expect(await screen.findByText('0 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask about the faith')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Get 150 a month with Plus' })).toBeOnTheScreen();
  expect(screen.getByText('Need help now?')).toBeOnTheScreen();
});

test('acceptance 5: a Plus user consents, gets a reply, and the counter goes from 150 to 149', async () => {
  const { phone } = await openAngel(PLUS);
  const { input } = await scriptQuestion([ANSWER]);
  await screen.findByText('150 left');

  await sendQuestion(input.text);
  await screen.findByText(/we send your question .* to the local development server/);
  await press('Agree and ask');

  expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
  expect(await screen.findByText('149 left')).toBeOnTheScreen();
  await press('Catechism 1030', 'link');
  await waitUntil(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.scborromeo.org/ccc/para/1030.htm'),
  );
  await press(/Related lesson/, 'link');
  expect(await screen.findByText(/This lesson opens/)).toBeOnTheScreen();
  expect(phone.reportedErrors).toEqual([]);
});

test('a failed question is retried, and its reply arrives after a restart', async () => {
  const { uid, phone } = await openAngel(ANGEL_CONSENT);
  const { input, readRequests, release } = await scriptQuestion([
    { status: 429 },
    { ...ANSWER, isHeld: true },
  ]);
  await sendQuestion(input.text);

  await press('Retry');
  await waitUntil(async () => expect(await readRequests()).toHaveLength(2));
  await launchApp(phone);
  await press('Angel', 'tab');
  await screen.findByLabelText('The Angel is writing');
  await release();

  expect(await screen.findByText(ANSWER_TEXT)).toBeOnTheScreen();
  expect(screen.getAllByText(input.text)).toHaveLength(1);
  expect(await readAngelCount(uid)).toBe(1);
});

test('a crisis is answered offline and before consent', async () => {
  const { phone } = await openAngel();
  phone.setOnline(false);
  await screen.findByText("You're offline");

  await sendQuestion('i dont wanna be here anymore');

  await press('Talk to someone now');
  expect(await screen.findByRole('link', { name: /^Call 988/ })).toBeOnTheScreen();
});

test('a reply can be copied, reported and cleared', async () => {
  const { uid } = await openAngel(ANGEL_CONSENT);
  await sendQuestion((await scriptQuestion([ANSWER])).input.text);

  await press('Copy reply');
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(`${ANSWER_TEXT}\n\nCatechism 1030`);

  await press('Report reply');
  await press('A source doesn’t match', 'radio');
  await press('Send report');
  await screen.findByText('Thank you. Your report was sent.');
  expect((await readCollection('reports')).filter(({ reporterId }) => reporterId === uid)).toMatchObject([
    { kind: 'angel', reason: 'source', text: ANSWER_TEXT },
  ]);

  await press('Angel options');
  await press('Clear the conversation');
  await press('Clear');
  await screen.findByText('Peace be with you');
  expect(await readAngelMessages(uid)).toEqual([]);
  expect(screen.getByText('9 left')).toBeOnTheScreen();
});

test('after consent is withdrawn, declining it keeps the draft and sends nothing', async () => {
  const { uid } = await openAngel(ANGEL_CONSENT);
  openRoute('/settings/angel');
  await press(/^Send my questions/, 'switch');
  await waitUntil(async () =>
    expect(await readDocument(`users/${uid}`)).toMatchObject({ angelConsentProvider: null }),
  );
  await press('Back');

  await sendQuestion('What is grace?');
  await press('Not now');

  expect(screen.getByLabelText('Ask about the faith')).toHaveDisplayValue('What is grace?');
  expect(await readAngelMessages(uid)).toEqual([]);
});

test('a question from a lesson card is answered about that card', async () => {
  await openAngel(ANGEL_CONSENT);
  openRoute('/angel?lessonId=4-8&cardTitle=A%20final%20purification');

  await press('Send');

  expect(await screen.findByText(/^Purgatory is the final purification/)).toBeOnTheScreen();
  expect(screen.getByText('About “A final purification”')).toBeOnTheScreen();
});

test('the Library is searched and browsed at 0 messages, without consent', async () => {
  await openAngel({}, 10);
  await press('Search the Library');

  await typeText('What would you like to know?', 'purgatroy');
  await press('What is purgatory, and is it a second chance?');
  expect(await screen.findByRole('link', { name: 'Catechism 1030–1031' })).toBeOnTheScreen();

  openRoute('/library/1');
  await press('Why did God make me, and what is the meaning of life?');
  await press(/Related lesson/, 'link');
  expect(await screen.findByRole('button', { name: 'Start level 1' })).toBeOnTheScreen();
});
