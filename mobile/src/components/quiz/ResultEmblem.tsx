import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';

const SIZE = 132;

/** The medallion of a results screen: gold after a success, and outlined otherwise. */
export function ResultEmblem({ icon, isLit }: { icon: LucideIcon; isLit: boolean }): ReactNode {
  return (
    <Glow size={SIZE}>
      <View className="rounded-full border-2 border-accent p-2" style={{ width: SIZE, height: SIZE }}>
        <View
          className={`flex-1 items-center justify-center rounded-full ${isLit ? 'bg-accent' : 'bg-on-dark-surface'}`}
        >
          <Icon icon={icon} color={isLit ? 'onAccent' : 'accent'} size={56} />
        </View>
      </View>
    </Glow>
  );
}
