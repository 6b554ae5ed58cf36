import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';

interface ChoiceRowProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A few radio buttons side by side. With large text they wrap. */
export function ChoiceRow<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactNode {
  const widthClassName = useIsLayoutCramped() ? 'grow' : 'flex-1';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onSelect(option.value);
            }}
            className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-tile border px-2 py-2 ${widthClassName} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
          >
            {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
            <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
