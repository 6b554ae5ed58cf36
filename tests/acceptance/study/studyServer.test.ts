import { leaveGroupCallable } from '@ambo/core/groups/callables';
import { deleteDoc, doc } from 'firebase/firestore';
import { startLesson, submitAttempt } from '../../../functions/src/learn';
import {
  createAssignment,
  summarizeAssignments,
  syncMemberCompletions,
  updateAssignment,
  withdrawAssignment,
} from '../../../functions/src/study';
import { createAccount } from '../../support/accounts';
import { adminFirestore, readCollection, readDocument } from '../../support/database';
import { writeGroup, writeMembership } from '../../support/groups';
import { createAttempt, getWrongSelection } from '../../support/lessons';
import { readPushes, writeRecipient } from '../../support/push';
import { createServerContext } from '../../support/serverContext';
import { waitUntil } from '../../support/waitUntil';

// In the past, so that the job finds no assignment of another test file.
const NOW = Date.parse('2020-03-02T12:00:00Z');
const DUE_AT = Date.parse('2020-03-08T18:00:00Z');
const LATER_DUE_AT = Date.parse('2020-03-15T18:00:00Z');
const MASTERED = { masteryByLessonId: { '5-6': 1 } };

const call = (definition, uid, input, now = NOW) =>
  definition.handle(createServerContext({ uid, now }), input);
const runJob = (now: number) => summarizeAssignments.run(createServerContext({ now }));
const openLesson = (uid, lessonId = '5-6') => call(startLesson, uid, { lessonId, level: 1, timeZone: 'UTC' });

/** Takes level 1 of lesson 5-6 and misses the questions with these numbers. */
async function takeLesson(uid: string, missedNumbers: number[] = []) {
  const lesson = await openLesson(uid);
  const attempt = createAttempt(lesson);
  for (const question of missedNumbers.map((number) => lesson.questions[number - 1])) {
    attempt.answers[question.id] = getWrongSelection(question);
  }
  return call(submitAttempt, uid, attempt);
}

async function createClass(memberCount = 1, memberFields = {}) {
  const leaderId = await writeRecipient();
  const memberIds = await Promise.all(
    Array.from({ length: memberCount }, () => writeRecipient(memberFields)),
  );
  const groupId = await writeGroup(leaderId, memberIds);
  const key = { groupId, assignmentId: crypto.randomUUID() };
  const path = `groups/${groupId}/assignments/${key.assignmentId}`;
  const form = { dueAt: DUE_AT, note: 'Before Sunday' };
  return {
    ...key,
    leaderId,
    memberIds,
    path,
    assign: (fields = {}, uid = leaderId) =>
      call(createAssignment, uid, { ...key, ...form, lessonId: '5-6', ...fields }),
    update: (fields = {}, uid = leaderId, now = NOW) =>
      call(updateAssignment, uid, { ...key, ...form, ...fields }, now),
    withdraw: (fields = {}, uid = leaderId) => call(withdrawAssignment, uid, { ...key, ...fields }),
    readCompletions: () => readCollection(`${path}/completions`),
    readSummaries: () => readCollection(`${path}/summaries`),
  };
}

async function createAssignedClass(memberCount = 1, memberFields = {}) {
  const group = await createClass(memberCount, memberFields);
  await group.assign();
  return group;
}

describe('assigning', () => {
  test.each(['assign', 'update', 'withdraw'])('a member cannot %s', async (action) => {
    const group = await createAssignedClass();
    await expect(group[action]({}, group.memberIds[0])).rejects.toMatchObject({ code: 'not-a-leader' });
  });

  test.each([
    ['a lesson that is already assigned', { assignmentId: 'another' }, 'assignment-exists'],
    ['a due time in the past', { lessonId: '1-1', dueAt: NOW - 1 }, 'event-in-past'],
    ['an obscene note', { lessonId: '1-1', note: 'Read this shit' }, 'text-not-allowed'],
    ['a note of 501 characters', { lessonId: '1-1', note: 'a'.repeat(501) }, 'invalid-input'],
    ['a lesson that does not exist', { lessonId: '9-1' }, 'invalid-input'],
  ])('refuses %s', async (_case, fields, code) => {
    const { assign } = await createAssignedClass();
    await expect(assign(fields)).rejects.toMatchObject({ code });
  });

  test('stores a repeated request once, and sends a push to the members but not the author', async () => {
    const { assign, groupId, assignmentId, leaderId, memberIds } = await createAssignedClass();
    await assign();

    await waitUntil(async () =>
      expect(await readPushes(memberIds[0])).toMatchObject([
        {
          title: 'St. Anne Parish',
          body: 'New lesson to study: “The Real Presence”. Before Sunday',
          route: `/group/${groupId}/assignment/${assignmentId}`,
        },
      ]),
    );
    expect(await readPushes(leaderId)).toEqual([]);
    expect(await readCollection(`groups/${groupId}/assignments`)).toHaveLength(1);
  });

  test('lets a leader edit the note after the due time', async () => {
    const { update, leaderId, path } = await createAssignedClass();
    await update({ note: ' Still worth doing ' }, leaderId, DUE_AT + 1);
    expect(await readDocument(path)).toMatchObject({ note: 'Still worth doing' });
  });
});

describe('an assigned lesson', () => {
  test('counts as a start, earns mastery and talents, and unlocks nothing else', async () => {
    const [uid] = (await createAssignedClass()).memberIds;

    expect(await takeLesson(uid)).toMatchObject({ talents: 10, ...MASTERED });
    expect(await readDocument(`users/${uid}/usagePeriods/2020-03`)).toMatchObject({ lessonStartsToday: 1 });
    await expect(openLesson(uid, '5-7')).rejects.toMatchObject({ code: 'lesson-locked' });
  });

  test.each(['pending', 'removed'])('stays locked for a %s member', async (status) => {
    const { groupId } = await createAssignedClass(0);
    const uid = await writeRecipient();
    await writeMembership(groupId, uid, { status });
    await expect(openLesson(uid)).rejects.toMatchObject({ code: 'lesson-locked' });
  });

  test('locks again once it is withdrawn, and its completions go', async () => {
    const { memberIds, withdraw, readCompletions } = await createAssignedClass();
    await takeLesson(memberIds[0]);
    await withdraw();

    await expect(openLesson(memberIds[0])).rejects.toMatchObject({ code: 'lesson-locked' });
    await waitUntil(async () => expect(await readCompletions()).toEqual([]));
  });
});

describe('a completion', () => {
  test('needs a pass, is stored once, and holds nothing but the uid', async () => {
    const {
      memberIds: [uid],
      readCompletions,
    } = await createAssignedClass();
    await takeLesson(uid, [1, 2]);
    expect(await readCompletions()).toEqual([]);

    await takeLesson(uid, [1]);
    await takeLesson(uid);

    expect(await readCompletions()).toEqual([{ id: uid, userId: uid }]);
  });

  test('is given for a lesson mastered before the assignment', async () => {
    const { memberIds, readCompletions } = await createAssignedClass(1, MASTERED);
    await waitUntil(async () => expect(await readCompletions()).toMatchObject([{ userId: memberIds[0] }]));
  });

  test('is given for a lesson mastered before joining, and goes when the member leaves', async () => {
    const { groupId, readCompletions } = await createAssignedClass(0);
    const account = await createAccount(MASTERED);
    await writeMembership(groupId, account.uid);
    await waitUntil(async () => expect(await readCompletions()).toMatchObject([{ userId: account.uid }]));

    await account.call(leaveGroupCallable, { groupId });

    await waitUntil(async () => expect(await readCompletions()).toEqual([]));
  });

  test('goes when the membership is deleted, and a late trigger does not restore it', async () => {
    const {
      groupId,
      memberIds: [userId],
      readCompletions,
    } = await createAssignedClass();
    const context = createServerContext();
    const membershipPath = `groups/${groupId}/memberships/${userId}`;
    const activeMembership = await context.db.doc(membershipPath).get();
    await takeLesson(userId);

    await deleteDoc(doc(adminFirestore, membershipPath));
    await waitUntil(async () => expect(await readCompletions()).toEqual([]));
    await syncMemberCompletions.handle(context, { params: { groupId, userId }, after: activeMembership });

    expect(await readCompletions()).toEqual([]);
  });
});

describe('the summary', () => {
  const MISSES = [[2, 4], [2, 5], [4, 5], [2], [1]];

  async function createTriedClass(participantCount: number) {
    const group = await createAssignedClass(5);
    await Promise.all(
      group.memberIds.slice(0, participantCount).map((uid, index) => takeLesson(uid, MISSES[index])),
    );
    return group;
  }

  test('holds the three most-missed questions of first attempts, and no name or count', async () => {
    const { memberIds, leaderId, readSummaries } = await createTriedClass(5);
    for (let index = 0; index < 3; index += 1) await takeLesson(memberIds[0], [1, 3]);
    const { questions } = await openLesson(leaderId);

    await runJob(DUE_AT);

    expect(await readSummaries()).toEqual([
      { id: 'mostMissed', questions: [questions[1], questions[3], questions[4]] },
    ]);
    await waitUntil(async () =>
      expect(await readPushes(leaderId)).toMatchObject([
        { body: 'See what the group missed in “The Real Presence”.' },
      ]),
    );
  });

  test('is not made before the due time', async () => {
    const { path } = await createAssignedClass(0);
    await runJob(DUE_AT - 1);
    expect(await readDocument(path)).toMatchObject({ summaryStatus: 'pending' });
  });

  test('is not made for four participants, with a repeated attempt and the leader’s own', async () => {
    const { memberIds, leaderId, path, readSummaries } = await createTriedClass(4);
    await takeLesson(memberIds[0], [1, 3]);
    await takeLesson(leaderId);

    await runJob(DUE_AT);

    expect(await readSummaries()).toEqual([]);
    expect(await readDocument(path)).toMatchObject({ summaryStatus: 'tooFewParticipants' });
  });

  test('is made at a new due time once a fifth member has tried', async () => {
    const { memberIds, update, readSummaries } = await createTriedClass(4);
    await runJob(DUE_AT);
    await takeLesson(memberIds[4]);

    await update({ dueAt: LATER_DUE_AT });
    await runJob(LATER_DUE_AT);

    expect(await readSummaries()).toHaveLength(1);
  });

  test('is not made again after the due time moves', async () => {
    const { update, path } = await createTriedClass(5);
    await runJob(DUE_AT);
    await update({ dueAt: LATER_DUE_AT });
    expect(await readDocument(path)).toMatchObject({ summaryStatus: 'ready' });
  });

  test('does not count the same attempts again when the lesson is withdrawn and reassigned', async () => {
    const { groupId, withdraw, assign } = await createTriedClass(5);
    await runJob(DUE_AT);
    await withdraw();

    await assign({ assignmentId: 'second' });
    await runJob(DUE_AT);

    expect(await readDocument(`groups/${groupId}/assignments/second`)).toMatchObject({
      summaryStatus: 'tooFewParticipants',
    });
  });
});
