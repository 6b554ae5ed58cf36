import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type { Turn } from '@/services/angel/buildTurns';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ReplyActions } from './ReplyActions';
import { ReplyBubble } from './ReplyBubble';
import { TypingIndicator } from './TypingIndicator';

export function TurnView({ turn, onRetry }: { turn: Turn; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { question, reply, isPending } = turn;
  const wasPending = useRef(isPending);
  const replyText = reply?.text;

  useEffect(() => {
    if (wasPending.current && replyText) AccessibilityInfo.announceForAccessibility(replyText);
    wasPending.current = isPending;
  }, [isPending, replyText]);

  return (
    <View className="gap-3 py-2">
      <View className="ml-10 gap-0.5 self-end rounded-card rounded-br bg-own-bubble px-4 py-2.5">
        {question.topic && (
          <Text variant="small" color="onDarkMuted">
            {t('angel.topic.label', question.topic)}
          </Text>
        )}
        <Text selectable color="onDark">
          {question.text}
        </Text>
      </View>
      {isPending && <TypingIndicator />}
      {reply && <ReplyBubble reply={reply} />}
      {reply && reply.kind !== 'crisis' && <ReplyActions questionId={question.id} reply={reply} />}
      {!reply && !isPending && (
        <View className="flex-row items-center justify-end gap-2">
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text role="alert" variant="caption" color="danger" className="shrink">
            {t('angel.failed')}
          </Text>
          <Button
            label={t('common.retry')}
            icon={RotateCw}
            variant="secondary"
            size="small"
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}
