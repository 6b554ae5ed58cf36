import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions, View } from 'react-native';
import { MIN_TALL_SCREEN_HEIGHT } from '@/constants/layout';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children, refreshControl }: EmptyStateProps): ReactNode {
  // On a short screen the full tile would push the buttons out of view.
  const isCompact = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName={`grow items-center justify-center gap-2 px-5 ${isCompact ? 'py-4' : 'py-8'}`}
    >
      <View
        className={`items-center justify-center rounded-b-card border-[1.5px] border-accent bg-accent-muted ${isCompact ? 'size-16 rounded-t-[32px] pt-1' : 'mb-4 size-28 rounded-t-[56px] pt-2'}`}
      >
        <Icon icon={icon} color="accentText" size={isCompact ? 28 : 44} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      <View className="mt-4 gap-2.5 self-stretch">{children}</View>
    </ScrollView>
  );
}
