import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TaskCardProps {
  icon: LucideIcon;
  title: string;
  status: string;
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** Something to do today, pinned above the map. */
export function TaskCard({ icon, title, status, isHighlighted, onPress }: TaskCardProps): ReactNode {
  const isCramped = useIsLayoutCramped();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${title}, ${status}`}
      onPress={onPress}
      className={`grow flex-row items-center gap-3 rounded-card border px-3 py-2.5 ${isHighlighted ? 'border-accent-border bg-accent-muted' : 'border-border bg-surface'}`}
    >
      {!isCramped && <IconTile icon={icon} tone={isHighlighted ? 'accent' : 'muted'} size={44} />}
      <View className="shrink grow">
        <Text variant="bodyStrong" maxScale={MAX_BAR_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxScale={MAX_BAR_TEXT_SCALE}>
          {status}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} color={isHighlighted ? 'accentText' : 'textMuted'} size={18} />}
    </Container>
  );
}
