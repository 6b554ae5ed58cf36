import type { VideoItem } from '@ambo/core/grow/items';
import { getWatchUrl } from '@ambo/core/grow/urls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';
import { usePlayerStatus } from '@/hooks/grow/usePlayerStatus';
import { PlayerProblem } from './PlayerProblem';
import { PlayerWebView } from './PlayerWebView';
import { VideoPoster } from './VideoPoster';

interface VideoPlayerProps {
  video: VideoItem;
  /** The video plays only while this is true. */
  isActive: boolean;
}

/** Fills its parent. The thumbnail shows until YouTube's player is ready. */
export function VideoPlayer({ video, isActive }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { onDark } = useColors();
  const { status, handleEvent, retry } = usePlayerStatus(isActive);

  if (status !== 'loading' && status !== 'ready') {
    return <PlayerProblem problem={status} watchUrl={getWatchUrl(video)} onRetry={retry} />;
  }
  return (
    <View className="grow bg-black">
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label={t('grow.player.loading')} className="grow">
          <VideoPoster video={video} />
          <View className="absolute inset-0 justify-center bg-shade">
            <ActivityIndicator size="large" color={onDark} />
          </View>
        </View>
      )}
      <PlayerWebView video={video} isReady={status === 'ready'} isActive={isActive} onEvent={handleEvent} />
    </View>
  );
}
