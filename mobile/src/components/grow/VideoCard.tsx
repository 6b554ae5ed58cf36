import type { VideoItem } from '@ambo/core/grow/items';
import { getWatchUrl } from '@ambo/core/grow/urls';
import type { ReactNode } from 'react';
import { ItemCard } from './ItemCard';

interface VideoCardProps {
  video: VideoItem;
  isLead?: boolean;
  onPress: () => void;
}

export function VideoCard({ video, isLead = false, onPress }: VideoCardProps): ReactNode {
  return (
    <ItemCard
      isVideo
      item={video}
      imageUrl={video.thumbnailUrl}
      shareUrl={getWatchUrl(video)}
      isLead={isLead}
      onPress={onPress}
    />
  );
}
