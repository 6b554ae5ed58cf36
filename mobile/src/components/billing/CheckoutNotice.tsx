import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import type { Checkout } from '@/hooks/billing/useCheckout';
import { Notice } from '../ui/Notice';

/** The outcome of the latest purchase or restore. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { data: status, error } = checkout;
  const errorMessage = useErrorMessage(error);
  if (error) return <Notice icon={CircleAlert} tone="danger" message={errorMessage} />;
  if (!status) return null;
  const isRefused = status === 'refused';
  return (
    <Notice
      icon={isRefused ? CircleAlert : Info}
      tone={isRefused ? 'danger' : 'neutral'}
      message={t(`billing.statuses.${status}`)}
    />
  );
}
