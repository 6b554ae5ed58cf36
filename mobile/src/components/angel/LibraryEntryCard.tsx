import type { LibraryEntry } from '@ambo/core/angel/reference';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CitationChips } from '../learn/CitationChips';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RelatedLessonLink } from './RelatedLessonLink';

interface LibraryEntryCardProps {
  entry: LibraryEntry;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LibraryEntryCard({ entry, isExpanded, onToggle }: LibraryEntryCardProps): ReactNode {
  return (
    <Card className="mb-3">
      <Touchable aria-label={entry.title} aria-expanded={isExpanded} onPress={onToggle} className="gap-1 p-4">
        <View className="flex-row gap-3">
          <Text variant="bodyStrong" className="flex-1">
            {entry.title}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </View>
        {!isExpanded && (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {entry.text}
          </Text>
        )}
      </Touchable>
      {isExpanded && (
        <View className="gap-2 px-4 pb-4">
          <Text selectable variant="reading">
            {entry.text}
          </Text>
          <CitationChips citations={entry} />
          <RelatedLessonLink lessonId={entry.lessonId} />
        </View>
      )}
    </Card>
  );
}
