import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useColors } from '@/hooks/app/useTheme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself is hidden from touch and screen readers. */
export function SwitchRow({ icon, isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const isCramped = useIsLayoutCramped();
  return (
    <ListRow
      {...rowProps}
      icon={isCramped ? undefined : icon}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            disabled={isDisabled}
            thumbColor={colors.white}
            trackColor={{ false: colors.borderStrong, true: colors.vine }}
          />
        </View>
      }
    />
  );
}
