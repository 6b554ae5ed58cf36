import { getFriendListCallable } from '@ambo/core/friends/callables';
import { createAssignmentCallable } from '@ambo/core/study/callables';
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { completeLessons, createAccount, createAuthAccount, PLUS } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press } from '../../support/app';
import { writeMessage } from '../../support/chat';
import { writeEvent } from '../../support/events';
import { writeGroup, writeInviteCode, writeMembership } from '../../support/groups';
import { createStories, createVideos, launchWithFeeds } from '../../support/growScreens';
import { readCards } from '../../support/lessonScreens';
import { createPhone } from '../../support/phone';
import { createUser } from '../../support/users';

jest.mock('expo-camera', () => {
  const permission = { status: 'granted' };
  const hookResult = [permission, async () => permission, async () => permission];
  return { CameraView: 'CameraView', useCameraPermissions: () => hookResult };
});

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** A host `Pressable` has `onClick`, and a pressable host `Text` has `onPress`. */
function isControl({ type, props }) {
  return typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick ?? props.onPress));
}

function describeControl(element) {
  const { type, props } = element;
  return {
    role: type === 'TextInput' ? 'input' : (props.role ?? props.accessibilityRole),
    name: (props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(element)).trim(),
  };
}

/** Waits for `loadedText`, then checks every control that a screen reader can reach. */
async function expectAccessibleControls(screenName: string, loadedText: string | RegExp) {
  await screen.findAllByText(loadedText);
  const controls = screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(describeControl);
  expect({
    screenName,
    hasControls: controls.length > 0,
    invalidControls: controls.filter(({ role, name }) => !role || !name),
  }).toEqual({ screenName, hasControls: true, invalidControls: [] });
}

/** Opens each route from Learn, so that no text of the previous route can end the wait. */
async function expectAccessibleRoutes(loadedTextByRoute: Record<string, string | RegExp>) {
  for (const [route, loadedText] of Object.entries(loadedTextByRoute)) {
    openRoute(route);
    await expectAccessibleControls(route, loadedText);
    if (router.canDismiss()) act(() => router.dismissAll());
    openRoute('/');
    await screen.findByText('Your journey');
  }
}

test('every control of Welcome and onboarding has a role and a name', async () => {
  const phone = await createPhone();
  phone.loginId = (await createAuthAccount()).loginId;
  await launchApp(phone);
  await expectAccessibleControls('welcome', 'Continue with Google');
  await press('Continue with Google');
  await expectAccessibleControls('onboarding', 'What should we call you?');
});

test('every control of the learning and account routes has a role and a name', async () => {
  const [account, friend] = await Promise.all([
    createAccount({ ...completeLessons(1), ...PLUS }),
    createAccount({ displayName: 'Dominic' }),
  ]);
  const { code } = await friend.call(getFriendListCallable);
  await launchSignedIn(account);

  await expectAccessibleRoutes({
    '/': 'Daily Challenge',
    '/challenge': 'Check',
    '/practice': 'Nothing to practice',
    '/library': 'Browse by chapter',
    '/library/1': 'Why did God make me, and what is the meaning of life?',
    '/friends': 'Learn with a friend',
    [`/friend/${code}`]: 'Add friend',
    '/settings/about': 'How the lessons were written',
    '/settings/angel': /^Send my questions/,
    '/settings/blocked': 'You haven’t blocked anyone',
    '/settings/delete-account': 'Delete my account',
    '/settings/name': 'Display name',
    '/settings/notifications': 'Event reminders',
    '/settings/subscription': 'You have Plus',
    '/settings/text-size': 'Largest',
    '/settings/theme': 'Dark',
    '/angel': /^Peace be with you/,
    '/profile': 'Learn with a friend',
    '/missing': 'This page isn’t here',
  });

  openRoute('/?lessonId=1-2');
  await expectAccessibleControls('lesson sheet', 'Start level 1');
  await press('Start level 1');
  await expectAccessibleControls('lesson card', 'Continue');
  await readCards('1-2');
  await expectAccessibleControls('lesson quiz', 'Check');
});

test('every control of a leader’s group routes has a role and a name', async () => {
  const [leader, memberId, applicantId] = await Promise.all([createAccount(), createUser(), createUser()]);
  const groupId = await writeGroup(leader.uid, [memberId]);
  const assignment = { groupId, assignmentId: 'first', lessonId: '1-1', note: '' };
  const [eventId, otherGroupCode] = await Promise.all([
    writeEvent(groupId),
    writeGroup(memberId).then(writeInviteCode),
    writeInviteCode(groupId),
    writeMessage(groupId, memberId, { text: 'See https://parish.example' }),
    writeMembership(groupId, applicantId, { status: 'pending', displayName: 'Clare' }),
    leader.call(createAssignmentCallable, { ...assignment, dueAt: Date.parse('2099-03-08T12:00:00Z') }),
  ]);
  await launchSignedIn(leader);
  const groupRoute = `/group/${groupId}`;

  await expectAccessibleRoutes({
    '/groups': 'St. Anne Parish',
    '/create-group': 'Description (optional)',
    '/scan': 'Enter invite code',
    [`/join/${otherGroupCode}`]: 'Request to join',
    [groupRoute]: 'https://parish.example',
    [`${groupRoute}?tab=announcements`]: 'No announcements yet',
    [`${groupRoute}?tab=events`]: 'Parish supper',
    [`${groupRoute}?tab=study`]: '0 of 2 completed',
    [`${groupRoute}/announcement`]: 'Pin to the top',
    [`${groupRoute}/assign`]: 'Ways of Knowing God',
    [`${groupRoute}/assignment/first`]: 'Not yet',
    [`${groupRoute}/edit`]: 'Description (optional)',
    [`${groupRoute}/event`]: 'Create event',
    [`${groupRoute}/events/${eventId}`]: 'Add to calendar',
    [`${groupRoute}/manage`]: 'Clare',
    [`${groupRoute}/members`]: 'Monica',
    [`${groupRoute}/reports`]: 'No reports to review',
    [`/settings/successor/${groupId}`]: 'Monica',
  });
});

test('every control of Grow and the paywall has a role and a name', async () => {
  await launchWithFeeds({ ...createStories(2), ...createVideos('Video', 2) });
  await expectAccessibleRoutes({
    '/paywall?reason=lessons': 'Subscribe',
    '/video/Video1': 'Video 2',
    '/grow': 'Story 1',
  });
});
