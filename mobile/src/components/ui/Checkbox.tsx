import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  errorKey?: string;
}

export function Checkbox({ label, isChecked, onChange, errorKey }: CheckboxProps): ReactNode {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row items-center gap-3 py-1"
      >
        <View
          className={`size-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-primary bg-primary' : 'border-border-strong bg-surface'}`}
        >
          {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
        </View>
        <Text variant="secondary" className="flex-1">
          {label}
        </Text>
      </Touchable>
      <FieldError errorKey={errorKey} />
    </View>
  );
}
