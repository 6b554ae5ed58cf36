import { MAX_GROUP_COUNT, membershipSchema } from '@ambo/core/groups/membership';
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
      .limit(MAX_GROUP_COUNT),
  );
  const results = await Promise.all(
    memberships.docs.map((snapshot) => {
      const { groupId } = membershipSchema.parse(snapshot.data());
      return transaction.get(queryLessonAssignment(db, groupId, lessonId));
    }),
  );
  return results.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}
