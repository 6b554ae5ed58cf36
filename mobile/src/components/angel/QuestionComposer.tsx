import { MAX_QUESTION_LENGTH, type Topic } from '@ambo/core/angel/message';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLinkedTopic } from '@/hooks/angel/useLinkedTopic';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { Chip } from '../ui/Chip';
import { Composer } from '../ui/Composer';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { LimitNotice } from './LimitNotice';

interface QuestionComposerProps {
  isAtLimit: boolean;
  /** The draft stays until `onSent` is called. */
  onAsk: (text: string, topic: Topic | null, onSent: () => void) => void;
}

export function QuestionComposer({ isAtLimit, onAsk }: QuestionComposerProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { topic, clearTopic } = useLinkedTopic();
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? (topic && !isAtLimit ? t('angel.topic.question') : '');

  function resetComposer(): void {
    Keyboard.dismiss();
    setDraft(null);
    if (topic) clearTopic();
  }

  return (
    <View className="gap-2 px-5 pb-3 pt-2">
      {!isOnline && <Notice icon={WifiOff} message={t('common.offlineTitle')} />}
      {isAtLimit && <LimitNotice />}
      {topic && !isAtLimit && (
        <View className="flex-row items-center">
          <View className="shrink">
            <Chip icon={BookOpen} label={t('angel.topic.label', topic)} />
          </View>
          <IconButton
            icon={X}
            label={t('angel.topic.remove')}
            color="textMuted"
            size={18}
            onPress={clearTopic}
          />
        </View>
      )}
      <View className="-mx-1 flex-row items-end gap-2">
        <IconButton
          icon={LibraryBig}
          label={t('angel.library.open')}
          color="accentText"
          size={22}
          onPress={() => router.push('/library')}
          className="size-12 rounded-full border border-accent-border bg-accent-muted"
        />
        <View className="flex-1">
          <Composer
            placeholder={t('angel.placeholder')}
            value={text}
            characterLimit={MAX_QUESTION_LENGTH}
            isDisabled={isAtLimit}
            onChangeText={setDraft}
            onSend={() => onAsk(text.trim(), topic, resetComposer)}
          />
        </View>
      </View>
    </View>
  );
}
