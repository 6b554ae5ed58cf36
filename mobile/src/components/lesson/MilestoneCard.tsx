import { CHAPTERS } from '@ambo/core/learn/catalog';
import type { Milestone } from '@ambo/core/learn/learner';
import Award from 'lucide-react-native/icons/award';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface MilestoneCardProps {
  milestone: Milestone;
  chapterOrder: number;
}

export function MilestoneCard({ milestone, chapterOrder }: MilestoneCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 self-stretch rounded-2xl border border-accent bg-on-dark-surface p-3">
      <IconTile icon={milestone === 'course' ? Crown : Award} tone="accent" size={44} />
      <Text variant="secondary" color="onDark" className="flex-1">
        {t(`lesson.milestones.${milestone}.message`, { title: CHAPTERS[chapterOrder - 1]?.title })}
      </Text>
    </View>
  );
}
