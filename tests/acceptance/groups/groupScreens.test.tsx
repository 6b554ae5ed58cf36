import { randomUUID } from 'node:crypto';
import {
  decideJoinRequestCallable,
  removeMemberCallable,
  requestToJoinCallable,
} from '@ambo/core/groups/callables';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { collectionGroup, getDocs, query, where } from 'firebase/firestore';
import { Share } from 'react-native';
import { createFakeMediaStore } from '../../../dev/app/fakeMediaStore';
import { createAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { adminFirestore, readDocument } from '../../support/database';
import { writeGroup, writeInviteCode } from '../../support/groups';
import { createPhone } from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

const mockCamera = { status: 'undetermined', promptAnswer: 'granted' };

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo-modules-core');
  const getMethod = async () => ({ status: mockCamera.status, canAskAgain: true });
  const requestMethod = () => {
    mockCamera.status = mockCamera.promptAnswer;
    return getMethod();
  };
  return {
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({ getMethod, requestMethod }),
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///photo.heic', width: 4000, height: 3000 }],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///resized.jpg', base64: '/9j/4AAQ' }) };
  const context = { crop: () => context, resize: () => context, renderAsync: async () => image };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

beforeEach(() => Object.assign(mockCamera, { status: 'undetermined', promptAnswer: 'granted' }));

async function arrangeGroup(memberIds: string[] = []) {
  const leader = await createAccount({ displayName: 'Dominic' });
  const groupId = await writeGroup(leader.uid, memberIds);
  return { leader, groupId, code: await writeInviteCode(groupId) };
}

async function launchAt(route: string, account, serviceOverrides = {}) {
  const phone = await launchSignedIn(account, serviceOverrides);
  openRoute(route);
  return phone;
}

async function scanCodes(...texts: string[]) {
  const { onBarcodeScanned } = (await waitUntil(() => screen.UNSAFE_getByType('CameraView'))).props;
  for (const data of texts) act(() => onBarcodeScanned({ type: 'qr', data }));
}

async function readOwnGroups(uid: string) {
  const { docs } = await getDocs(
    query(collectionGroup(adminFirestore, 'memberships'), where('userId', '==', uid)),
  );
  return Promise.all(docs.map((membership) => readDocument(`groups/${membership.get('groupId')}`)));
}

describe('joining', () => {
  test('acceptance 7: a user who scans the QR code is pending, and sees the chat after approval', async () => {
    const { leader, groupId, code } = await arrangeGroup();
    const account = await createAccount();
    const phone = await launchAt('/groups', account);
    await screen.findByText('Join or create a group');
    await press('Scan QR');
    await scanCodes(`https://ambo.example/join/${code}`);
    expect(await screen.findByText('Parish · 1 member')).toBeOnTheScreen();
    await press('Request to join');
    await press('Back to Groups');
    expect(await screen.findByText('Requested just now')).toBeOnTheScreen();

    openRoute(`/group/${groupId}`);
    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();

    await leader.call(decideJoinRequestCallable, { groupId, userId: account.uid, status: 'active' });
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(phone.reportedErrors).toEqual([]);
  });

  test('five scans of one code make one navigation', async () => {
    const { code } = await arrangeGroup();
    await launchAt('/scan', await createAccount());
    const replaceRoute = jest.spyOn(require('expo-router').router, 'replace');
    await scanCodes(...Array(5).fill(`https://ambo.example/join/${code}`));

    expect(await screen.findByText('St. Anne Parish')).toBeOnTheScreen();
    expect(replaceRoute.mock.calls).toEqual([[`/invite/${code}`]]);
    replaceRoute.mockRestore();
  });

  test('a QR code of another site opens nothing', async () => {
    await launchAt('/scan', await createAccount());
    await scanCodes('https://other.example/join/K7QM2XWD');
    expect(await screen.findByText('That isn’t an Ambo code.')).toBeOnTheScreen();
    expect(screen.getByText('Scan a QR code')).toBeOnTheScreen();
  });

  test('denying the camera hides scanning and offers code entry', async () => {
    mockCamera.promptAnswer = 'denied';
    const { code } = await arrangeGroup();
    await launchAt('/groups', await createAccount());
    await screen.findByText('Join or create a group');
    await press('Scan QR');
    await screen.findByText('The camera is off');
    await press('Back');
    await screen.findByText('Join or create a group');
    await waitUntil(() => expect(screen.queryByText('Scan QR')).toBeNull());

    await press('Enter invite code');
    await typeText('Invite code', ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
    await press('Continue');
    expect(await screen.findByText('St. Anne Parish')).toBeOnTheScreen();
  });

  test('an unknown code shows "Invite not found"', async () => {
    await launchAt('/join/22222222', await createAccount());
    expect(await screen.findByText('Invite not found')).toBeOnTheScreen();
  });

  test('a link opened while signed out survives sign-in and Display name', async () => {
    const { code } = await arrangeGroup();
    await launchApp(await createPhone());
    await screen.findByText('Continue with Google');
    openRoute(`/join/${code}`);
    await press('Continue with Google');
    await typeText('Display name', 'Clare');
    for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
    await press('Begin');

    expect(await screen.findByText('St. Anne Parish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request to join' })).toBeOnTheScreen();
  });
});

describe('creating', () => {
  async function fillForm(account, serviceOverrides = {}) {
    await launchAt('/create-group', account, serviceOverrides);
    await typeText('Name', 'Sunday Choir');
    await press('Ministry', 'radio');
    await press('Add a picture');
    await screen.findByText('Remove picture');
  }

  test('a double tap makes one group, with its image', async () => {
    const account = await createAccount();
    await fillForm(account);
    const createButton = screen.getByRole('button', { name: 'Create' });
    fireEvent.press(createButton);
    fireEvent.press(createButton);

    expect(await screen.findByRole('button', { name: 'Manage' })).toBeOnTheScreen();
    expect(await readOwnGroups(account.uid)).toMatchObject([
      { name: 'Sunday Choir', type: 'ministry', imageUrl: expect.stringContaining('/images/') },
    ]);
  });

  test('a failed upload creates the group without its image, and says so', async () => {
    const account = await createAccount();
    await fillForm(account, { mediaStore: createFakeMediaStore(account, { isFailing: true }) });
    await press('Create');

    expect(await screen.findByText(/its picture couldn’t be uploaded/)).toBeOnTheScreen();
    expect(await readOwnGroups(account.uid)).toMatchObject([{ name: 'Sunday Choir', imageUrl: null }]);
  });
});

describe('managing', () => {
  test('acceptance 10: the sole leader cannot leave until another is promoted', async () => {
    const { leader, groupId } = await arrangeGroup([randomUUID()]);
    const phone = await launchAt(`/group/${groupId}/manage`, leader);
    await screen.findByText('Monica');
    await press('Leave group');
    expect(await screen.findByText('Promote another leader first')).toBeOnTheScreen();

    await press('Choose a leader');
    await screen.findByLabelText('Search members');
    await press('Monica');
    await press('Make leader');
    await screen.findByText('Make Monica a leader?');
    await press('Make leader');
    await screen.findByRole('button', { name: 'Monica, Leader' });
    await press('Back');
    await screen.findByRole('button', { name: 'Monica, Leader' });
    await press('Leave group');
    await press('Leave');
    expect(await screen.findByText('Join or create a group')).toBeOnTheScreen();
    expect(phone.reportedErrors).toEqual([]);
  });

  test('a leader reads a request’s note and approves it', async () => {
    const { leader, code } = await arrangeGroup();
    const applicant = await createAccount({ displayName: 'Clare' });
    await applicant.call(requestToJoinCallable, { code, note: 'From the choir' });
    await launchAt('/groups', leader);
    await press(/^St. Anne Parish, 1 request to join/);
    await press('Manage, 1 request');
    expect(await screen.findByText('From the choir')).toBeOnTheScreen();

    await press('Approve Clare');
    expect(await screen.findByRole('button', { name: 'Clare' })).toBeOnTheScreen();
    expect(screen.getByText('Members · 2')).toBeOnTheScreen();
  });

  test('Share sends the link of the newest code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { leader, groupId, code } = await arrangeGroup();
    await launchAt(`/group/${groupId}/manage`, leader);
    await press('New code');
    await press('Replace code');
    await waitUntil(() => expect(screen.queryByText('Make a new code?')).toBeNull());
    await press('Share');

    const { code: newCode } = await readDocument(`groups/${groupId}/leaderData/invite`);
    expect(newCode).not.toBe(code);
    expect(share).toHaveBeenCalledWith({
      message: `Join St. Anne Parish on Ambo:\nhttps://ambo.example/join/${newCode}`,
    });
  });

  test('an edit shows on Manage after the save', async () => {
    const { leader, groupId } = await arrangeGroup();
    await launchAt(`/group/${groupId}/manage`, leader);
    await press(/^Edit group/);
    await typeText('Name', 'St. Anne Cathedral');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Edit group, St. Anne Cathedral' })).toBeOnTheScreen();
  });

  test('a member mutes the group', async () => {
    const member = await createAccount();
    const { groupId } = await arrangeGroup([member.uid]);
    await launchAt(`/group/${groupId}`, member);
    await press('Group info');
    await press('Mute notifications', 'switch');
    await waitUntil(async () =>
      expect((await readDocument(`users/${member.uid}`)).mutedGroupIds).toEqual([groupId]),
    );
  });

  test('a removed member’s screen closes and their cached copy is erased', async () => {
    const member = await createAccount();
    const { leader, groupId } = await arrangeGroup([member.uid]);
    const databaseName = randomUUID();
    await launchAt(`/group/${groupId}`, member, { databaseName });
    await screen.findByLabelText('Message');
    const database = await openDatabaseAsync(databaseName);
    const readCachedRows = () =>
      database.getAllAsync('SELECT id FROM documents WHERE collection LIKE ?', [`groups/${groupId}/%`]);
    expect(await readCachedRows()).not.toEqual([]);

    await leader.call(removeMemberCallable, { groupId, userId: member.uid });
    expect(await screen.findByText('Join or create a group')).toBeOnTheScreen();
    await waitUntil(async () => expect(await readCachedRows()).toEqual([]));
  });
});
