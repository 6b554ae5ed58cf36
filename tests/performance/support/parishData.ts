import { getMemberNameFields } from '@ambo/core/groups/memberSearch';
import { addHours } from 'date-fns/addHours';
import { createMessageFields } from '../../support/chat';
import { createStories, createVideos } from '../../support/growScreens';
import type { AccountSize } from './accountSizes';

export const PARISH_ID = 'group-1';
/** Has as many messages as the parish, for the bare SDK. The account's phone never lists it. */
export const BASELINE_GROUP_ID = 'baseline';
const OTHER_GROUP_SIZE = { memberCount: 10, messageCount: 40 };
const SENDER_COUNT = 10;

export const listNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

export function createMembership(groupId: string, userId: string, role = 'member') {
  const joinedAt = new Date('2020-01-01');
  const names = { ...getMemberNameFields(`Member ${userId.slice(-4)}`), groupName: `Parish ${groupId}` };
  const state = { role, status: 'active', hasJoined: true, requestedAt: joinedAt, decidedAt: joinedAt };
  return [`groups/${groupId}/memberships/${userId}`, { groupId, userId, ...names, ...state }];
}

const getMemberId = (number: number) => `member-${String(number).padStart(4, '0')}`;

function createGroup(groupId: string, { memberCount, messageCount }) {
  const now = Date.now();
  const details = { name: `Parish ${groupId}`, type: 'parish', description: '', imageUrl: null };
  return [
    [`groups/${groupId}`, { ...details, memberCount, createdBy: null, createdAt: new Date(0) }],
    [`groups/${groupId}/leaderData/invite`, { code: 'K7QM2XWD' }],
    ...listNumbers(memberCount).map((number) => createMembership(groupId, getMemberId(number))),
    ...listNumbers(messageCount).map((number) => [
      `groups/${groupId}/messages/message-${number}`,
      createMessageFields(groupId, getMemberId(1 + (number % SENDER_COUNT)), {
        text: `Message ${number}`,
        createdAt: new Date(now - (messageCount - number + 1) * 1000),
      }),
    ]),
  ];
}

function createEvent(number: number) {
  const startsAt = addHours(new Date(), 24 * number);
  const text = { title: `Event ${number}`, place: 'Parish hall', description: '' };
  const times = { startsAt, endsAt: addHours(startsAt, 1), reminderOffsetMin: null, reminderDueAt: null };
  const state = { isCancelled: false, rsvpCounts: { yes: 0, maybe: 0, no: 0 }, rsvpCountVersion: 0 };
  const fields = { groupId: PARISH_ID, authorId: null, updatedAt: new Date(0), ...text, ...times, ...state };
  return [`groups/${PARISH_ID}/events/event-${number}`, fields];
}

function createAnnouncement(number: number) {
  const text = { title: `Announcement ${number}`, body: 'All are welcome.', pinned: false };
  const times = { createdAt: addHours(new Date(), -number), editedAt: null };
  const fields = { groupId: PARISH_ID, authorId: getMemberId(1), ...text, ...times };
  return [`groups/${PARISH_ID}/announcements/announcement-${number}`, fields];
}

/** Every shared document of an account of `size`, as pairs of path and fields. */
export function createParishDocuments(size: AccountSize) {
  return [
    ...listNumbers(size.groupCount).flatMap((number) =>
      createGroup(`group-${number}`, number === 1 ? size : OTHER_GROUP_SIZE),
    ),
    ...listNumbers(size.eventCount).flatMap((number) => [createEvent(number), createAnnouncement(number)]),
    ...Object.entries(createStories(size.storyCount)),
    ...Object.entries(createVideos('Video', size.storyCount / 4)),
    ...Object.entries(createVideos('Short', size.storyCount / 4)),
  ];
}

export function createBaselineDocuments({ messageCount }: AccountSize) {
  return createGroup(BASELINE_GROUP_ID, { memberCount: SENDER_COUNT, messageCount });
}
