import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

const EFFECTS = [
  { name: 'now', icon: LogOut, tone: 'danger' },
  { name: 'later', icon: Eraser, tone: 'danger' },
  { name: 'subscription', icon: CreditCard, tone: 'muted' },
] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('deletion.heading')}
        </Text>
        <Text color="textMuted">{t('deletion.introduction')}</Text>
      </View>
      <ListGroup>
        {EFFECTS.map(({ name, icon, tone }) => (
          <View key={name} className={`gap-3 p-4 ${isCramped ? '' : 'flex-row'}`}>
            <IconTile icon={icon} tone={tone} />
            <View className="shrink gap-0.5">
              <Text variant="bodyStrong">{t(`deletion.effects.${name}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`deletion.effects.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}
