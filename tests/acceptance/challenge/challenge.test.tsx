import { formatDay, shiftDay } from '@ambo/core/common/days';
import { screen } from '@testing-library/react-native';
import { completeLessons, createAccount, PLUS } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { readCollection, readDocument, writeDocument } from '../../support/database';
import { answerQuestion, openLesson, playLesson, takeQuiz } from '../../support/lessonScreens';
import { readLessonFile } from '../../support/lessons';
import { waitUntil } from '../../support/waitUntil';

// Lets a test stand in for a deployed correction: the first download is an older text.
const mockLessonEdits = [];
jest.mock('@/services/firebase/callFunction', () => {
  const { callFunction } = jest.requireActual('@/services/firebase/callFunction');
  return {
    callFunction: async (functions, callable, ...rest) => {
      const result = await callFunction(functions, callable, ...rest);
      if (callable.name === 'startLesson') mockLessonEdits.shift()?.(result);
      return result;
    },
  };
});

const getDay = (offset: number) => shiftDay(formatDay(new Date()), offset);
const FOUR_DAY_STREAK = {
  streakCount: 4,
  lastActiveDate: getDay(-1),
  activeDates: [-4, -3, -2, -1].map(getDay),
};

describe('the Daily Challenge', () => {
  test('acceptance 6: it takes a streak of 4 to 5, and a second one that day is blocked', async () => {
    const account = await createAccount({ ...completeLessons(3), ...FOUR_DAY_STREAK });
    const phone = await launchSignedIn(account);

    await press('Daily Challenge, 5 questions · 5 talents');
    await takeQuiz(4);
    await press('Back to the journey');

    expect(await screen.findByRole('button', { name: '5 day streak' })).toBeOnTheScreen();
    await press('Daily Challenge, Done today · 80%');
    expect(await screen.findByText('Challenge complete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();
    await waitUntil(async () =>
      expect(await readDocument(`users/${account.uid}`)).toMatchObject({ talents: 35, streakCount: 5 }),
    );
    expect(phone.reportedErrors).toEqual([]);
  });

  test('is closed until a lesson is completed', async () => {
    await launchSignedIn(await createAccount());
    expect(screen.getByLabelText('Daily Challenge, Complete a lesson to open it')).toBeOnTheScreen();

    openRoute('/challenge');

    expect(await screen.findByText('Not open yet')).toBeOnTheScreen();
  });

  test('can be finished offline after a restart, and then syncs', async () => {
    const account = await createAccount(completeLessons(3));
    const phone = await launchSignedIn(account);
    await press(/^Daily Challenge/);
    await answerQuestion(true);
    await press('Close');
    await screen.findByLabelText('Daily Challenge, Continue · 1 of 5 answered');

    phone.setOnline(false);
    await launchApp(phone);
    await press('Daily Challenge, Continue · 1 of 5 answered');
    for (const label of ['Continue', 'Continue', 'Continue', 'See results']) {
      await answerQuestion(true);
      await press(label);
    }
    await press('Back to the journey');
    expect(await screen.findByLabelText('35 talents')).toBeOnTheScreen();

    phone.setOnline(true);
    await waitUntil(async () =>
      expect(await readDocument(`users/${account.uid}`)).toMatchObject({ talents: 35 }),
    );
    expect(screen.getByLabelText('35 talents')).toBeOnTheScreen();
  });
});

test('Practice quizzes a Plus user on a missed question', async () => {
  const account = await createAccount({ ...PLUS, ...completeLessons(1), ...FOUR_DAY_STREAK });
  await writeDocument(`users/${account.uid}/missedQuestions/all`, { missedDays: { '1-1-q2': getDay(-1) } });
  await launchSignedIn(account);

  await press('Practice');
  expect((await answerQuestion(true)).id).toBe('1-1-q2');
  await press('See results');
  await screen.findByText('1 of 1 right');
  await press('Practice again');

  expect(await screen.findByText('Nothing to practice')).toBeOnTheScreen();
});

test('Practice shows a free user the paywall', async () => {
  await launchSignedIn(await createAccount());
  openRoute('/practice');
  expect(await screen.findByText(/Restore purchases/)).toBeOnTheScreen();
});

test('the streak sheet marks the days of the last week that were studied', async () => {
  await launchSignedIn(await createAccount(FOUR_DAY_STREAK));
  await press('4 day streak');

  const days = await screen.findAllByLabelText(/, (not )?studied$/);
  expect(days.map(({ props }) => !props['aria-label'].includes('not'))).toEqual([
    false,
    false,
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('the liturgical day is still shown after a restart offline', async () => {
  const phone = await launchSignedIn(await createAccount());
  await screen.findByRole('button', { name: /Liturgical color/ });

  phone.setOnline(false);
  await launchApp(phone);
  await press(/Liturgical color/);

  expect(await screen.findByText('This week in the Church')).toBeOnTheScreen();
});

describe('a lesson', () => {
  const { cards } = readLessonFile('1-1');

  test.each([
    ['1-8', 7, 'Chapter 1 complete'],
    ['8-8', 63, 'Your window is complete'],
  ])('celebrates %s after %i others with "%s"', async (lessonId, lessonCount, title) => {
    await launchSignedIn(await createAccount(completeLessons(lessonCount)));
    await playLesson(lessonId);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('that is cached receives a correction when it is next opened', async () => {
    mockLessonEdits.push((lesson) => (lesson.cards[0].title = 'A title with a mistake'));
    await launchSignedIn(await createAccount());
    await openLesson('1-1');
    await screen.findByText('A title with a mistake');
    await press('Close');
    await press('Leave');

    await openLesson('1-1', 'Continue level 1');

    expect(await screen.findByText(cards[0].title)).toBeOnTheScreen();
  });

  test('card can be reported', async () => {
    const account = await createAccount();
    await launchSignedIn(account);
    await openLesson('1-1');

    await press('Report a mistake');
    await press('It’s unclear or has a typo', 'radio');
    await typeText('Anything to add? (optional)', 'Second line');
    await press('Send report');

    await screen.findByText('Thank you. Your report was sent.');
    expect(await readCollection('reports')).toContainEqual(
      expect.objectContaining({ reporterId: account.uid, subjectId: '1-1-c1', note: 'Second line' }),
    );
  });

  test('card leads to the Angel and back, without the leave question', async () => {
    await launchSignedIn(await createAccount());
    await openLesson('1-1');
    await press('Continue');
    await screen.findByText(cards[1].title);

    await press('Ask the Angel about this');
    await press('Back to the lesson');

    expect(await screen.findByText(cards[1].title)).toBeOnTheScreen();
    expect(screen.queryByText('Leave this lesson?')).toBeNull();
  });
});
