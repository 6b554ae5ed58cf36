import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share, StyleSheet } from 'react-native';
import { createAccount } from '../../support/accounts';
import { launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { writeDocument } from '../../support/database';
import { writeEvent } from '../../support/events';
import { writeGroup } from '../../support/groups';
import { waitUntil } from '../../support/waitUntil';

async function launchAsLeader(tab) {
  const account = await createAccount();
  const groupId = await writeGroup(account.uid);
  await launchSignedIn(account);
  openRoute(`/group/${groupId}?tab=${tab}`);
  return groupId;
}

async function pickTime(label, localTime) {
  const fieldName = new RegExp(`^${label},`);
  await press(fieldName);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(localTime));
    await press(fieldName);
    return;
  }
  for (const expectedMode of ['date', 'time']) {
    const [{ mode, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    expect(mode).toBe(expectedMode);
    act(() => onValueChange({}, new Date(localTime)));
  }
}

/** FlashList positions its rows absolutely, so their order in the tree is not the order on screen. */
function getRowTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

function listTitles() {
  return screen
    .getAllByRole('heading', { name: /^(Adoration|Pantry)$/ })
    .sort((first, second) => getRowTop(first) - getRowTop(second))
    .map(({ props }) => props.children);
}

test('a leader creates an event once its times are valid', async () => {
  await launchAsLeader('events');
  await screen.findByText('Nothing planned yet');
  await press('New event');
  await typeText('Title', 'Bible study');

  await pickTime('Starts', '2020-01-16T18:00');
  await press('Create event');
  expect(await screen.findByText('Choose a time that hasn’t passed.')).toBeOnTheScreen();
  await pickTime('Starts', '2099-01-16T18:00');
  expect(await screen.findByText('Fri, Jan 16, 2099 · 7:00 pm')).toBeOnTheScreen();
  await pickTime('Ends', '2099-01-16T17:00');
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  await pickTime('Ends', '2099-01-16T20:00');
  await press('Create event');

  expect(
    await screen.findByRole('button', { name: 'Bible study, Friday, January 16, 6:00–8:00 pm' }),
  ).toBeOnTheScreen();
});

test('a leader edits, cancels and duplicates an event', async () => {
  const groupId = await launchAsLeader('events');
  await writeEvent(groupId, { startsAt: new Date('2099-01-16T18:00') });
  await press(/^Parish supper/);

  await press('Event options');
  await press('Edit');
  await typeText('Place (optional)', 'Garden');
  await press('Save');
  expect(await screen.findByText('Garden')).toBeOnTheScreen();

  await press('Event options');
  await press('Cancel event');
  await press('Cancel event');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  await waitUntil(() => expect(screen.queryByText('Cancel this event?')).toBeNull());

  await press('Event options');
  await press('Duplicate');
  await press('Create event');
  await screen.findByText('Event created');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: 'Parish supper, Friday, January 23, 6:00–7:00 pm, Garden' }),
  ).toBeOnTheScreen();
});

test('a leader posts, pins, shares and deletes announcements', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const groupId = await launchAsLeader('announcements');
  const older = {
    title: 'Adoration',
    body: 'At 7 pm',
    pinned: false,
    createdAt: new Date(0),
    editedAt: null,
  };
  await writeDocument(`groups/${groupId}/announcements/older`, { ...older, groupId, authorId: null });

  await press('New announcement');
  await typeText('Title', 'Pantry');
  await typeText('Message', 'Rice and beans');
  await press('Back');
  await press('Keep editing');
  await press('Post');
  await waitUntil(() => expect(listTitles()).toEqual(['Pantry', 'Adoration']));

  await press('Options for Adoration');
  await press('Pin');
  await screen.findByText('Pinned');
  await press('Chat', 'tab');
  await press('Pinned announcement: Adoration');
  await waitUntil(() => expect(listTitles()).toEqual(['Adoration', 'Pantry']));

  await press('Options for Pantry');
  await press('Share');
  await waitUntil(() =>
    expect(share).toHaveBeenCalledWith({
      title: 'Pantry',
      message: 'Pantry\n\nRice and beans\n\nSt. Anne Parish',
    }),
  );

  await press('Options for Pantry');
  await press('Delete');
  await press('Delete');
  await waitUntil(() => expect(listTitles()).toEqual(['Adoration']));
});
