import type { Announcement } from '@ambo/core/announcements/announcement';
import { useRecyclingState } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

const LONG_BODY_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

interface AnnouncementCardProps {
  announcement: Announcement;
  action: { icon: LucideIcon; label: string; onPress: () => void };
}

export function AnnouncementCard({ announcement, action }: AnnouncementCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, body, pinned, createdAt, editedAt } = announcement;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isLong = body.length > LONG_BODY_LENGTH;
  const date = format(createdAt, isThisYear(createdAt) ? 'MMM d, h:mm aaa' : 'MMM d, yyyy');

  return (
    <Card className="mb-3 gap-1.5 p-4 pt-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={pinned ? Pin : Megaphone} tone={pinned ? 'accent' : 'muted'} />
        <View className="flex-1">
          {pinned && (
            <Text variant="captionStrong" color="accentText">
              {t('announcements.pinned')}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {editedAt ? t('announcements.edited', { date }) : date}
          </Text>
        </View>
        <IconButton {...action} size={20} color="textMuted" className="-mr-2" />
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text
        selectable={!isLong || isExpanded}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {body}
      </Text>
      {isLong && (
        <Button
          variant="link"
          size="small"
          className="-mb-2 -ml-3 self-start"
          label={t(isExpanded ? 'announcements.readLess' : 'announcements.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
