import { useUpdatePreferences } from '../account/useUpdatePreferences';
import { useUser } from '../account/useUser';

interface BlockedUsers {
  blockedUserIds: string[];
  blockUser: (userId: string) => void;
  unblockUser: (userId: string) => void;
}

/** A change applies at once, offline too. The blocked user is not told. */
export function useBlockedUsers(): BlockedUsers {
  const { blockedUserIds } = useUser();
  const updatePreferences = useUpdatePreferences();
  return {
    blockedUserIds,
    blockUser: (userId) => updatePreferences({ blockedUserIds: [...new Set([...blockedUserIds, userId])] }),
    unblockUser: (userId) =>
      updatePreferences({ blockedUserIds: blockedUserIds.filter((blockedId) => blockedId !== userId) }),
  };
}
