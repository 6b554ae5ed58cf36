import type { Invite } from '@ambo/core/groups/inviteCode';
import { useRouter } from 'expo-router';

/** Opens the Join preview or Add friend. `replace` puts it in place of the current screen. */
export function useOpenInvite(method: 'navigate' | 'replace' = 'navigate'): (invite: Invite) => void {
  const router = useRouter();
  return ({ kind, code }) => router[method](kind === 'join' ? `/invite/${code}` : `/add-friend/${code}`);
}
