import { getEventRoute, type GroupEvent } from '@ambo/core/events/event';
import { getReminderTime, hasSameSchedule } from '@ambo/core/events/schedule';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getPushOptions, PUSH_TIMEOUT_SECONDS, sendPush } from '../push/sendPush';
import type { Context, JobDefinition } from '../runtime/definitions';
import { listAttendeeIds, parseEvent } from './eventDocuments';

const MAX_EVENTS_PER_RUN = 200;
/** Longer than a run can last, so that a lease expires only after its run has crashed. */
const LEASE_SECONDS = PUSH_TIMEOUT_SECONDS + 60;

/** Moves `reminderDueAt` to the end of a lease, which hides the event from an overlapping run. */
function acquireLease({ db, now }: Context, reference: DocumentReference): Promise<GroupEvent | null> {
  return db.runTransaction(async (transaction) => {
    const event = parseEvent(await transaction.get(reference));
    if (!event?.reminderDueAt || event.reminderDueAt > now.getTime()) return null;
    if (event.startsAt <= now.getTime()) {
      transaction.update(reference, { reminderDueAt: null });
      return null;
    }
    const leaseEnd = addSeconds(now, LEASE_SECONDS);
    transaction.update(reference, { reminderDueAt: leaseEnd });
    return { ...event, reminderDueAt: leaseEnd.getTime() };
  });
}

/** Sets `reminderDueAt`, unless a leader rescheduled or cancelled the event during the lease. */
function releaseLease(
  { db }: Context,
  reference: DocumentReference,
  leased: GroupEvent,
  reminderDueAt: Date | null,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const event = parseEvent(await transaction.get(reference));
    if (event?.reminderDueAt === leased.reminderDueAt && hasSameSchedule(event, leased)) {
      transaction.update(reference, { reminderDueAt });
    }
  });
}

/**
 * Exponential backoff, capped at half of the time left. Each retry sounds again on the phones that
 * were reached, so an outage of one channel must not repeat the reminder every minute.
 */
function getRetryTime(event: GroupEvent, now: Date): Date {
  const firstDueAt = Math.max(getReminderTime(event)?.getTime() ?? 0, event.updatedAt);
  const elapsedMs = Math.max(0, now.getTime() - firstDueAt);
  return addMilliseconds(now, Math.min(elapsedMs, (event.startsAt - now.getTime()) / 2));
}

async function sendReminder(context: Context, reference: DocumentReference): Promise<void> {
  const { db, now } = context;
  const event = await acquireLease(context, reference);
  if (!event) return;
  // The text is relative, because the server does not know each phone's zone.
  const startText = `Starts in ${formatDistanceStrict(event.startsAt, now)}`;
  try {
    await sendPush(context, await listAttendeeIds(db, event), {
      kind: 'reminders',
      title: event.title,
      body: event.place ? `${startText} · ${event.place}` : startText,
      route: getEventRoute(event),
      collapseId: `reminder/${event.groupId}/${event.id}`,
      timeToLiveMs: event.startsAt - now.getTime(),
    });
  } catch (error) {
    await releaseLease(context, reference, event, getRetryTime(event, now));
    throw error;
  }
  await releaseLease(context, reference, event, null);
}

export const sendEventReminders: JobDefinition = {
  kind: 'job',
  schedule: '* * * * *',
  getOptions: getPushOptions,
  run: async (context) => {
    const { docs } = await context.db
      .collectionGroup('events')
      .where('reminderDueAt', '<=', context.now)
      .limit(MAX_EVENTS_PER_RUN)
      .select()
      .get();
    const results = await Promise.allSettled(docs.map(({ ref }) => sendReminder(context, ref)));
    const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
    if (errors.length > 0)
      throw new AggregateError(errors, `${errors.length} of ${docs.length} reminders failed`);
  },
};
