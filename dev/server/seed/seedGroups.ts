import type { GroupType } from '@ambo/core/groups/group';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import {
  getMembershipReference,
  getRequestNoteReference,
  serializeMembership,
} from '../../../functions/src/groups/groupDocuments';
import type { Context } from '../../../functions/src/runtime/definitions';
import { SAMPLE_USERS } from './seedUsers';

interface SampleGroup {
  id: string;
  name: string;
  type: GroupType;
  description: string;
  code: string;
  leaderIds: string[];
  memberIds: string[];
  /** The note of each pending request, by uid. */
  requestNotes: Record<string, string>;
}

const SAMPLE_GROUPS: SampleGroup[] = [
  {
    id: 'st-anne',
    name: 'St. Anne Parish',
    type: 'parish',
    description: 'News, events and conversation for everyone at St. Anne. Sunday Mass is at 8, 10 and noon.',
    code: 'K7QM2XWD',
    leaderIds: ['leader'],
    memberIds: ['learner', 'plus', 'agnes', 'leo', 'kateri'],
    requestNotes: {
      clare: 'Clare from the 10 o’clock Mass. I help with coffee hour.',
      joseph: 'New in town, Agnes’s brother.',
    },
  },
  {
    id: 'confirmation-class',
    name: 'Confirmation Class',
    type: 'youth',
    description: 'We meet on Sundays after the 10 o’clock Mass, in the parish hall.',
    code: 'C4NF8RM2',
    leaderIds: ['leader', 'leo'],
    memberIds: ['learner', 'plus', 'agnes', 'kateri', 'clare', 'joseph'],
    requestNotes: {},
  },
  {
    id: 'sunday-choir',
    name: 'Sunday Choir',
    type: 'ministry',
    description: 'Rehearsal is on Thursdays at 7 pm. All voices are welcome.',
    code: 'S9NG3CHR',
    leaderIds: ['plus'],
    memberIds: ['learner', 'leader', 'agnes'],
    requestNotes: {},
  },
  {
    id: 'parish-council',
    name: 'Parish Council',
    type: 'council',
    description:
      'Agendas and minutes of the pastoral council, which meets on the first Tuesday of the month.',
    code: 'P5RSH6CN',
    leaderIds: ['leo'],
    memberIds: ['agnes', 'kateri'],
    requestNotes: { learner: 'I was elected in November.' },
  },
];

export async function seedGroups({ db, now }: Context): Promise<void> {
  const batch = db.batch();
  const createdAt = subDays(now, 30);
  for (const { id: groupId, code, leaderIds, memberIds, requestNotes, ...details } of SAMPLE_GROUPS) {
    const activeIds = [...leaderIds, ...memberIds];
    batch.set(db.doc(`groups/${groupId}`), {
      ...details,
      imageUrl: null,
      memberCount: activeIds.length,
      createdBy: leaderIds[0],
      createdAt,
    });
    batch.set(db.doc(`groups/${groupId}/leaderData/invite`), { code });
    batch.set(db.doc(`inviteCodes/${code}`), { groupId });

    for (const [index, { uid: userId, displayName }] of SAMPLE_USERS.entries()) {
      const note = requestNotes[userId];
      const isActive = activeIds.includes(userId);
      if (!isActive && !note) continue;
      const membership = serializeMembership({
        groupId,
        userId,
        role: leaderIds.includes(userId) ? 'leader' : 'member',
        status: isActive ? 'active' : 'pending',
        hasJoined: isActive,
        displayName,
        groupName: details.name,
        requestedAt: (isActive ? createdAt : subHours(now, 26 - 4 * index)).getTime(),
        decidedAt: isActive ? createdAt.getTime() : null,
      });
      batch.set(getMembershipReference(db, { groupId, userId }), membership);
      if (note) batch.set(getRequestNoteReference(db, { groupId, userId }), { userId, note });
    }
  }
  await batch.commit();
}
