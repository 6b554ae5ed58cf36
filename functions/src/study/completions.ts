import { learnerSchema } from '@ambo/core/learn/learner';
import { isAssignmentCompleted } from '@ambo/core/study/assignment';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { getMembershipReference } from '../groups/groupDocuments';
import { parseAssignment } from './assignmentDocuments';

function getCompletionReference(assignment: DocumentReference, userId: string): DocumentReference {
  return assignment.collection('completions').doc(userId);
}

export function writeCompletion(
  transaction: Transaction,
  assignment: DocumentReference,
  userId: string,
): void {
  transaction.set(getCompletionReference(assignment, userId), { userId });
}

export function hasCompleted(user: DocumentSnapshot, assignment: DocumentSnapshot): boolean {
  const learner = learnerSchema.safeParse(user.data()).data;
  return learner !== undefined && isAssignmentCompleted(learner, parseAssignment(assignment));
}

/**
 * Makes a member's completions of `assignments` agree with their current membership and mastery,
 * so it is safe to run twice and in any order.
 */
export function reconcileCompletions(
  db: Firestore,
  member: { groupId: string; userId: string },
  assignments: Query,
): Promise<void> {
  const { userId } = member;
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(assignments);
    if (docs.length === 0) return;
    const user = await transaction.get(db.doc(`users/${userId}`));
    const membership = await transaction.get(getMembershipReference(db, member));
    const isActive = membership.get('status') === 'active';
    for (const assignment of docs) {
      if (isActive && hasCompleted(user, assignment)) writeCompletion(transaction, assignment.ref, userId);
      else transaction.delete(getCompletionReference(assignment.ref, userId));
    }
  });
}
