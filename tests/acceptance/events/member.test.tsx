import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking } from 'react-native';
import { createAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press } from '../../support/app';
import { readDocument, writeDocument } from '../../support/database';
import { writeEvent, writeRsvp } from '../../support/events';
import { writeGroup } from '../../support/groups';
import { waitUntil } from '../../support/waitUntil';

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
}));

async function launchAsMember() {
  const account = await createAccount();
  const leaderId = randomUUID();
  const groupId = await writeGroup(leaderId, [account.uid]);
  const eventId = await writeEvent(groupId, {
    startsAt: new Date('2099-01-16T18:00'),
    reminderOffsetMin: 60,
  });
  await writeRsvp(groupId, eventId, leaderId, 'yes');
  const phone = await launchSignedIn(account);
  const readUser = () => readDocument(`users/${account.uid}`);
  return { account, groupId, eventId, phone, readUser };
}

test('an RSVP made offline shows at once and is counted after reconnecting', async () => {
  const { groupId, eventId, phone } = await launchAsMember();
  openRoute(`/group/${groupId}?tab=events`);
  await screen.findByText('1 going');
  expect(screen.getByText('Friday, 6:00–7:00 pm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New event' })).toBeNull();
  phone.setOnline(false);

  await press('Yes', 'radio');

  expect(await screen.findByText('2 going')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yes', checked: true })).toBeOnTheScreen();
  await press('Not now');
  phone.setOnline(true);
  await waitUntil(async () =>
    expect((await readDocument(`groups/${groupId}/events/${eventId}`)).rsvpCounts).toEqual({
      yes: 2,
      maybe: 0,
      no: 0,
    }),
  );
  await press('Maybe', 'radio');
  expect(await screen.findByText('1 going · 1 maybe')).toBeOnTheScreen();
  expect(screen.queryByText('Want a reminder?')).toBeNull();
});

test('allowing notifications after an RSVP brings pushes until sign-out', async () => {
  const { groupId, phone, readUser } = await launchAsMember();
  openRoute(`/group/${groupId}?tab=events`);
  await press('Yes', 'radio');
  await press('Turn on notifications');
  expect(await screen.findByText('Reminder 1 hour before')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect((await readUser()).pushTokens).toMatchObject([{ value: phone.push.token }]),
  );

  const announcement = { title: 'Adoration', body: 'Use the side door.', pinned: false, editedAt: null };
  await writeDocument(`groups/${groupId}/announcements/news`, {
    ...announcement,
    groupId,
    authorId: null,
    createdAt: new Date(),
  });
  await press(/^St. Anne Parish, Adoration/);
  expect(await screen.findByRole('button', { name: 'Share Adoration' })).toBeOnTheScreen();

  openRoute('/settings/notifications');
  await press(/^Chat/, 'switch');
  await waitUntil(async () => expect((await readUser()).disabledNotificationKinds).toEqual(['chat']));

  openRoute('/profile');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByText('Continue with Google');
  expect((await readUser()).pushTokens).toEqual([]);
});

test('a denial turns reminders off and shows a note with a link to the system’s settings', async () => {
  const { groupId, phone } = await launchAsMember();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.push.dialogAnswer = 'denied';
  openRoute(`/group/${groupId}?tab=events`);
  await press('Yes', 'radio');
  await press('Turn on notifications');
  expect(await screen.findByText('Your reminders are off')).toBeOnTheScreen();

  openRoute('/settings/notifications');
  await press('Open phone settings');

  expect(
    screen.getByRole('switch', { name: /^Event reminders/, checked: false, disabled: true }),
  ).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a tap that starts the app opens the event, with who answered and Add to calendar', async () => {
  const { groupId, eventId, phone } = await launchAsMember();
  screen.unmount();
  phone.push.tapNotification(`/group/${groupId}/events/${eventId}`);
  await launchApp(phone);

  expect(await screen.findByText('Dominic')).toBeOnTheScreen();
  await press('Add to calendar');
  await screen.findByText('Added to your calendar');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Parish supper',
    startDate: new Date('2099-01-16T18:00'),
    endDate: new Date('2099-01-16T19:00'),
    location: 'Parish hall',
    notes: '',
  });
});
