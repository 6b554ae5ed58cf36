import { useUser } from '../account/useUser';
import { useActiveMemberships } from '../groups/useMemberships';
import { useChatSummaries } from './useChatSummaries';

/** The unread messages of every group that is not muted. */
export function useTotalUnreadCount(): number {
  const { mutedGroupIds } = useUser();
  const groupIds = useActiveMemberships()
    .map(({ groupId }) => groupId)
    .filter((groupId) => !mutedGroupIds.includes(groupId));
  return useChatSummaries(groupIds).reduce((total, summary) => total + (summary?.unreadCount ?? 0), 0);
}
