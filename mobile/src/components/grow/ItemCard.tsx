import type { FeedItem } from '@ambo/core/grow/items';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useItemAge } from '@/hooks/grow/useItemAge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ShareButton } from './ShareButton';
import { SourceLabel } from './SourceLabel';
import { Thumbnail } from './Thumbnail';

interface ItemCardProps {
  item: FeedItem;
  imageUrl: string | null;
  shareUrl: string;
  isVideo?: boolean;
  /** Shows the image at full width above the title, rather than beside it. */
  isLead: boolean;
  onPress: () => void;
}

function PlayBadge({ isLarge }: { isLarge: boolean }): ReactNode {
  return (
    <View
      className={`absolute items-center justify-center rounded-full bg-accent pl-0.5 ${isLarge ? 'bottom-3 left-4 size-12' : 'bottom-1.5 left-1.5 size-7'}`}
    >
      <Icon icon={Play} color="onAccent" fill="onAccent" size={isLarge ? 22 : 13} />
    </View>
  );
}

export function ItemCard({ item, imageUrl, shareUrl, isVideo, isLead, onPress }: ItemCardProps): ReactNode {
  const { title, source, publishedAt } = item;
  const age = useItemAge(publishedAt);
  const isCramped = useIsLayoutCramped();
  const rowImageSize = isVideo ? 'h-[84px] w-28' : 'size-[84px]';
  return (
    <Card>
      <Touchable
        role={isVideo ? 'button' : 'link'}
        aria-label={`${title}, ${source}, ${age}`}
        onPress={onPress}
        className={isLead ? '' : 'flex-row items-center gap-3 p-3'}
      >
        {(isLead || !isCramped) && (
          <Thumbnail
            url={imageUrl}
            source={source}
            icon={isVideo ? Video : Newspaper}
            iconSize={isLead ? 44 : undefined}
            className={isLead ? 'aspect-video' : `rounded-tile ${rowImageSize}`}
          >
            {isVideo && <PlayBadge isLarge={isLead} />}
          </Thumbnail>
        )}
        <View className={isLead ? 'gap-1.5 p-4 pb-3' : 'flex-1 gap-1'}>
          <SourceLabel source={source} />
          <Text variant={isLead ? 'heading' : 'bodyStrong'} numberOfLines={isCramped ? 8 : 4}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" className="pr-9 pt-0.5">
            {age}
          </Text>
        </View>
      </Touchable>
      <ShareButton title={title} url={shareUrl} className="absolute bottom-0 right-1" />
    </Card>
  );
}
