import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Stat {
  icon: LucideIcon;
  value: string | number;
  label: string;
  onPress?: () => void;
}

function StatCell({ icon, value, label, onPress }: Stat): ReactNode {
  const isCramped = useIsLayoutCramped();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${value} ${label}`}
      onPress={onPress}
      className="grow flex-row items-center justify-center gap-2 px-1 py-3"
    >
      {!isCramped && <Icon icon={icon} color="accent" />}
      <View className={isCramped ? 'items-center' : ''}>
        <Text variant="headline" color="onDark" maxScale={MAX_BAR_TEXT_SCALE}>
          {value}
        </Text>
        <Text variant="small" color="onDarkMuted" maxScale={MAX_BAR_TEXT_SCALE}>
          {label}
        </Text>
      </View>
    </Container>
  );
}

/** Up to three figures on the header gradient. */
export function StatsStrip({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row items-center self-stretch rounded-2xl border border-on-dark-border bg-on-dark-surface">
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View className="h-8 w-px bg-on-dark-border" />}
          <StatCell {...stat} />
        </Fragment>
      ))}
    </View>
  );
}
