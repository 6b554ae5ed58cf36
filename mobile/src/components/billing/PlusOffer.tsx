import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProducts } from '@/hooks/billing/useProducts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/Skeleton';
import { PurchaseForm } from './PurchaseForm';

/** The store's products, or the reason why there are none to show. */
export function PlusOffer(): ReactNode {
  const { t } = useTranslation();
  const { data: products, error, isPaused, refetch } = useProducts();

  if (products) {
    const [defaultProduct] = products;
    if (!defaultProduct) return <Notice icon={Store} message={t('billing.noStore')} />;
    return <PurchaseForm products={products} defaultProduct={defaultProduct} />;
  }
  if (isPaused) return <Notice icon={WifiOff} message={t('billing.offline')} />;
  if (error) {
    return (
      <Notice icon={CircleAlert} tone="danger" message={t('billing.productsFailed')}>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          size="small"
          onPress={() => void refetch()}
        />
      </Notice>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-14 rounded-2xl" />
    </View>
  );
}
