import { AppError } from '@ambo/core/common/errors';
import { type FriendPreview, previewFriendCallable } from '@ambo/core/friends/callables';
import { normalizeInviteCode } from '@ambo/core/groups/inviteCode';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';

export type CodePreview = FriendPreview & { code: string };

/** `linkedCode` is the code as a link holds it. The result has it normalized. */
export async function previewFriend(session: Session, linkedCode: string): Promise<CodePreview> {
  const code = normalizeInviteCode(linkedCode);
  if (!code) throw new AppError('friend-code-not-found', 'linkedCode is malformed');
  return { ...(await callFunction(session.functions, previewFriendCallable, { code })), code };
}
