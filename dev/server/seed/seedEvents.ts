import type { EventForm } from '@ambo/core/events/callables';
import { type RsvpAnswer, rsvpAnswerSchema } from '@ambo/core/events/rsvp';
import { getReminderTime } from '@ambo/core/events/schedule';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../../functions/src/runtime/definitions';

const SAMPLE_ANNOUNCEMENTS = [
  {
    groupId: 'st-anne',
    id: 'adoration',
    ageDays: 2,
    pinned: true,
    title: 'Adoration moves to 7 pm this week',
    body: 'The church floor is being refinished in the afternoon, so Adoration begins an hour later. Please use the side door.',
  },
  {
    groupId: 'st-anne',
    id: 'pantry',
    ageDays: 1,
    pinned: false,
    title: 'The food pantry needs rice and beans',
    body: 'We served 64 families last month. Leave gifts in the baskets by the font before any Mass. Thank you!',
  },
  {
    groupId: 'confirmation-class',
    id: 'sponsors',
    ageDays: 3,
    pinned: true,
    title: 'Sponsor forms are due this month',
    body: 'Your sponsor must be a confirmed, practicing Catholic who is at least 16. Bring the signed form to class.',
  },
];

interface SampleEvent extends Omit<EventForm, 'startsAt' | 'endsAt'> {
  groupId: string;
  id: string;
  dayOffset: number;
  hour: number;
  durationMin: number;
  answers: Record<string, RsvpAnswer>;
}

const SAMPLE_EVENTS: SampleEvent[] = [
  {
    groupId: 'st-anne',
    id: 'supper',
    title: 'Parish supper',
    place: 'Parish hall',
    description: 'Soup, bread and good company. Bring a dessert if you can. Children are welcome.',
    dayOffset: 4,
    hour: 18,
    durationMin: 120,
    reminderOffsetMin: 60,
    answers: { leader: 'yes', plus: 'yes', agnes: 'yes', leo: 'maybe', kateri: 'no' },
  },
  {
    groupId: 'st-anne',
    id: 'healing-mass',
    title: 'Mass for the sick',
    place: 'Main church',
    description: 'With the Anointing of the Sick. Call the office if you need a ride.',
    dayOffset: 23,
    hour: 19,
    durationMin: 60,
    reminderOffsetMin: 1440,
    answers: { agnes: 'yes', kateri: 'yes', plus: 'maybe' },
  },
  {
    groupId: 'st-anne',
    id: 'rosary',
    title: 'Family Rosary',
    place: 'Lady chapel',
    description: '',
    dayOffset: -6,
    hour: 17,
    durationMin: 45,
    reminderOffsetMin: null,
    answers: { learner: 'yes', leader: 'yes', leo: 'yes' },
  },
  {
    groupId: 'confirmation-class',
    id: 'class',
    title: 'Class: the gifts of the Holy Spirit',
    place: 'Parish hall',
    description: 'Read Isaiah 11:1–3 beforehand.',
    dayOffset: 6,
    hour: 11,
    durationMin: 90,
    reminderOffsetMin: 1440,
    answers: { learner: 'yes', clare: 'yes', joseph: 'maybe' },
  },
];

/** Everything is dated a day or more back, so that seeding sends no push. */
export async function seedEvents({ db, now }: Context): Promise<void> {
  const batch = db.batch();
  for (const { id, ageDays, ...fields } of SAMPLE_ANNOUNCEMENTS) {
    batch.set(db.doc(`groups/${fields.groupId}/announcements/${id}`), {
      ...fields,
      authorId: 'leader',
      createdAt: subDays(now, ageDays),
      editedAt: null,
    });
  }

  const updatedAt = subDays(now, 7);
  for (const { id, dayOffset, hour, durationMin, answers, ...fields } of SAMPLE_EVENTS) {
    const reference = db.doc(`groups/${fields.groupId}/events/${id}`);
    const startsAt = setHours(startOfDay(addDays(now, dayOffset)), hour);
    const counts = rsvpAnswerSchema.options.map((option) => [
      option,
      Object.values(answers).filter((answer) => answer === option).length,
    ]);
    batch.set(reference, {
      ...fields,
      authorId: 'leader',
      startsAt,
      endsAt: addMinutes(startsAt, durationMin),
      reminderDueAt: getReminderTime({ ...fields, startsAt: startsAt.getTime() }),
      isCancelled: false,
      rsvpCounts: Object.fromEntries(counts),
      rsvpCountVersion: 0,
      updatedAt,
    });
    for (const [userId, answer] of Object.entries(answers)) {
      batch.set(reference.collection('rsvps').doc(userId), {
        groupId: fields.groupId,
        eventId: id,
        userId,
        answer,
        answeredAt: updatedAt,
      });
    }
  }
  await batch.commit();
}
