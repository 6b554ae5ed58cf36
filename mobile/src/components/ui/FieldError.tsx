import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

/** `errorKey` is the message of a schema's issue, which is a key of the locale files. */
export function FieldError({ errorKey }: { errorKey: string | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!errorKey) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {t(errorKey, { defaultValue: t('errors.invalid-input') })}
    </Text>
  );
}
