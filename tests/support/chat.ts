import { randomUUID } from 'node:crypto';
import { collection, doc, getDocs, orderBy, query, writeBatch } from 'firebase/firestore';
import { adminFirestore, writeDocument } from './database';

/** The fields of a valid message, sent now. */
export function createMessageFields(groupId: string, senderId: string | null, fields: object = {}) {
  return {
    groupId,
    senderId,
    clientId: randomUUID(),
    text: 'Peace be with you',
    replyToId: null,
    reactions: {},
    status: 'sent',
    createdAt: new Date(),
    ...fields,
  };
}

/** Writes a message past the rules, and returns its id. */
export async function writeMessage(groupId: string, senderId: string | null, fields: object = {}) {
  const messageId = randomUUID();
  await writeDocument(
    `groups/${groupId}/messages/${messageId}`,
    createMessageFields(groupId, senderId, fields),
  );
  return messageId;
}

/** "Message <first>" to "Message <last>", counting up or down. */
export function listMessageTexts(first: number, last: number) {
  const step = last < first ? -1 : 1;
  return Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => `Message ${first + index * step}`);
}

/** Writes "Message n" with the id `message-n` for each n from `first` to `last`, a millisecond apart. */
export async function writeNumberedMessages(
  groupId: string,
  senderId: string,
  { first = 1, last, getCreatedAt = undefined },
) {
  const startAt = Date.now();
  const batch = writeBatch(adminFirestore);
  for (let number = first; number <= last; number += 1) {
    const createdAt = getCreatedAt?.(number) ?? new Date(startAt - last + number);
    const fields = createMessageFields(groupId, senderId, { text: `Message ${number}`, createdAt });
    batch.set(doc(adminFirestore, `groups/${groupId}/messages/message-${number}`), fields);
  }
  await batch.commit();
}

/** The texts on the server, oldest first. */
export async function readMessageTexts(groupId: string) {
  const messages = collection(adminFirestore, `groups/${groupId}/messages`);
  return (await getDocs(query(messages, orderBy('createdAt')))).docs.map((message) => message.get('text'));
}
