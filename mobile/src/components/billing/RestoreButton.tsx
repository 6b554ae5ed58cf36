import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '@/hooks/billing/useCheckout';
import { Button } from '../ui/Button';

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  return (
    <Button
      label={t('billing.restore')}
      variant="link"
      size="small"
      isLoading={isRestoring}
      isDisabled={checkout.isPending && !isRestoring}
      onPress={() => checkout.mutate('restore')}
    />
  );
}
