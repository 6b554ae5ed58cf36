import { createProfileCallable, type OnboardingForm } from '@ambo/core/account/callables';
import type { Appearance } from '@ambo/core/account/preferences';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import { profiles } from './userCache';

export async function createProfile(session: Session, input: OnboardingForm & Appearance): Promise<void> {
  const user = await callFunction(session.functions, createProfileCallable, input);
  await session.cache.put(profiles, { user });
}
