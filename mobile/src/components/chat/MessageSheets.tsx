import type { ReactNode } from 'react';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import { useMemberName } from '@/hooks/chat/useMemberName';
import type { MessageRowData } from '@/services/chat/messageRows';
import { BlockUserSheet } from '../reports/BlockUserSheet';
import { ReportMessageSheet } from '../reports/ReportMessageSheet';
import { DeleteMessageSheet } from './DeleteMessageSheet';
import { MessageMenu, type MessageSheetName } from './MessageMenu';

/** The sheet that is open, and the message that it acts on. */
export interface MessageSelection {
  row: MessageRowData;
  sheetName: MessageSheetName | 'menu';
}

interface MessageSheetsProps extends MessageSelection {
  isLeader: boolean;
  actions: MessageActions;
  onReply: (messageId: string) => void;
  onChange: (selection: MessageSelection | null) => void;
}

export function MessageSheets({
  row,
  sheetName,
  isLeader,
  actions,
  onReply,
  onChange,
}: MessageSheetsProps): ReactNode {
  const { message } = row;
  const { name } = useMemberName(message.groupId, message.senderId);
  const closeSheet = (): void => onChange(null);

  switch (sheetName) {
    case 'menu':
      return (
        <MessageMenu
          row={row}
          senderName={name}
          isLeader={isLeader}
          onReact={(emoji) => actions.toggleReaction(message, emoji)}
          onReply={() => onReply(message.id)}
          onOpenSheet={(nextSheetName) => onChange({ row, sheetName: nextSheetName })}
          onClose={closeSheet}
        />
      );
    case 'report':
      return <ReportMessageSheet message={message} onClose={closeSheet} />;
    case 'block':
      return message.senderId ? (
        <BlockUserSheet userId={message.senderId} displayName={name} onClose={closeSheet} />
      ) : null;
    case 'delete':
      return <DeleteMessageSheet onConfirm={() => actions.deleteMessage(message)} onClose={closeSheet} />;
  }
}
