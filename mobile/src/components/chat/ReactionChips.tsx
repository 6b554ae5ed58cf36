import { type Emoji, EMOJIS, findReaction, type Reactions } from '@ambo/core/chat/reactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '@/hooks/app/useSession';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReactionChipsProps {
  reactions: Reactions;
  onToggle: (emoji: Emoji) => void;
}

export function ReactionChips({ reactions, onToggle }: ReactionChipsProps): ReactNode {
  const ownEmoji = findReaction(reactions, useSession().uid);
  const usedEmojis = EMOJIS.filter((emoji) => reactions[emoji]?.length);
  if (usedEmojis.length === 0) return null;
  return (
    // Each target is 44 points high around a smaller chip, which overlaps the bubble's edge.
    <View className="-mb-2 -mt-3.5 flex-row flex-wrap gap-x-1 px-2">
      {usedEmojis.map((emoji) => (
        <Touchable
          key={emoji}
          aria-selected={emoji === ownEmoji}
          onPress={() => onToggle(emoji)}
          className="min-h-11 justify-center"
        >
          <View
            className={`min-w-11 items-center rounded-full border px-2 py-0.5 ${emoji === ownEmoji ? 'border-accent bg-accent-muted' : 'border-border bg-surface'}`}
          >
            <Text
              variant={emoji === ownEmoji ? 'captionStrong' : 'caption'}
            >{`${emoji} ${reactions[emoji]?.length}`}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
