import type { VideoItem } from '@ambo/core/grow/items';
import { getWatchUrl } from '@ambo/core/grow/urls';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { ShareButton } from './ShareButton';
import { SourceLabel } from './SourceLabel';
import { VideoPlayer } from './VideoPlayer';
import { VideoPoster } from './VideoPoster';

interface ShortPageProps {
  video: VideoItem;
  height: number;
  hasPlayer: boolean;
  isActive: boolean;
}

/** The caption is below the player, because YouTube's terms forbid drawing over it. */
export function ShortPage({ video, height, hasPlayer, isActive }: ShortPageProps): ReactNode {
  return (
    <View style={{ height }}>
      <View className="flex-1 overflow-hidden">
        {hasPlayer ? <VideoPlayer video={video} isActive={isActive} /> : <VideoPoster video={video} />}
      </View>
      <View className="flex-row items-center gap-2 py-3 pl-5 pr-3">
        <Gradient />
        <View className="flex-1 gap-1">
          <SourceLabel source={video.source} color="onDarkAccent" />
          <Text variant="bodyStrong" color="onDark" numberOfLines={2} maxScale={MAX_BAR_TEXT_SCALE}>
            {video.title}
          </Text>
        </View>
        <ShareButton
          title={video.title}
          url={getWatchUrl(video)}
          color="onDark"
          className="rounded-full bg-on-dark-surface"
        />
      </View>
    </View>
  );
}
