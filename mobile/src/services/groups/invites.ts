import { AppError } from '@ambo/core/common/errors';
import {
  groupInviteSchema,
  type InvitePreview,
  previewInviteCallable,
  requestToJoinCallable,
} from '@ambo/core/groups/callables';
import { normalizeInviteCode } from '@ambo/core/groups/inviteCode';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod/v3';
import { callFunction } from '../firebase/callFunction';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import { parseDocument } from '../firebase/listeners';
import type { Session } from '../session/session';
import { addOwnMembership } from './groupCache';

const requestNoteSchema = z.object({ note: z.string().default('') });

function requireInviteCode(rawCode: string): string {
  const code = normalizeInviteCode(rawCode);
  if (!code) throw new AppError('invite-not-found', 'rawCode is not a well-formed invite code');
  return code;
}

export async function fetchInvitePreview({ functions }: Session, rawCode: string): Promise<InvitePreview> {
  return callFunction(functions, previewInviteCallable, { code: requireInviteCode(rawCode) });
}

export async function requestToJoin(session: Session, rawCode: string, note: string): Promise<void> {
  const code = requireInviteCode(rawCode);
  await addOwnMembership(
    session,
    await callFunction(session.functions, requestToJoinCallable, { code, note }),
  );
}

export async function fetchInviteCode({ firestore }: Session, groupId: string): Promise<string> {
  const reference = doc(firestore, 'groups', groupId, 'leaderData', 'invite');
  return parseDocument(groupInviteSchema, await getDocFromServer(reference).catch(rethrowFirestoreError))
    .code;
}

/** Empty if the request has no note. */
export async function fetchRequestNote(
  { firestore }: Session,
  groupId: string,
  userId: string,
): Promise<string> {
  const reference = doc(firestore, 'groups', groupId, 'requestNotes', userId);
  return parseDocument(requestNoteSchema, await getDocFromServer(reference).catch(rethrowFirestoreError))
    .note;
}
