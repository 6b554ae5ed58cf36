import { screen } from '@testing-library/react-native';
import { createAccount } from '../../support/accounts';
import { launchSignedIn, press } from '../../support/app';
import { readDocument } from '../../support/database';
import { playLesson } from '../../support/lessonScreens';
import { waitUntil } from '../../support/waitUntil';

test('acceptance 2: 80% at level 1 earns a star and 10 talents, and unlocks lesson 2', async () => {
  const account = await createAccount();
  const phone = await launchSignedIn(account);

  await playLesson('1-1', { correctCount: 4 });

  expect(await screen.findByText('Level 1 mastered')).toBeOnTheScreen();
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
