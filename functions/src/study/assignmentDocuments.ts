import { MAX_GROUP_COUNT } from '@ambo/core/groups/membership';
import { type Assignment, assignmentSchema } from '@ambo/core/study/assignment';
import type { AssignmentKey } from '@ambo/core/study/callables';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { UserContext } from '../runtime/definitions';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

export function getAssignmentReference(
  db: Firestore,
  { groupId, assignmentId }: AssignmentKey,
): DocumentReference {
  return db.doc(`groups/${groupId}/assignments/${assignmentId}`);
}

export function parseAssignment(snapshot: DocumentSnapshot): Assignment {
  return assignmentSchema.parse({ id: snapshot.id, ...snapshot.data() });
}

export function queryLessonAssignment(db: Firestore, groupId: string, lessonId: string): Query {
  return db.collection(`groups/${groupId}/assignments`).where('lessonId', '==', lessonId).limit(1);
}

export function queryActiveMembers(db: Firestore, groupId: string): Query {
  return db.collection(`groups/${groupId}/memberships`).where('status', '==', 'active');
}

/** The assignments of `lessonId` in the groups where the caller is an active member. */
export async function findOwnAssignments(
  transaction: Transaction,
  { db, uid }: UserContext,
  lessonId: string,
): Promise<DocumentReference[]> {
  const memberships = await transaction.get(
    db
      .collectionGroup('memberships')
      .where('userId', '==', uid)
      .where('status', '==', 'active')
      .select('groupId')
      .limit(MAX_GROUP_COUNT),
  );
  const groupIds = memberships.docs.map((membership): string => membership.get('groupId'));
  const references: DocumentReference[] = [];
  for (let offset = 0; offset < groupIds.length; offset += MAX_IN_VALUE_COUNT) {
    const assignments = db
      .collectionGroup('assignments')
      .where('lessonId', '==', lessonId)
      .where('groupId', 'in', groupIds.slice(offset, offset + MAX_IN_VALUE_COUNT))
      .select()
      .limit(MAX_IN_VALUE_COUNT);
    references.push(...(await transaction.get(assignments)).docs.map(({ ref }) => ref));
  }
  return references;
}
