import type { Membership } from '@ambo/core/groups/membership';
import { FlashList } from '@shopify/flash-list';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembers } from '@/hooks/groups/useMembers';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ListSkeleton } from '../ui/Skeleton';
import { TextField } from '../ui/TextField';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  groupId: string;
  /** Leaves one member out, such as a leader who is choosing a successor. */
  excludedUserId?: string;
  onSelect: (member: Membership) => void;
}

/** A search field above a paged list of a group's members. It fills its parent. */
export function MemberList({ groupId, excludedUserId, onSelect }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const query = useMembers(groupId, searchText);
  const members = query.data?.filter(({ userId }) => userId !== excludedUserId);
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  // Offline, the placeholder would pass off the previous search's members as this one's.
  const isSearchPaused = query.isPaused && query.isPlaceholderData;

  return (
    <View className="flex-1">
      <View className="px-5 pt-2">
        <TextField
          label={t('groups.members.search')}
          value={searchText}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setSearchText}
        />
      </View>
      <QueryState
        query={{ ...query, data: isSearchPaused ? undefined : members }}
        skeleton={<ListSkeleton rowCount={6} />}
      >
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon={UserSearch}
              title={t('groups.members.noMatchTitle')}
              message={t('groups.members.noMatchMessage')}
            />
          ) : (
            <FlashList
              data={rows}
              keyExtractor={({ userId }) => userId}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 6, paddingBottom: bottom + 20 }}
              onEndReached={loadNextPage}
              renderItem={({ item, index }) => (
                <View
                  className={`border-x border-b border-border bg-surface ${index === 0 ? 'rounded-t-card border-t' : ''} ${index === rows.length - 1 ? 'rounded-b-card' : ''}`}
                >
                  <MemberRow member={item} onSelect={onSelect} />
                </View>
              )}
              ListFooterComponent={
                query.hasNextPage ? (
                  <Button
                    label={t('groups.members.loadMore')}
                    variant="link"
                    size="small"
                    isLoading={query.isFetchingNextPage}
                    onPress={loadNextPage}
                  />
                ) : null
              }
            />
          )
        }
      </QueryState>
    </View>
  );
}
