import type { Announcement } from '@ambo/core/announcements/announcement';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import type { GroupTabProps } from '@/components/groups/groupTabProps';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { QueryState } from '@/components/ui/QueryState';
import { useShareAnnouncement } from '@/hooks/announcements/useAnnouncementMutations';
import { useAnnouncements } from '@/hooks/announcements/useAnnouncements';
import { AnnouncementCard } from './AnnouncementCard';
import { AnnouncementMenu } from './AnnouncementMenu';

export function AnnouncementsTab({ group, isLeader }: GroupTabProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useAnnouncements(group.id);
  const share = useShareAnnouncement(group.name);
  const [menuTarget, setMenuTarget] = useState<Announcement>();

  function renderCard({ item }: { item: Announcement }): ReactElement {
    const { title } = item;
    const action = isLeader
      ? { icon: Ellipsis, label: t('announcements.options', { title }), onPress: () => setMenuTarget(item) }
      : { icon: Share, label: t('announcements.share', { title }), onPress: () => share(item) };
    return <AnnouncementCard announcement={item} action={action} />;
  }

  return (
    <View className="flex-1">
      <QueryState query={query} skeleton={<CardListSkeleton />}>
        {(announcements) =>
          announcements.length === 0 ? (
            <EmptyState
              icon={Megaphone}
              title={t('announcements.empty.title')}
              message={t(isLeader ? 'announcements.empty.leader' : 'announcements.empty.member')}
            />
          ) : (
            <FlashList
              data={announcements}
              keyExtractor={({ id }) => id}
              renderItem={renderCard}
              onEndReached={query.loadMore}
              // A new first row must come into view instead of being inserted above it.
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{
                padding: 20,
                paddingTop: 16,
                paddingBottom: FLOATING_BUTTON_CLEARANCE,
              }}
            />
          )
        }
      </QueryState>
      {isLeader && (
        <FloatingButton
          label={t('announcements.new')}
          onPress={() => router.push(`/group/${group.id}/announcement`)}
        />
      )}
      <AnnouncementMenu announcement={menuTarget} onShare={share} onClose={() => setMenuTarget(undefined)} />
    </View>
  );
}
