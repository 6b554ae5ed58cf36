import { useTranslation } from 'react-i18next';
import { useSession } from '../app/useSession';
import { useChatSummaries } from './useChatSummaries';
import { useMemberName } from './useMemberName';

interface GroupActivity {
  /** `preview` is one line, such as "Teresa M.: I can bring the soup". */
  lastMessage: { preview: string; createdAt: number } | null;
  /** At most 100. */
  unreadCount: number;
}

export function useGroupActivity(groupId: string): GroupActivity {
  const { t } = useTranslation();
  const { uid } = useSession();
  const [summary] = useChatSummaries([groupId]);
  const message = summary?.lastMessage;
  const { name } = useMemberName(groupId, message?.senderId ?? null);
  if (!message) return { lastMessage: null, unreadCount: 0 };

  const preview = t('chat.preview', {
    name: message.senderId === uid ? t('chat.you') : name,
    text: message.status === 'deleted' ? t('chat.deleted.sender') : message.text.replace(/\s+/g, ' '),
  });
  return { lastMessage: { preview, createdAt: message.createdAt }, unreadCount: summary.unreadCount };
}
