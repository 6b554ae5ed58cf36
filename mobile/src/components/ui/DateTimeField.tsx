import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useColorSchemeName } from '@/hooks/app/useTheme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VALUE_FORMATS = { date: 'EEE, MMM d, yyyy', datetime: 'EEE, MMM d, yyyy · h:mm aaa' };

interface DateTimeFieldProps {
  label: string;
  value: Date;
  mode?: keyof typeof VALUE_FORMATS;
  minimumDate?: Date;
  errorKey?: string;
  onChange: (value: Date) => void;
}

/** Shows an instant in the phone's zone. A tap opens the system's picker: inline on iOS, as dialogs on Android. */
export function DateTimeField({
  label,
  value,
  mode = 'datetime',
  minimumDate,
  errorKey,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const themeVariant = useColorSchemeName();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueText = format(value, VALUE_FORMATS[mode]);

  // Android has no combined picker. Dismissing either step leaves the value unchanged.
  function openAndroidDialogs(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_dateEvent, date) => {
        if (mode === 'date') onChange(date);
        else
          DateTimePickerAndroid.open({
            mode: 'time',
            value: date,
            onValueChange: (_timeEvent, time) => onChange(time),
          });
      },
    });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') openAndroidDialogs();
    else setIsExpanded(!isExpanded);
  }

  return (
    // The padding matches the gap above a `TextField`'s empty footer.
    <View className={errorKey ? 'gap-1.5' : 'gap-1.5 pb-1.5'}>
      <Text variant="secondaryStrong">{label}</Text>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={openPicker}
        className={`min-h-[52px] flex-row items-center gap-3 rounded-tile border bg-surface px-3.5 py-3 ${errorKey ? 'border-danger' : 'border-border-strong'}`}
      >
        <Text className="flex-1">{valueText}</Text>
        <Icon icon={CalendarDays} color="accentText" />
      </Touchable>
      {isExpanded && (
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          display="spinner"
          value={value}
          minimumDate={minimumDate}
          themeVariant={themeVariant}
          style={{ alignSelf: 'center' }}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
      <FieldError errorKey={errorKey} />
    </View>
  );
}
