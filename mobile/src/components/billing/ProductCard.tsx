import { selectionAsync } from 'expo-haptics';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Product } from '@/services/billing/billing';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function ProductCard({ product, isSelected, isDisabled, onSelect }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`billing.periods.${product.period}.name`);
  const price = t(`billing.periods.${product.period}.price`, { price: product.price });
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${price}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        void selectionAsync();
        onSelect();
      }}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border-2 px-4 py-3 ${isSelected ? 'border-accent bg-accent-muted' : 'border-border bg-surface'}`}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accentText' : 'borderStrong'}
        size={24}
      />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="bodyStrong" className="shrink">
          {price}
        </Text>
      </View>
    </Touchable>
  );
}
