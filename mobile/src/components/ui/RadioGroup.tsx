import { selectionAsync } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface RadioGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'accentText' : 'borderStrong'}
                  size={24}
                />
              }
              onPress={() => {
                void selectionAsync();
                onSelect(option.value);
              }}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
