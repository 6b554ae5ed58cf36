import { containsProfanity } from '@ambo/core/chat/profanity';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftCache } from '@/services/chat/chatCache';
import { sendMessage } from '@/services/chat/sendMessage';
import { showErrorToast } from '@/services/device/toast';
import { useSession } from '../app/useSession';

interface DraftOptions {
  groupId: string;
  initialText: string;
  replyToId: string | null;
  onSent: () => void;
}

interface MessageDraft {
  text: string;
  /** The filter refused the current text. */
  isRefused: boolean;
  setText: (text: string) => void;
  sendDraft: () => void;
}

/** The composer's text. Each change is saved to SQLite. */
export function useMessageDraft({ groupId, initialText, replyToId, onSent }: DraftOptions): MessageDraft {
  const { t } = useTranslation();
  const session = useSession();
  const [text, setText] = useState(initialText);
  const [refusedText, setRefusedText] = useState<string>();

  useEffect(() => {
    session.cache.put(getDraftCache(groupId), { text, replyToId }).catch(session.reportError);
  }, [groupId, replyToId, session, text]);

  function sendDraft(): void {
    if (containsProfanity(text)) return setRefusedText(text);
    // Cleared before the queue answers, so that a second tap finds nothing to send.
    setText('');
    sendMessage(session, groupId, { text, replyToId }).then(onSent, (error: unknown) => {
      setText((typedText) => text + typedText);
      session.reportError(error);
      showErrorToast(t('errors.unknown'));
    });
  }

  return { text, isRefused: text === refusedText, setText, sendDraft };
}
