import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function LeaderNote({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <View className="gap-0.5 rounded-tile bg-accent-muted px-3 py-2.5">
      <Text variant="captionStrong" color="accentText">
        {t('study.leaderNote')}
      </Text>
      <Text variant="secondary">{note}</Text>
    </View>
  );
}
