import type { Scene, SceneTools } from '../scene';

async function sendText({ page, press }: SceneTools, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(/^Send$/);
}

export const scenes: Scene[] = [
  {
    name: 'chat-conversation',
    login: 'learner',
    run: async (tools) => {
      const { capture, press, openRoute, waitForText, setOnline, page } = tools;
      await openRoute('/group/st-anne');
      await waitForText('Teresa M.');
      await capture('unread');
      await press(/We need two more people/, 'link');
      await capture('quoted');
      await press(/I can bring the soup/);
      await capture('menu');
      await press('Reply');
      await sendText(tools, 'Oh shit, I forgot the bread');
      await capture('reply-refused');
      await setOnline(false);
      await sendText(tools, 'I can come at five');
      await waitForText('Queued');
      await capture('queued');
      await setOnline(true);
      await page.getByText('Welcome, everyone').scrollIntoViewIfNeeded();
      await capture('earlier');
    },
  },
  {
    name: 'chat-new-group',
    login: 'learner',
    run: async (tools) => {
      const { capture, openRoute, waitForText, page, context } = tools;
      const { db } = context;
      const source = db.doc('groups/sunday-choir');
      const group = db.doc('groups/rosary-circle');
      const membership = await source.collection('memberships').doc('learner').get();
      await group.set({ ...(await source.get()).data(), name: 'Rosary Circle' });
      await group
        .collection('memberships')
        .doc('learner')
        .set({ ...membership.data(), groupId: group.id, groupName: 'Rosary Circle' });
      try {
        await openRoute(`/group/${group.id}`);
        await waitForText('No messages yet');
        await capture('empty');

        // The rules refuse a new message whose status is not `sent`.
        await page.route(/Firestore\/Write\/channel/, (route) =>
          route.continue({ postData: route.request().postData()?.replace('%22sent%22', '%22deleted%22') }),
        );
        await sendText(tools, 'Shall we meet on Saturday after Mass?');
        await waitForText('Not sent');
        await capture('not-sent');
      } finally {
        await db.recursiveDelete(group);
      }
    },
  },
  {
    name: 'chat-safety',
    login: 'plus',
    run: async ({ capture, press, openRoute, waitForText }) => {
      await openRoute('/settings/blocked');
      await waitForText('You haven’t blocked anyone');
      await capture('blocked-empty');
      await openRoute('/group/confirmation-class');
      await press(/Lesson 5 for Sunday/);
      await press('Report message');
      await press('Spam or a scam', 'radio');
      await capture('report');
      await openRoute('/group/confirmation-class');
      await press(/Lesson 5 for Sunday/);
      await press('Block Mr. Leo');
      await capture('block');
      await press(/^Block$/);
      await waitForText('Mr. Leo is blocked');
      await openRoute('/settings/blocked');
      await waitForText('Unblock');
      await capture('blocked');
      await press('Unblock Mr. Leo');
      await waitForText('You haven’t blocked anyone');
    },
  },
  {
    name: 'chat-reports',
    login: 'leader',
    run: async ({ capture, press, openRoute, waitForText, context: { db, now } }) => {
      const text = 'Selling raffle tickets, send me your card number to enter!';
      const message = {
        groupId: 'st-anne',
        senderId: 'agnes',
        clientId: 'raffle',
        replyToId: null,
        reactions: {},
      };
      await db
        .doc('groups/st-anne/messages/raffle')
        .set({ ...message, text, status: 'sent', createdAt: now });
      const [memberReport] = (await db.collection('reports').where('groupId', '==', 'st-anne').get()).docs;
      const report = { kind: 'message', subjectId: 'raffle', text, note: '', createdAt: now };
      await db.collection('reports').add({ ...memberReport?.data(), ...report });
      await openRoute('/group/st-anne/reports');
      await waitForText('Message from Agnes.R');
      await capture('list');
      await press('Dismiss');
      await press('Delete message');
      await press('Delete for everyone');
      await waitForText('No reports to review');
      await capture('empty');
      await openRoute('/group/st-anne');
      await waitForText('Removed by a leader');
      await capture('removed');
      await db.doc('groups/st-anne/messages/raffle').delete();
    },
  },
];
