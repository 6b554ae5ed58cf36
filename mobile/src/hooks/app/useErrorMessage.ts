import { getErrorCode } from '@ambo/core/common/errors';
import { useTranslation } from 'react-i18next';

export function useErrorMessage(error: unknown): string {
  return useTranslation().t(`errors.${getErrorCode(error)}`);
}
