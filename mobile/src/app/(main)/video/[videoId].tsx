import { getWatchUrl } from '@ambo/core/grow/urls';
import { useLocalSearchParams, useRouter } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedSkeleton } from '@/components/grow/FeedSkeleton';
import { ShareButton } from '@/components/grow/ShareButton';
import { VideoDetails } from '@/components/grow/VideoDetails';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useVideo } from '@/hooks/grow/useVideos';

export default function VideoScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const query = useVideo(videoId);
  return (
    <Screen>
      <Header
        title={t('grow.videos.title')}
        action={
          query.data && <ShareButton title={query.data.title} url={getWatchUrl(query.data)} color="text" />
        }
      />
      <QueryState query={query} skeleton={<FeedSkeleton />}>
        {(video) =>
          video ? (
            <VideoDetails key={video.id} video={video} />
          ) : (
            <EmptyState
              icon={VideoOff}
              title={t('grow.videos.missingTitle')}
              message={t('grow.videos.missingMessage')}
            >
              <Button label={t('grow.videos.showAll')} onPress={() => router.dismissTo('/grow')} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
