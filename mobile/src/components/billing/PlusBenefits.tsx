import { ANGEL_MESSAGES_PER_MONTH } from '@ambo/core/angel/quota';
import { FREE_LESSON_STARTS_PER_DAY } from '@ambo/core/learn/lessonStarts';
import Feather from 'lucide-react-native/icons/feather';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const BENEFITS = [
  { key: 'lessons', icon: InfinityIcon, limits: { free: FREE_LESSON_STARTS_PER_DAY } },
  { key: 'angel', icon: Feather, limits: ANGEL_MESSAGES_PER_MONTH },
  { key: 'practice', icon: Target, limits: {} },
] as const;

export function PlusBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {BENEFITS.map(({ key, icon, limits }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} size={40} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`billing.benefits.${key}.title`, { replace: limits })}</Text>
            <Text variant="caption" color="textMuted">
              {t(`billing.benefits.${key}.detail`, { replace: limits })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
