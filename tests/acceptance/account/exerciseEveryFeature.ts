import { randomUUID } from 'node:crypto';
import { createProfileCallable } from '@ambo/core/account/callables';
import {
  askAngelCallable,
  getAngelProviderCallable,
  reportAngelReplyCallable,
} from '@ambo/core/angel/callables';
import { saveAnnouncementCallable } from '@ambo/core/announcements/callables';
import { redeemReceiptCallable } from '@ambo/core/billing/callables';
import { startChallengeCallable, submitChallengeCallable } from '@ambo/core/challenge/callables';
import { saveEventCallable } from '@ambo/core/events/callables';
import { addFriendCallable, getFriendListCallable } from '@ambo/core/friends/callables';
import {
  createGroupCallable,
  decideJoinRequestCallable,
  requestToJoinCallable,
  setMemberRoleCallable,
} from '@ambo/core/groups/callables';
import { uploadImageCallable } from '@ambo/core/groups/image';
import {
  reportMistakeCallable,
  startLessonCallable,
  submitAttemptCallable,
} from '@ambo/core/learn/callables';
import { setPushTokenCallable } from '@ambo/core/push/push';
import { reportMemberCallable, reportMessageCallable } from '@ambo/core/reports/callables';
import { createAssignmentCallable } from '@ambo/core/study/callables';
import { addDoc, collection, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createFakeReceipt } from '../../../dev/fakeReceipt';
import { DEFINITIONS } from '../../../functions/src/features';
import { readDocument } from '../../support/database';
import { createAnswers, createAttempt } from '../../support/lessons';
import { createServerContext } from '../../support/serverContext';
import { waitUntil } from '../../support/waitUntil';

/** The Functions emulator starts a process for each function, which would take most of a minute. */
function routeCallsInProcess(account) {
  const call = ({ name }, input = {}) =>
    DEFINITIONS[name].handle(createServerContext({ uid: account.uid }), input);
  return { ...account, call };
}

async function createGroup(leader, imageUrl = null) {
  const groupId = randomUUID();
  await leader.call(createGroupCallable, {
    groupId,
    name: 'St. Anne Parish',
    type: 'parish',
    description: '',
    imageUrl,
  });
  return { groupId, code: (await readDocument(`groups/${groupId}/leaderData/invite`)).code };
}

async function sendMessage({ firestore, uid }, groupId, text) {
  const message = { groupId, senderId: uid, clientId: randomUUID(), text, replyToId: null, reactions: {} };
  const { id } = await addDoc(collection(firestore, `groups/${groupId}/messages`), {
    ...message,
    status: 'sent',
    createdAt: serverTimestamp(),
  });
  return id;
}

async function exerciseGroups(user, other, marker) {
  const { url } = await user.call(uploadImageCallable, { base64: '/9j/4AAQ' });
  const { groupId, code } = await createGroup(user, url);
  await other.call(requestToJoinCallable, { code, note: '' });
  await user.call(decideJoinRequestCallable, { groupId, userId: other.uid, status: 'active' });
  await user.call(setMemberRoleCallable, { groupId, userId: other.uid, role: 'leader' });
  await user.call(requestToJoinCallable, { code: (await createGroup(other)).code, note: `Note ${marker}` });
  return { groupId, imageId: url.split('/').at(-1) };
}

async function exerciseChat(user, other, groupId, marker) {
  const ownMessageId = await sendMessage(user, groupId, `Message ${marker}`);
  const otherMessageId = await sendMessage(other, groupId, 'See you on Sunday');
  const otherMessagePath = `groups/${groupId}/messages/${otherMessageId}`;
  for (const { firestore, uid } of [user, other]) {
    await setDoc(doc(firestore, `${otherMessagePath}/reactions/${uid}`), { userId: uid, emoji: '🙏' });
  }
  await waitUntil(async () => expect((await readDocument(otherMessagePath)).reactions['🙏']).toHaveLength(2));
  await setDoc(doc(user.firestore, `users/${user.uid}/readStates/${groupId}`), {
    userId: user.uid,
    groupId,
    lastReadAt: serverTimestamp(),
  });

  await user.call(reportMessageCallable, {
    groupId,
    messageId: otherMessageId,
    reason: 'spam',
    note: marker,
  });
  await other.call(reportMessageCallable, { groupId, messageId: ownMessageId, reason: 'spam', note: '' });
  await other.call(reportMemberCallable, { groupId, userId: user.uid, reason: 'spam', note: '' });
  return { ownMessagePath: `groups/${groupId}/messages/${ownMessageId}`, otherMessagePath };
}

async function exerciseLeaderTools(user, other, groupId, marker) {
  const form = { title: marker, body: marker, pinned: true };
  await user.call(saveAnnouncementCallable, { groupId, announcementId: 'own', isNew: true, form });
  const startsAt = Date.UTC(2099, 0);
  await user.call(createAssignmentCallable, {
    groupId,
    assignmentId: 'own',
    lessonId: '1-1',
    dueAt: startsAt,
    note: marker,
  });

  for (const [author, eventId, title] of [
    [user, 'own', marker],
    [other, 'other', 'Fish fry'],
  ]) {
    const times = { startsAt, endsAt: startsAt + 1, reminderOffsetMin: null };
    await author.call(saveEventCallable, {
      groupId,
      eventId,
      form: { ...times, title, place: title, description: title },
    });
    const rsvp = { groupId, eventId, userId: user.uid, answer: 'yes', answeredAt: serverTimestamp() };
    await setDoc(doc(user.firestore, `groups/${groupId}/events/${eventId}/rsvps/${user.uid}`), rsvp);
  }
}

async function exerciseLearning(user, marker) {
  const lesson = await user.call(startLessonCallable, { lessonId: '1-1', level: 1, timeZone: 'UTC' });
  await user.call(submitAttemptCallable, createAttempt(lesson, { correctCount: 4 }));
  await user.call(reportMistakeCallable, { contentId: '1-1-c1', reason: 'wording', note: marker });
  const { challengeDay, questions } = await user.call(startChallengeCallable, { timeZone: 'UTC' });
  await user.call(submitChallengeCallable, {
    challengeDay,
    answers: createAnswers(questions),
    completedAt: Date.now(),
    timeZone: 'UTC',
  });
}

async function exerciseAngel(user, marker) {
  const { providerName } = await user.call(getAngelProviderCallable);
  await updateDoc(doc(user.firestore, 'users', user.uid), { angelConsentProvider: providerName });
  const [question] = await user.call(askAngelCallable, {
    id: randomUUID(),
    text: `What is grace? ${marker}`,
  });
  await user.call(reportAngelReplyCallable, { questionId: question.id, reason: 'other', note: marker });
}

async function exerciseAccount(user, other, marker) {
  await user.call(setPushTokenCallable, { token: { platform: 'ios', value: marker }, isEnabled: true });
  await user.call(redeemReceiptCallable, { receipt: createFakeReceipt({ buyerId: user.uid }) });
  const { code } = await user.call(getFriendListCallable);
  await other.call(addFriendCallable, { code });
  await updateDoc(doc(other.firestore, 'users', other.uid), { blockedUserIds: [user.uid, 'someone-else'] });
  return { friendCode: code };
}

/** `account` has no profile yet. `marker` is their display name and part of all that they write. */
export async function exerciseEveryFeature(account, otherAccount, marker: string) {
  const [user, other] = [account, otherAccount].map(routeCallsInProcess);
  await user.call(createProfileCallable, {
    displayName: marker,
    isAgeConfirmed: true,
    hasConsented: true,
    theme: 'system',
    textSize: 'default',
  });
  const group = await exerciseGroups(user, other, marker);
  const chat = await exerciseChat(user, other, group.groupId, marker);
  await exerciseLeaderTools(user, other, group.groupId, marker);
  await exerciseLearning(user, marker);
  await exerciseAngel(user, marker);
  return { ...group, ...chat, ...(await exerciseAccount(user, other, marker)) };
}
