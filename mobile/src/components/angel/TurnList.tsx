import type { QuestionInput } from '@ambo/core/angel/message';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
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
  // The largest height seen, so that the keyboard does not move the list.
  const [viewportHeight, setViewportHeight] = useState(0);
  const [newestTurnHeight, setNewestTurnHeight] = useState(0);
  const newestId = turns[0]?.question.id;
  const isAnswered = Boolean(turns[0]?.reply);

  // A reply gives its answer first, so a turn taller than the viewport is shown from its top.
  useEffect(() => {
    if (viewportHeight === 0) return;
    list.current?.scrollToOffset({ offset: isAnswered ? Math.max(0, newestTurnHeight - viewportHeight) : 0 });
  }, [newestId, isAnswered, newestTurnHeight, viewportHeight]);

  return (
    <FlatList
      inverted
      ref={list}
      data={turns}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => index === 0 && setNewestTurnHeight(nativeEvent.layout.height)}>
          <TurnView turn={item} onRetry={() => onRetry(item.question)} />
        </View>
      )}
      onLayout={({ nativeEvent }) => setViewportHeight(Math.max(viewportHeight, nativeEvent.layout.height))}
      onEndReached={onLoadOlder}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow justify-end px-5"
    />
  );
}
