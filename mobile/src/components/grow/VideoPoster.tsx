import type { VideoItem } from '@ambo/core/grow/items';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Thumbnail } from './Thumbnail';

/** The thumbnail at the size of the player. */
export function VideoPoster({ video }: { video: VideoItem }): ReactNode {
  return (
    <Thumbnail url={video.thumbnailUrl} source={video.source} icon={Video} iconSize={44} className="grow" />
  );
}
