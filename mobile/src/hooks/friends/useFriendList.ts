import { type FriendList, sortFriends } from '@ambo/core/friends/friend';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { downloadFriendList, friendLists, readFriendList } from '@/services/friends/friendList';
import { useUser } from '../account/useUser';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

export const FRIEND_LIST_DOWNLOAD_KEY = ['friendListDownload'];

/** `data` is the phone's copy. The other fields describe its download. */
export interface FriendListQuery {
  data: FriendList | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** The stored friend list, downloaded again each time that the calling screen gains focus. */
export function useFriendList(): FriendListQuery {
  const session = useSession();
  const { blockedUserIds } = useUser();
  const { data: stored } = useLocalQuery({
    queryKey: ['friendList', session.uid],
    queryFn: () => readFriendList(session),
    sources: [friendLists.path],
  });
  const { error, isPaused, refetch } = useQuery({
    queryKey: FRIEND_LIST_DOWNLOAD_KEY,
    queryFn: ({ signal }) => downloadFriendList(session, signal),
    enabled: useIsFocused(),
  });

  if (!stored) return { data: undefined, error, isPaused, refetch };
  // A block applies at once, while it may still be queued for the server.
  const friends = sortFriends(stored.friends.filter(({ userId }) => !blockedUserIds.includes(userId)));
  return { data: { code: stored.code, friends }, error, isPaused, refetch };
}
