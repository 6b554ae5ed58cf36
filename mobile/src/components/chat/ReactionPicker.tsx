import { type Emoji, EMOJIS, findReaction, type Reactions } from '@ambo/core/chat/reactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReactionPickerProps {
  reactions: Reactions;
  onSelect: (emoji: Emoji) => void;
}

export function ReactionPicker({ reactions, onSelect }: ReactionPickerProps): ReactNode {
  const { t } = useTranslation();
  const ownEmoji = findReaction(reactions, useSession().uid);
  return (
    <Card className="flex-row p-1.5">
      {EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={t('chat.reactWith', { emoji })}
          aria-selected={emoji === ownEmoji}
          onPress={() => onSelect(emoji)}
          className={`h-12 flex-1 items-center justify-center rounded-tile border ${emoji === ownEmoji ? 'border-accent bg-accent-muted' : 'border-surface'}`}
        >
          <Text variant="title" maxScale={1}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
