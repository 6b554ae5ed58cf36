import { MAX_MESSAGE_LENGTH, type Message } from '@ambo/core/chat/message';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useMessageDraft } from '@/hooks/chat/useMessageDraft';
import { Composer } from '../ui/Composer';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Quote } from './Quote';

interface ChatComposerProps {
  groupId: string;
  initialText: string;
  replyToId: string | null;
  quotedMessage: Message | undefined;
  onCancelReply: () => void;
  onSent: () => void;
}

/** Holds the typed text itself, so that typing renders nothing else. */
export function ChatComposer({
  quotedMessage,
  onCancelReply,
  ...draftOptions
}: ChatComposerProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { text, isRefused, setText, sendDraft } = useMessageDraft(draftOptions);
  const { groupId, replyToId } = draftOptions;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-2.5"
      style={{ paddingBottom: bottom + 10 }}
    >
      {!isOnline && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={WifiOff} color="textMuted" size={14} />
          <Text
            aria-live="polite"
            variant="small"
            color="textMuted"
            maxScale={MAX_BAR_TEXT_SCALE}
            className="shrink"
          >
            {t('chat.offline')}
          </Text>
        </View>
      )}
      {replyToId ? (
        <View className="flex-row items-center gap-2 pl-1">
          <View className="flex-1">
            <Quote groupId={groupId} messageId={replyToId} loadedMessage={quotedMessage} />
          </View>
          <IconButton
            icon={X}
            label={t('chat.cancelReply')}
            color="textMuted"
            size={20}
            onPress={onCancelReply}
          />
        </View>
      ) : null}
      {isRefused && <Notice icon={CircleAlert} tone="danger" message={t('errors.text-not-allowed')} />}
      <Composer
        placeholder={t('chat.placeholder')}
        value={text}
        inputRef={inputRef}
        characterLimit={MAX_MESSAGE_LENGTH}
        onChangeText={setText}
        onSend={sendDraft}
      />
    </View>
  );
}
