import { getEventRoute, type GroupEvent } from '@ambo/core/events/event';
import { readGroupName } from '../push/readGroupName';
import { getPushOptions, isPushExpired, type PushRequest, sendPush, sendPushToGroup } from '../push/sendPush';
import type { TriggerDefinition } from '../runtime/definitions';
import { listAttendeeIds, parseEvent } from './eventDocuments';

/** The label of the push, or `null` for a write that members need not hear of, such as a recount. */
function getChangeLabel(before: GroupEvent | null, after: GroupEvent): string | null {
  if (!before) return 'New event';
  if (after.isCancelled) return before.isCancelled ? null : 'Cancelled';
  const isTimeChanged = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  if (before.place !== after.place) return isTimeChanged ? 'New time and place' : 'New place';
  if (isTimeChanged) return 'New time';
  return before.title !== after.title || before.description !== after.description ? 'Updated' : null;
}

export const notifyEventChange: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/events/{eventId}',
  getOptions: getPushOptions,
  handle: async (context, change) => {
    const before = parseEvent(change.before);
    const after = parseEvent(change.after);
    const label = after && getChangeLabel(before, after);
    if (!after || !label || isPushExpired(context, after.updatedAt)) return;

    // A late run must not replace the push about a cancellation with older news.
    const event = parseEvent(await change.after?.ref.get());
    if (!event || event.isCancelled !== after.isCancelled || event.endsAt <= context.now.getTime()) return;
    const groupName = await readGroupName(context, event.groupId);
    if (!groupName) return;

    const request: PushRequest = {
      kind: 'events',
      authorId: after.authorId,
      title: groupName,
      body: `${label}: ${event.title}`,
      route: getEventRoute(event),
      collapseId: `event/${event.groupId}/${event.id}`,
    };
    if (before) await sendPush(context, await listAttendeeIds(context.db, event), request);
    else await sendPushToGroup(context, event.groupId, request);
  },
};
