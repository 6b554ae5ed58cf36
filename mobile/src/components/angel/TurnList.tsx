import type { QuestionInput } from '@ambo/core/angel/message';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { Turn } from '@/services/angel/buildTurns';
import { TurnView } from './TurnView';

interface TurnListProps {
  /** Newest first. */
  turns: Turn[];
  onRetry: (question: QuestionInput) => void;
  onLoadOlder: () => void;
}

export function TurnList({ turns, onRetry, onLoadOlder }: TurnListProps): ReactNode {
  const list = useRef<FlatList<Turn>>(null);
  const newestId = turns[0]?.question.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [newestId]);
  return (
    <FlatList
      inverted
      ref={list}
      data={turns}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <TurnView turn={item} onRetry={() => onRetry(item.question)} />}
      onEndReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow justify-end px-5 py-1"
    />
  );
}
