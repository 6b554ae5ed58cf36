import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode, RefCallback } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTextStyle } from '@/hooks/app/useTextStyle';
import { useColors, useColorSchemeName } from '@/hooks/app/useTheme';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The share of `characterLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.75;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: RefCallback<unknown>;
  label: string;
  value: string;
  hint?: string;
  errorKey?: string;
  /** Drives the counter. Longer text is kept, for the schema to refuse, and never cut off. */
  characterLimit?: number;
  /** Inside a `Sheet`, the sheet must know of the input to stay above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  hint,
  errorKey,
  characterLimit,
  isInSheet,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorSchemeName();
  const { style, maxFontSizeMultiplier } = useTextStyle('body', 'text');
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const { length } = inputProps.value;
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong">{label}</Text>
      <Input
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        style={{
          ...style,
          // A line height misaligns a single-line input on iOS.
          lineHeight: inputProps.multiline ? style.lineHeight : undefined,
          minHeight: inputProps.multiline ? 112 : 52,
          paddingHorizontal: 14,
          paddingVertical: 12,
          borderRadius: 12,
          borderWidth: 1,
          borderColor: errorKey ? colors.danger : colors.borderStrong,
          backgroundColor: colors.surface,
        }}
        {...inputProps}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FieldError errorKey={errorKey} />
          {hint !== undefined && !errorKey && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )}
        </View>
        {characterLimit !== undefined && length >= characterLimit * COUNTER_THRESHOLD && (
          <Text variant="caption" color={length > characterLimit ? 'danger' : 'textMuted'}>
            {length}/{characterLimit}
          </Text>
        )}
      </View>
    </View>
  );
}
