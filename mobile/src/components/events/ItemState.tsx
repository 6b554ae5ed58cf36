import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import type { ListenerResult } from '@/hooks/app/useListenerQuery';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';

interface ItemStateProps<Value> {
  query: ListenerResult<Value | null>;
  children: (value: Value) => ReactNode;
}

/** `QueryState` for one event or announcement, which may no longer exist. */
export function ItemState<Value>({ query, children }: ItemStateProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={query} skeleton={<CardListSkeleton />}>
      {(value) =>
        value ? (
          children(value)
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('events.missing.title')}
            message={t('events.missing.message')}
          />
        )
      }
    </QueryState>
  );
}
