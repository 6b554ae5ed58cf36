import { ANGEL_MESSAGES_PER_MONTH, getNextQuotaReset } from '@ambo/core/angel/quota';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '@/hooks/account/useUser';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function LimitNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const tier = useTier();
  const isCramped = useIsLayoutCramped();
  const date = format(getNextQuotaReset(new Date()), 'MMMM d');
  const upgradeButton = tier === 'free' && (
    <Button
      label={t(isCramped ? 'angel.limit.upgradeShort' : 'angel.limit.upgrade', {
        quota: ANGEL_MESSAGES_PER_MONTH.plus,
      })}
      variant="accent"
      size="small"
      onPress={() => router.push('/paywall?reason=angel')}
    />
  );
  // The whole notice would leave no room for the conversation.
  if (isCramped && upgradeButton) return upgradeButton;
  return (
    <Card className="gap-2 p-3">
      <Text variant="caption" color="textMuted" maxScale={MAX_BAR_TEXT_SCALE}>
        {t('angel.limit.message', { quota: ANGEL_MESSAGES_PER_MONTH[tier], date })}
      </Text>
      {upgradeButton}
    </Card>
  );
}
