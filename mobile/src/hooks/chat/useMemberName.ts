import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { getMemberNameCache } from '@/services/chat/chatCache';
import { refreshMemberNames } from '@/services/chat/memberNames';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

interface MemberName {
  name: string;
  isLeader: boolean;
}

/** A present or former member's name: "Member" until it is known, "Deleted user" for a `null` id. */
export function useMemberName(groupId: string, userId: string | null): MemberName {
  const { t } = useTranslation();
  const session = useSession();
  const memberNames = getMemberNameCache(groupId);
  const { data: member } = useLocalQuery({
    queryKey: ['memberName', groupId, userId],
    queryFn: async () => (userId ? session.cache.get(memberNames, userId) : null),
    sources: [memberNames.path],
  });
  useQuery({
    queryKey: ['memberNameRefresh', groupId, userId],
    queryFn: async () => {
      if (userId) await refreshMemberNames(session, groupId, [userId]);
      return null;
    },
    staleTime: millisecondsInHour,
    gcTime: 0,
    notifyOnChangeProps: [],
  });

  if (!userId || member?.displayName === null) return { name: t('chat.deletedUser'), isLeader: false };
  return { name: member?.displayName ?? t('chat.unknownMember'), isLeader: member?.isLeader ?? false };
}
