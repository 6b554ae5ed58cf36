import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCheckout } from '@/hooks/billing/useCheckout';
import type { Product } from '@/services/billing/billing';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CheckoutNotice } from './CheckoutNotice';
import { ProductCard } from './ProductCard';
import { RestoreButton } from './RestoreButton';

interface PurchaseFormProps {
  products: Product[];
  defaultProduct: Product;
}

export function PurchaseForm({ products, defaultProduct }: PurchaseFormProps): ReactNode {
  const { t } = useTranslation();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? defaultProduct;
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isAwaitingPurchase = checkout.data === 'pending' || checkout.data === 'unconfirmed';
  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label={t('billing.plans')} className="gap-2">
        {products.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={checkout.isPending}
            onSelect={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <CheckoutNotice checkout={checkout} />
      <Button
        label={t('billing.subscribe')}
        variant="accent"
        isLoading={checkout.isPending && !isRestoring}
        isDisabled={isRestoring || isAwaitingPurchase}
        onPress={() => checkout.mutate(selectedProduct)}
      />
      <View>
        <Text variant="caption" color="textMuted" className="text-center">
          {t('billing.renewalTerms')}
        </Text>
        <RestoreButton checkout={checkout} />
      </View>
    </View>
  );
}
