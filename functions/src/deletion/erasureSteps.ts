import { getDeletionFields } from '@ambo/core/chat/message';
import { applyReaction, reactionsSchema } from '@ambo/core/chat/reactions';
import { FieldValue, type Firestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

const ERASED_EVENT_TITLE = 'Group event';

interface ErasureStep {
  query: Query;
  /** Its last write takes the document out of `query`, so that an interrupted run repeats it. */
  erase: (document: QueryDocumentSnapshot) => Promise<unknown>;
}

function deleteDocument({ ref }: QueryDocumentSnapshot): Promise<unknown> {
  return ref.delete();
}

function updateWith(fields: object): ErasureStep['erase'] {
  return ({ ref }) => ref.update(fields);
}

function eraseReaction({ id: uid, ref }: QueryDocumentSnapshot): Promise<void> {
  return ref.firestore.runTransaction(async (transaction) => {
    const message = ref.parent.parent && (await transaction.get(ref.parent.parent));
    if (message?.exists) {
      const reactions = reactionsSchema.parse(message.get('reactions'));
      transaction.update(message.ref, { reactions: applyReaction(reactions, uid, null) });
    }
    transaction.delete(ref);
  });
}

function eraseImage({ ref }: QueryDocumentSnapshot): Promise<void> {
  return ref.firestore.runTransaction(async (transaction) => {
    const groupId: string | null | undefined = (await transaction.get(ref)).get('groupId');
    if (groupId) transaction.update(ref.firestore.doc(`groups/${groupId}`), { imageUrl: null });
    transaction.delete(ref);
  });
}

/** A report about someone else stays, without its reporter, so that abuse is still reviewed. */
function eraseReporter(report: QueryDocumentSnapshot): Promise<unknown> {
  return report.get('reportedUserId')
    ? report.ref.update({ reporterId: null, note: '' })
    : report.ref.delete();
}

/** Every document outside `users/{uid}` that holds `uid`. A feature that stores one adds a step. */
export function listErasureSteps(db: Firestore, uid: string): ErasureStep[] {
  const queryRoot = (collectionId: string, field: string): Query =>
    db.collection(collectionId).where(field, '==', uid);
  const queryNested = (collectionId: string, field: string): Query =>
    db.collectionGroup(collectionId).where(field, '==', uid);

  return [
    { query: queryNested('memberships', 'userId'), erase: deleteDocument },
    {
      query: queryNested('messages', 'senderId'),
      erase: updateWith({ ...getDeletionFields('sender'), senderId: null, clientId: '' }),
    },
    { query: queryNested('reactions', 'userId'), erase: eraseReaction },
    { query: queryNested('announcements', 'authorId'), erase: deleteDocument },
    // An event keeps its time, reminder and RSVPs, and any text that another leader wrote.
    { query: queryNested('events', 'authorId'), erase: updateWith({ authorId: null }) },
    {
      query: queryNested('events', 'titleAuthorId'),
      erase: updateWith({ titleAuthorId: null, title: ERASED_EVENT_TITLE }),
    },
    { query: queryNested('events', 'placeAuthorId'), erase: updateWith({ placeAuthorId: null, place: '' }) },
    {
      query: queryNested('events', 'descriptionAuthorId'),
      erase: updateWith({ descriptionAuthorId: null, description: '' }),
    },
    { query: queryNested('rsvps', 'userId'), erase: deleteDocument },
    { query: queryNested('assignments', 'authorId'), erase: updateWith({ authorId: null, note: '' }) },
    { query: queryNested('completions', 'userId'), erase: deleteDocument },
    { query: queryRoot('groups', 'createdBy'), erase: updateWith({ createdBy: null }) },
    { query: queryRoot('images', 'userId'), erase: eraseImage },
    { query: queryRoot('reports', 'reportedUserId'), erase: deleteDocument },
    { query: queryRoot('reports', 'reporterId'), erase: eraseReporter },
    { query: queryRoot('friendCodes', 'userId'), erase: deleteDocument },
    { query: queryRoot('receipts', 'userId'), erase: deleteDocument },
    { query: db.collection('friendships').where('userIds', 'array-contains', uid), erase: deleteDocument },
    {
      query: db.collection('users').where('blockedUserIds', 'array-contains', uid),
      erase: updateWith({ blockedUserIds: FieldValue.arrayRemove(uid) }),
    },
  ];
}
