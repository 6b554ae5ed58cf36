import { announcementSchema } from '@ambo/core/announcements/announcement';
import { readGroupName } from '../push/readGroupName';
import { getPushOptions, isPushExpired, sendPushToGroup } from '../push/sendPush';
import type { TriggerDefinition } from '../runtime/definitions';

export const notifyAnnouncement: TriggerDefinition = {
  kind: 'trigger',
  event: 'created',
  document: 'groups/{groupId}/announcements/{announcementId}',
  getOptions: getPushOptions,
  handle: async (context, { after }) => {
    // Read again, because a late run must not send text that was since edited or deleted.
    const current = await after?.ref.get();
    if (!current?.exists) return;
    const { id, groupId, authorId, title, body, createdAt } = announcementSchema.parse({
      id: current.id,
      ...current.data(),
    });
    if (isPushExpired(context, createdAt)) return;
    const groupName = await readGroupName(context, groupId);
    if (!groupName) return;

    await sendPushToGroup(context, groupId, {
      kind: 'announcements',
      authorId,
      title: groupName,
      body: `${title}\n${body}`,
      route: `/group/${groupId}?tab=announcements`,
      collapseId: `announcement/${groupId}/${id}`,
    });
  },
};
