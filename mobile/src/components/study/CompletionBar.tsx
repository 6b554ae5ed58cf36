import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function CompletionBar({
  completedCount,
  memberCount,
}: {
  completedCount: number;
  memberCount: number;
}): ReactNode {
  const { t } = useTranslation();
  // A member who has left is uncounted a moment before their completion is removed.
  const completed = Math.min(completedCount, memberCount);
  const label = t('study.progress', { completed, total: memberCount });
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong">{label}</Text>
      <ProgressBar label={label} value={completed} max={memberCount} />
    </View>
  );
}
