import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type CodePreview, previewFriend } from '@/services/friends/previewFriend';
import { useSession } from '../app/useSession';

export function useFriendPreview(code: string): UseQueryResult<CodePreview> {
  const session = useSession();
  return useQuery({
    queryKey: ['friendPreview', code],
    queryFn: () => previewFriend(session, code),
    gcTime: 0,
  });
}
