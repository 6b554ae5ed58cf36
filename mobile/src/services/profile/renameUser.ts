import { type NameForm, renameUserCallable } from '@ambo/core/profile/callables';
import { updateCachedUser } from '../account/userCache';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';

export async function renameUser(session: Session, form: NameForm): Promise<void> {
  await updateCachedUser(session, await callFunction(session.functions, renameUserCallable, form));
}
