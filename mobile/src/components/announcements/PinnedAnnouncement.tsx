import { useRouter } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useNewestPinnedAnnouncement } from '@/hooks/announcements/useAnnouncements';

/** The newest pinned announcement with its own margins, or nothing. A tap opens the Announcements tab. */
export function PinnedAnnouncement({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const announcement = useNewestPinnedAnnouncement(groupId);
  if (!announcement) return null;
  return (
    <Touchable
      aria-label={t('announcements.pinnedLabel', { title: announcement.title })}
      onPress={() => router.setParams({ tab: 'announcements' })}
      className="mx-4 mb-1 mt-3 min-h-11 flex-row items-center gap-2.5 rounded-tile border border-border bg-surface px-3 py-2"
    >
      <Icon icon={Pin} color="accentText" size={18} />
      <Text variant="secondaryStrong" maxScale={MAX_BAR_TEXT_SCALE} numberOfLines={1} className="flex-1">
        {announcement.title}
      </Text>
    </Touchable>
  );
}
