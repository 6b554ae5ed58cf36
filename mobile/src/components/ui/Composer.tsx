import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTextStyle } from '@/hooks/app/useTextStyle';
import { useColors, useColorSchemeName } from '@/hooks/app/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The share of `characterLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.9;

interface ComposerProps {
  /** Also the input's accessible name. */
  placeholder: string;
  value: string;
  /** Longer text is kept, and cannot be sent. */
  characterLimit: number;
  isDisabled?: boolean;
  inputRef?: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** A growing message input with its Send button. */
export function Composer({
  placeholder,
  value,
  characterLimit,
  isDisabled,
  inputRef,
  onChangeText,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useColorSchemeName();
  const textStyle = useTextStyle('body', 'text');
  const { length } = value.trim();
  const isTooLong = length > characterLimit;
  return (
    <View className="gap-1">
      {length >= characterLimit * COUNTER_THRESHOLD && (
        <Text
          aria-live="polite"
          variant="small"
          color={isTooLong ? 'danger' : 'textMuted'}
          className="text-right"
        >
          {t(isTooLong ? 'common.tooManyCharacters' : 'common.characterCount', { length, characterLimit })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          ref={inputRef}
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          editable={!isDisabled}
          value={value}
          onChangeText={onChangeText}
          className={`max-h-36 min-h-12 flex-1 rounded-3xl border border-border-strong px-4 py-3 ${isDisabled ? 'bg-surface-muted' : 'bg-surface'}`}
          {...textStyle}
        />
        <IconButton
          icon={ArrowUp}
          label={t('common.send')}
          color="onPrimary"
          isDisabled={isDisabled || length === 0 || isTooLong}
          onPress={onSend}
          className="size-12 rounded-full bg-primary"
        />
      </View>
    </View>
  );
}
