import type { LibraryEntry } from '@ambo/core/angel/reference';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { LibraryEntryCard } from './LibraryEntryCard';

const SKELETON = (
  <Skeleton>
    {[1, 2, 3, 4].map((key) => (
      <SkeletonBlock key={key} className="h-24 rounded-card" />
    ))}
  </Skeleton>
);

export function LibraryEntryList({ query }: { query: UseQueryResult<LibraryEntry[]> }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  function toggleEntry(id: string): void {
    setExpandedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  return (
    <QueryState query={query} skeleton={SKELETON}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('angel.library.emptyTitle')}
            message={t('angel.library.emptyMessage')}
          />
        ) : (
          <FlashList
            // New results start at the top.
            key={entries[0]?.id}
            data={entries}
            extraData={expandedIds}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <LibraryEntryCard
                entry={item}
                isExpanded={expandedIds.includes(item.id)}
                onToggle={() => toggleEntry(item.id)}
              />
            )}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: bottom + 8 }}
          />
        )
      }
    </QueryState>
  );
}
