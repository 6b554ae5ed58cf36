import { createAssignmentCallable } from '@ambo/core/study/callables';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../support/accounts';
import { launchApp, launchSignedIn, openRoute, press, typeText } from '../../support/app';
import { readCollection, writeDocument } from '../../support/database';
import { writeGroup } from '../../support/groups';
import { readCards, takeQuiz } from '../../support/lessonScreens';
import { readLessonFile } from '../../support/lessons';

async function createClass() {
  const [leader, member] = await Promise.all([createAccount(), createAccount()]);
  const groupId = await writeGroup(leader.uid, [member.uid]);
  async function assignLesson(lessonId: string) {
    const dueAt = Date.parse('2099-03-08T12:00:00Z');
    await leader.call(createAssignmentCallable, {
      groupId,
      assignmentId: lessonId,
      lessonId,
      dueAt,
      note: '',
    });
  }
  return { leader, member, groupId, assignLesson };
}

test('a leader assigns 5-6, a new member completes it, the leader sees 1 of 2, and 5-7 is still locked', async () => {
  const { leader, member, groupId } = await createClass();
  const leaderPhone = await launchSignedIn(leader);
  openRoute(`/group/${groupId}?tab=study`);
  await press('Assign a lesson');
  await typeText('Find a lesson', ' PRESENCE real');
  await press(/^The Real Presence/);
  await typeText('Note (optional)', 'Before Sunday');
  await press('Assign to the group');
  await screen.findByText('0 of 2 completed');

  const memberPhone = await launchSignedIn(member);
  await press(/^Assigned: The Real Presence, Due/);
  expect(await screen.findByText('Before Sunday')).toBeOnTheScreen();
  expect(screen.getByText(/^Leaders see who has completed a lesson/)).toBeOnTheScreen();
  await press('Start level 1');
  await readCards('5-6');
  await takeQuiz(5);
  await screen.findByText('Level 1 mastered');
  expect(screen.queryByText(/^Unlocked:/)).toBeNull();
  await press('Back to the journey');
  await screen.findByLabelText('10 talents');
  expect(screen.queryByLabelText(/^Assigned:/)).toBeNull();
  openRoute('/?lessonId=5-7');
  expect(await screen.findByText(/^This lesson opens when/)).toBeOnTheScreen();

  await launchApp(leaderPhone);
  await screen.findByText('Your journey');
  openRoute(`/group/${groupId}?tab=study`);
  await screen.findByText('1 of 2 completed');
  await press(/^The Real Presence/);
  expect(await screen.findByLabelText('Monica, Completed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dominic, Not yet')).toBeOnTheScreen();
  expect([...leaderPhone.reportedErrors, ...memberPhone.reportedErrors]).toEqual([]);
});

test('a leader edits an assignment and then withdraws it', async () => {
  const { leader, groupId, assignLesson } = await createClass();
  await assignLesson('5-6');
  await launchSignedIn(leader);
  openRoute(`/group/${groupId}?tab=study`);
  await press(/^The Real Presence/);

  await press('Assignment options');
  await press('Edit assignment');
  await typeText('Note (optional)', 'Bring a question');
  await press('Save');
  await press('Assignment options');
  await screen.findByText('Bring a question');
  await press('Withdraw assignment');
  await press('Withdraw');

  expect(await screen.findByText('No lessons assigned')).toBeOnTheScreen();
  expect(await readCollection(`groups/${groupId}/assignments`)).toEqual([]);
});

test('a leader reads the summary with its explanations', async () => {
  const { leader, groupId, assignLesson } = await createClass();
  await assignLesson('5-6');
  const questions = readLessonFile('5-6').questions.slice(0, 3);
  await writeDocument(`groups/${groupId}/assignments/5-6/summaries/mostMissed`, { questions });
  await writeDocument(`groups/${groupId}/assignments/5-6`, { summaryStatus: 'ready' });
  await launchSignedIn(leader);

  openRoute(`/group/${groupId}/assignment/5-6`);

  for (const { explanation } of questions) expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

test('a leader is told when the summary has no question', async () => {
  const { leader, groupId, assignLesson } = await createClass();
  await assignLesson('5-6');
  await writeDocument(`groups/${groupId}/assignments/5-6/summaries/mostMissed`, { questions: [] });
  await writeDocument(`groups/${groupId}/assignments/5-6`, { summaryStatus: 'ready' });
  await launchSignedIn(leader);

  openRoute(`/group/${groupId}/assignment/5-6`);

  expect(await screen.findByText(/^Nothing stood out/)).toBeOnTheScreen();
});

test('a member sees their assignments offline, without a leader’s controls', async () => {
  const { member, groupId, assignLesson } = await createClass();
  await assignLesson('5-6');
  await assignLesson('2-5');
  const phone = await launchSignedIn(member);
  openRoute(`/group/${groupId}?tab=study`);
  await screen.findByText('Under way');

  phone.setOnline(false);
  await launchApp(phone);
  await screen.findByLabelText(/^2 assigned lessons/);
  openRoute(`/group/${groupId}?tab=study`);

  expect(await screen.findByText('The Angels')).toBeOnTheScreen();
  expect(screen.queryByText('Assign a lesson')).toBeNull();
  expect(screen.queryByText(/of 2 completed/)).toBeNull();
});
