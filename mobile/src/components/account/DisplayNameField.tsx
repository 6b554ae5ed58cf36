import { MAX_DISPLAY_NAME_LENGTH } from '@ambo/core/account/displayName';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../ui/FormField';

export function DisplayNameField<Values extends FieldValues, Parsed>(
  props: Omit<FormFieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('onboarding.nameLabel')}
      hint={t('onboarding.nameHint')}
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
