import type { VideoItem } from '@ambo/core/grow/items';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '@/hooks/app/useIsScreenActive';
import { useItemAge } from '@/hooks/grow/useItemAge';
import { useVideos } from '@/hooks/grow/useVideos';
import { ScreenBody } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { SourceLabel } from './SourceLabel';
import { VideoCard } from './VideoCard';
import { VideoPlayer } from './VideoPlayer';

/** The smallest player that YouTube's terms allow. */
const MIN_PLAYER_HEIGHT = 200;
const SUGGESTION_COUNT = 5;

export function VideoDetails({ video }: { video: VideoItem }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const isScreenActive = useIsScreenActive();
  const age = useItemAge(video.publishedAt);
  const { items: videos = [] } = useVideos();
  const suggestions = videos.filter(({ id }) => id !== video.id).slice(0, SUGGESTION_COUNT);

  return (
    <>
      <View style={{ minHeight: Math.max(MIN_PLAYER_HEIGHT, (width * 9) / 16) }}>
        <VideoPlayer video={video} isActive={isScreenActive} />
      </View>
      <ScreenBody>
        <View className="gap-1.5">
          <SourceLabel source={video.source} />
          <Text role="heading" variant="heading">
            {video.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </View>
        {suggestions.length > 0 && (
          <View className="gap-3 pt-2">
            <SectionLabel>{t('grow.videos.more')}</SectionLabel>
            {suggestions.map((suggestion) => (
              <VideoCard
                key={suggestion.id}
                video={suggestion}
                onPress={() => router.setParams({ videoId: suggestion.id })}
              />
            ))}
          </View>
        )}
      </ScreenBody>
    </>
  );
}
