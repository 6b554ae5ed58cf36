import type { Emoji } from '@ambo/core/chat/reactions';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { splitLinks } from '@/services/chat/messageLinks';
import type { MessageRowData } from '@/services/chat/messageRows';
import { showToast } from '@/services/device/toast';
import { type MenuAction, MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { ReactionPicker } from './ReactionPicker';

export type MessageSheetName = 'report' | 'block' | 'delete';

interface MessageMenuProps {
  row: MessageRowData;
  senderName: string;
  isLeader: boolean;
  onReact: (emoji: Emoji) => void;
  onReply: () => void;
  onOpenSheet: (sheetName: MessageSheetName) => void;
  onClose: () => void;
}

export function MessageMenu(props: MessageMenuProps): ReactNode {
  const { row, senderName, isLeader, onReact, onReply, onOpenSheet, onClose } = props;
  const { message, isOwn } = row;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { mutate: copyText } = useMutation({
    mutationFn: () => setStringAsync(message.text),
    onSuccess: () => showToast(t('common.copied')),
  });
  const isSent = row.delivery === 'sent';
  // A screen reader takes a bubble as one element, so its links are offered here too.
  const urls = new Set(splitLinks(message.text).flatMap(({ url }) => url ?? []));

  const actions: (MenuAction | false)[] = [
    isSent && { icon: Reply, label: t('chat.menu.reply'), onPress: onReply },
    { icon: Copy, label: t('common.copy'), onPress: copyText },
    ...[...urls].map((url) => ({
      icon: ExternalLink,
      label: t('chat.menu.openLink', { url }),
      onPress: () => openUrl(url),
    })),
    !isOwn && { icon: Flag, label: t('reports.reportMessage'), onPress: () => onOpenSheet('report') },
    !isOwn && {
      icon: Ban,
      label: t('reports.block.action', { name: senderName }),
      onPress: () => onOpenSheet('block'),
    },
    isSent &&
      (isOwn || isLeader) && {
        icon: Trash,
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => onOpenSheet('delete'),
      },
  ];

  return (
    <MenuSheet
      title={isOwn ? t('chat.menu.ownTitle') : senderName}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={2} className="-mt-2">
        {message.text}
      </Text>
      {isSent && (
        <ReactionPicker
          reactions={message.reactions}
          onSelect={(emoji) => {
            onClose();
            onReact(emoji);
          }}
        />
      )}
    </MenuSheet>
  );
}
