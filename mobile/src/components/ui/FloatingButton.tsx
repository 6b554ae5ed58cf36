import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button and the home bar. */
export const FLOATING_BUTTON_CLEARANCE = 116;

/** The "add" action of a list, over its bottom corner. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="absolute right-5" style={{ bottom: bottom + 16 }}>
      <Touchable
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-2 rounded-full bg-accent px-5"
      >
        <Icon icon={Plus} color="onAccent" />
        <Text variant="bodyStrong" color="onAccent" maxScale={MAX_BAR_TEXT_SCALE}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
