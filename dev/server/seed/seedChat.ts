import type { Reactions } from '@ambo/core/chat/reactions';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../../functions/src/runtime/definitions';
import { SAMPLE_USERS } from './seedUsers';

const DAY_IN_MINUTES = 24 * 60;
/** Every sample user has read the messages that are older than this. */
const READ_AGE_MINUTES = 60;

type SampleMessage = [
  ageMinutes: number,
  senderId: string,
  text: string,
  details?: { reactions?: Reactions; replyToIndex?: number },
];

const SAMPLE_CHATS: Record<string, SampleMessage[]> = {
  'st-anne': [
    [
      3 * DAY_IN_MINUTES,
      'leader',
      'Welcome, everyone. This is the place for parish news and for asking a hand.',
    ],
    [3 * DAY_IN_MINUTES - 20, 'agnes', 'So glad we have this!', { reactions: { '❤️': ['leader', 'plus'] } }],
    [
      DAY_IN_MINUTES + 40,
      'kateri',
      'Please pray for my father. His surgery is tomorrow morning.',
      { reactions: { '🙏': ['leader', 'learner', 'plus', 'agnes', 'leo'] } },
    ],
    [DAY_IN_MINUTES + 30, 'learner', 'He’ll be in my rosary tonight.'],
    [DAY_IN_MINUTES, 'leo', 'Sunday’s readings, if you’d like to prepare: https://bible.usccb.org'],
    [
      95,
      'leader',
      'We need two more people for Friday’s supper. Who is free?',
      { reactions: { '🙏': ['learner', 'agnes', 'leo', 'kateri'], '👍': ['plus'] } },
    ],
    [80, 'learner', 'Count me in', { replyToIndex: 5 }],
    [
      24,
      'kateri',
      'Dad is out of surgery and doing well. Thank you all.',
      { reactions: { '❤️': ['leader', 'plus', 'agnes'] } },
    ],
    [3, 'plus', 'I can bring the soup'],
  ],
  'confirmation-class': [
    [2 * DAY_IN_MINUTES, 'leo', 'Start thinking about your confirmation saint. We’ll share them next week.'],
    [DAY_IN_MINUTES, 'clare', 'Can two of us choose the same one?'],
    [
      DAY_IN_MINUTES - 10,
      'leo',
      'Of course. The saints don’t mind sharing.',
      { replyToIndex: 1, reactions: { '😂': ['clare', 'joseph'] } },
    ],
    [50, 'leo', 'Lesson 5 for Sunday, please.'],
  ],
  'sunday-choir': [
    [DAY_IN_MINUTES + 15, 'plus', 'We’re learning the Ave Verum on Thursday. Altos, come ten minutes early.'],
    [DAY_IN_MINUTES, 'learner', 'See you at rehearsal', { reactions: { '👍': ['plus'] } }],
  ],
};

const SAMPLE_REPORT = {
  kind: 'member',
  subjectId: 'agnes',
  text: 'Agnes.R',
  reason: 'spam',
  note: 'I think someone else is using her account. It keeps asking people for gift cards.',
  groupId: 'st-anne',
  reportedUserId: 'agnes',
  reporterId: 'kateri',
  status: 'open',
  isOpenForLeaders: true,
};

export async function seedChat({ db, now }: Context): Promise<void> {
  const batch = db.batch();
  for (const [groupId, messages] of Object.entries(SAMPLE_CHATS)) {
    for (const [
      index,
      [ageMinutes, senderId, text, { reactions = {}, replyToIndex } = {}],
    ] of messages.entries()) {
      const reference = db.doc(`groups/${groupId}/messages/${groupId}-${index}`);
      batch.set(reference, {
        groupId,
        senderId,
        clientId: reference.id,
        text,
        replyToId: replyToIndex === undefined ? null : `${groupId}-${replyToIndex}`,
        reactions,
        status: 'sent',
        createdAt: subMinutes(now, ageMinutes),
      });
      for (const [emoji, userIds] of Object.entries<string[]>(reactions)) {
        for (const userId of userIds)
          batch.set(reference.collection('reactions').doc(userId), { userId, emoji });
      }
    }
    for (const { uid: userId } of SAMPLE_USERS) {
      const lastReadAt = subMinutes(now, READ_AGE_MINUTES);
      batch.set(db.doc(`users/${userId}/readStates/${groupId}`), { userId, groupId, lastReadAt });
    }
  }
  batch.set(db.collection('reports').doc(), { ...SAMPLE_REPORT, createdAt: subMinutes(now, 200) });
  await batch.commit();
}
