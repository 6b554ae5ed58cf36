import { LEVELS } from '@ambo/core/learn/lesson';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

interface StarsProps {
  mastery: number;
  size?: number;
  isOnDark?: boolean;
}

export function Stars({ mastery, size = 16, isOnDark }: StarsProps): ReactNode {
  return (
    <View className="flex-row" style={{ gap: size / 6 }}>
      {LEVELS.map((level) =>
        level <= mastery ? (
          <Icon
            key={level}
            icon={Star}
            size={size}
            color={isOnDark ? 'accent' : 'accentText'}
            fill="accent"
          />
        ) : (
          <Icon key={level} icon={Star} size={size} color="borderStrong" />
        ),
      )}
    </View>
  );
}
