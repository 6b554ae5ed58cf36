import { countDaysBetween, formatDay } from '@ambo/core/common/days';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/hooks/app/useToday';
import { Text } from '../ui/Text';

export function DateSeparator({ date }: { date: number }): ReactNode {
  const { t } = useTranslation();
  const ageInDays = countDaysBetween(formatDay(new Date(date)), useToday());
  const relativeLabel = [t('chat.today'), t('chat.yesterday')][ageInDays];
  return (
    <View className="mt-3 self-center rounded-full bg-surface-muted px-3 py-1">
      <Text role="heading" variant="smallStrong" color="textMuted">
        {relativeLabel ?? format(date, isThisYear(date) ? 'EEEE, MMMM d' : 'MMMM d, y')}
      </Text>
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mt-3 flex-row items-center gap-3">
      <View className="h-px flex-1 bg-accent" />
      <Text role="heading" variant="smallStrong" color="accentText">
        {t('chat.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}
