import { useRouter } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVideos } from '@/hooks/grow/useVideos';
import { FeedList } from './FeedList';
import { FeedPlaceholder } from './FeedPlaceholder';
import { FeedSkeleton } from './FeedSkeleton';
import { VideoCard } from './VideoCard';

export function VideosSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const feed = useVideos();

  if (!feed.items?.length) {
    return (
      <FeedPlaceholder
        feed={feed}
        skeleton={<FeedSkeleton />}
        errorTitle={t('grow.videos.error')}
        emptyContent={{
          icon: Video,
          title: t('grow.videos.emptyTitle'),
          message: t('grow.emptyVideosMessage'),
          actionLabel: t('grow.checkAgain'),
        }}
      />
    );
  }
  return (
    <View className="flex-1 pt-4">
      <FeedList
        feed={feed}
        label={t('grow.sections.videos')}
        renderCard={(video, isLead) => (
          <VideoCard video={video} isLead={isLead} onPress={() => router.navigate(`/video/${video.id}`)} />
        )}
      />
    </View>
  );
}
