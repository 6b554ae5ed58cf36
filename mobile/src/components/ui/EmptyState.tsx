import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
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
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerClassName="grow items-center justify-center gap-2 px-5 py-8"
    >
      <View className="mb-4 size-28 items-center justify-center rounded-b-card rounded-t-[56px] border-[1.5px] border-accent bg-accent-muted pt-2">
        <Icon icon={icon} color="accentText" size={44} />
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
