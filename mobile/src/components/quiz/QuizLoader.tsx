import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Header } from '../ui/Header';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const OPTION_COUNT = 4;

/** The loading, offline or error state of a quiz whose questions have not arrived. */
export function QuizLoader({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-4 w-28 rounded-full" />
      <SkeletonBlock className="h-16 rounded-tile" />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <SkeletonBlock key={index} className="h-14 rounded-2xl" />
      ))}
    </Skeleton>
  );
  return (
    <Screen>
      <Header title={title} />
      <QueryState query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryState>
    </Screen>
  );
}
