import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useOpenExternalUrl } from '@/hooks/grow/useLinkActions';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PROBLEMS = {
  unplayable: { icon: VideoOff, messageKey: 'grow.player.unplayable' },
  failed: { icon: CloudAlert, messageKey: 'grow.player.failed' },
  offline: { icon: WifiOff, messageKey: 'common.offlineTitle' },
} as const;

interface PlayerProblemProps {
  problem: keyof typeof PROBLEMS;
  watchUrl: string;
  onRetry: () => void;
}

/** Replaces the player, because YouTube's terms forbid drawing over it. */
export function PlayerProblem({ problem, watchUrl, onRetry }: PlayerProblemProps): ReactNode {
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const { icon, messageKey } = PROBLEMS[problem];
  return (
    <View className="grow items-center justify-center gap-3 p-5">
      <Gradient />
      <Icon icon={icon} color="accent" size={32} />
      <Text
        role="alert"
        variant="bodyStrong"
        color="onDark"
        maxScale={MAX_BAR_TEXT_SCALE}
        className="text-center"
      >
        {t(messageKey)}
      </Text>
      {problem !== 'offline' && (
        <View className="flex-row flex-wrap justify-center gap-2">
          {problem === 'failed' && (
            <Button label={t('common.tryAgain')} variant="onDark" size="small" onPress={onRetry} />
          )}
          <Button
            label={t('grow.player.openYouTube')}
            variant="accent"
            size="small"
            onPress={() => openExternalUrl(watchUrl)}
          />
        </View>
      )}
    </View>
  );
}
