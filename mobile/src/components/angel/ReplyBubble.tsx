import type { ReplyContent } from '@ambo/core/angel/message';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CitationChips } from '../learn/CitationChips';
import { Text } from '../ui/Text';
import { HelpButton } from './HelpButton';
import { RelatedLessonLink } from './RelatedLessonLink';

export function ReplyBubble({ reply }: { reply: ReplyContent }): ReactNode {
  const isCrisis = reply.kind === 'crisis';
  return (
    <View
      className={`mr-5 gap-2 rounded-card rounded-bl border p-4 ${isCrisis ? 'border-accent bg-accent-muted' : 'border-border bg-surface'}`}
    >
      {reply.text.split('\n\n').map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
      <CitationChips citations={reply} />
      {reply.lessonId && <RelatedLessonLink lessonId={reply.lessonId} />}
      {isCrisis && <HelpButton />}
    </View>
  );
}
