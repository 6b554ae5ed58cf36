import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useColors } from '@/hooks/app/useTheme';
import type { HistoryState } from '@/services/chat/messageHistory';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface HistoryFooterProps {
  status: HistoryState['status'];
  onLoad: () => void;
}

/** Shown above the oldest loaded message. */
export function HistoryFooter({ status, onLoad }: HistoryFooterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  if (status === 'complete') return null;
  if (!isOnline) {
    return (
      <Text variant="caption" color="textMuted" className="px-4 py-3 text-center">
        {t('chat.olderOffline')}
      </Text>
    );
  }
  if (status === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} className="h-11" />;
  }
  const label = t(status === 'failed' ? 'chat.olderFailed' : 'chat.loadOlder');
  return <Button label={label} variant="link" size="small" onPress={onLoad} />;
}
