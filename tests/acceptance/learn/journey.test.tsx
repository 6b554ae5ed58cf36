import { startLessonCallable } from '@ambo/core/learn/callables';
import { getCatechismUrl } from '@ambo/core/learn/citations';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { completeLessons, createAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, press } from '../../support/app';
import { readDocument } from '../../support/database';
import { readLessonFile } from '../../support/lessons';
import { openLesson, playLesson, readCards, takeQuiz } from '../../support/lessonScreens';
import { waitUntil } from '../../support/waitUntil';

test('acceptance 2: 80% at level 1 earns a star and 10 talents, and unlocks lesson 2', async () => {
  const account = await createAccount();
  const phone = await launchSignedIn(account);

  await playLesson('1-1', { correctCount: 4 });

  expect(await screen.findByText('Level 1 mastered')).toBeOnTheScreen();
  expect(await screen.findByText('Unlocked: Ways of Knowing God')).toBeOnTheScreen();
  await press('Back to the journey');
  expect(await screen.findByRole('button', { name: 'Made for God, 1 of 3 stars' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ways of Knowing God, 0 of 3 stars' })).toBeOnTheScreen();
  expect(screen.getByLabelText('10 talents')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await readDocument(`users/${account.uid}`)).toMatchObject({ talents: 10, streakCount: 1 }),
  );
  expect(await readDocument(`users/${account.uid}/lessonProgress/1-1`)).toMatchObject({
    mastery: 1,
    bestScore: 80,
  });
  expect(phone.reportedErrors).toEqual([]);
});

test('acceptance 3: a fourth lesson start opens the paywall and not the lesson', async () => {
  const account = await createAccount(completeLessons(3));
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const lessonId of ['1-1', '1-2', '1-3'])
    await account.call(startLessonCallable, { lessonId, level: 1, timeZone });
  await launchSignedIn(account);

  await openLesson('1-4');

  expect(await screen.findByRole('heading', { name: 'Ambo Plus' })).toBeOnTheScreen();
  expect(screen.queryByText('Scripture and Tradition · Level 1')).toBeNull();
});

test('shows what was missed after a fail, and lets the learner retry', async () => {
  await launchSignedIn(await createAccount());

  const questions = await playLesson('1-1', { correctCount: 3 });

  expect(await screen.findByText('Not there yet')).toBeOnTheScreen();
  expect(screen.getByText(questions[4].explanation)).toBeOnTheScreen();
  await press('Try the quiz again');
  await takeQuiz(5);
  expect(await screen.findByText('Level 1 mastered')).toBeOnTheScreen();
});

test('earns nothing for a replay', async () => {
  await launchSignedIn(await createAccount(completeLessons(1)));

  await playLesson('1-1', { action: 'Replay level 1' });

  expect(await screen.findByText('Well remembered')).toBeOnTheScreen();
  expect(screen.getByLabelText('+0 talents')).toBeOnTheScreen();
});

test('says what opens a locked lesson', async () => {
  await launchSignedIn(await createAccount());

  await press('Ways of Knowing God, locked');

  expect(await screen.findByText(/opens when you’ve earned a star in “Made for God”/)).toBeOnTheScreen();
});

test('asks before leaving a lesson, and resumes it without another start', async () => {
  await launchSignedIn(await createAccount());
  await openLesson('1-1');
  await press('Continue');
  await screen.findByText('2 of 6');

  await press('Close');
  await press('Leave');
  await openLesson('1-1', 'Continue level 1');

  expect(await screen.findByText('2 of 6')).toBeOnTheScreen();
  await press('Close');
  await press('Leave');
  await press('Made for God, 0 of 3 stars');
  expect(await screen.findByText('2 free lesson starts left today')).toBeOnTheScreen();
});

test('opens a citation in the in-app browser', async () => {
  await launchSignedIn(await createAccount());
  await openLesson('1-1');
  await press('Continue');
  const [citation] = readLessonFile('1-1').cards[1].catechism;
  await screen.findByText('2 of 6');

  await press(`Catechism ${citation.replace('-', '–')}`, 'link');

  await waitUntil(() => expect(openBrowserAsync).toHaveBeenCalledWith(getCatechismUrl(citation)));
});

test('shows a returning user their map on a cold start with no connection', async () => {
  const phone = await launchSignedIn(await createAccount(completeLessons(2)));
  phone.setProxyMode('stall');

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: 'God Reveals Himself, 0 of 3 stars' })).toBeOnTheScreen();
  expect(screen.getByLabelText('20 talents')).toBeOnTheScreen();
});

test('plays two levels offline and syncs them after a restart', async () => {
  const account = await createAccount();
  const phone = await launchSignedIn(account);
  await openLesson('1-1');
  await screen.findByText('Made for God · Level 1');
  phone.setOnline(false);
  await readCards('1-1');
  await takeQuiz(5);
  await press('Try level 2');
  await press('Skip to the quiz');
  await takeQuiz(5);
  await screen.findByText('Level 2 mastered');

  await launchApp(phone);
  expect(await screen.findByLabelText('20 talents')).toBeOnTheScreen();
  phone.setOnline(true);

  await waitUntil(async () =>
    expect(await readDocument(`users/${account.uid}`)).toMatchObject({
      talents: 20,
      masteryByLessonId: { '1-1': 2 },
    }),
  );
});

test('says that a lesson needs a connection the first time', async () => {
  const phone = await launchSignedIn(await createAccount());
  phone.setOnline(false);

  await openLesson('1-1');

  expect(await screen.findByText(/^Connect to open this lesson for the first time/)).toBeOnTheScreen();
});
