import { format } from 'date-fns/format';
import Crown from 'lucide-react-native/icons/crown';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTier, useUser } from '@/hooks/account/useUser';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** The tier in force, with the date on which Plus ends or ended. */
export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const { plusExpiresAt } = useUser();
  const tier = useTier();
  const isPlus = tier === 'plus';
  return (
    <Card className="flex-row items-center gap-3.5 p-4">
      <IconTile icon={isPlus ? Crown : Sprout} tone={isPlus ? 'accent' : 'muted'} size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{t(`billing.plan.${tier}`)}</Text>
        <Text variant="secondary" color="textMuted">
          {plusExpiresAt === null
            ? t('billing.plan.freeDetail')
            : t(isPlus ? 'billing.plan.activeUntil' : 'billing.plan.endedOn', {
                date: format(plusExpiresAt, 'MMMM d, y'),
              })}
        </Text>
      </View>
    </Card>
  );
}
