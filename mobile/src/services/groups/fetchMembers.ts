import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import {
  collection,
  type DocumentSnapshot,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import { parseDocument } from '../firebase/listeners';
import type { Session } from '../session/session';

const MEMBER_PAGE_SIZE = 40;

export type MemberCursor = DocumentSnapshot | null;

export interface MemberPage {
  members: Membership[];
  /** `null` on the last page. */
  nextCursor: MemberCursor;
}

/** Active members, leaders first and then by name. `searchKey` comes from `getSearchKey`. */
export async function fetchMembers(
  { firestore }: Pick<Session, 'firestore'>,
  groupId: string,
  searchKey: string,
  cursor: MemberCursor,
): Promise<MemberPage> {
  const pageQuery = query(
    collection(firestore, 'groups', groupId, 'memberships'),
    // The rules let a member list only queries that carry this filter.
    where('hasJoined', '==', true),
    where('status', '==', 'active'),
    ...(searchKey ? [where('searchPrefixes', 'array-contains', searchKey)] : []),
    orderBy('role'),
    orderBy('sortName'),
    ...(cursor ? [startAfter(cursor)] : []),
    limit(MEMBER_PAGE_SIZE),
  );
  const { docs } = await getDocsFromServer(pageQuery).catch(rethrowFirestoreError);
  return {
    members: docs.map((document) => parseDocument(membershipSchema, document)),
    nextCursor: docs[MEMBER_PAGE_SIZE - 1] ?? null,
  };
}
