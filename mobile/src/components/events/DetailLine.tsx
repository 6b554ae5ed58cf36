import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color="textMuted" size={15} />
      <Text variant="secondary" color="textMuted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
