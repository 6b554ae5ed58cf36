import { listLibraryEntriesCallable, searchLibraryCallable } from '@ambo/core/angel/callables';
import type { LibraryEntry } from '@ambo/core/angel/reference';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

const SEARCH_DEBOUNCE_MS = 350;

export function useLibrarySearch(input: string): UseQueryResult<LibraryEntry[]> {
  const { functions } = useSession();
  const [query, setQuery] = useState(input);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(input), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [input]);
  return useQuery({
    queryKey: ['librarySearch', query],
    queryFn: () => callFunction(functions, searchLibraryCallable, { query }),
    enabled: query.length > 0,
    staleTime: Infinity,
  });
}

export function useLibraryChapter(chapterOrder: number): UseQueryResult<LibraryEntry[]> {
  const { functions } = useSession();
  return useQuery({
    queryKey: ['libraryChapter', chapterOrder],
    queryFn: () => callFunction(functions, listLibraryEntriesCallable, { chapterOrder }),
    staleTime: Infinity,
  });
}
