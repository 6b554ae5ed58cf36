import type { LessonCard } from '@ambo/core/learn/lesson';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { CitationChips } from '../learn/CitationChips';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { RoseWindow } from '../ui/RoseWindow';
import { Text } from '../ui/Text';

const CARD_ICONS = { opening: Sunrise, teaching: Church, scripture: BookOpen, practice: HandHeart };

export function LessonCardView({
  card,
  chapterOrder,
}: {
  card: LessonCard;
  chapterOrder: number;
}): ReactNode {
  return (
    <Card>
      <View className="h-24 justify-end overflow-hidden p-5">
        <Gradient color={getChapterColor(chapterOrder)} />
        <View className="absolute -right-10 -top-12 opacity-25">
          <RoseWindow size={220} />
        </View>
        <Icon icon={CARD_ICONS[card.kind]} color="onDark" size={40} />
      </View>
      <View className="gap-3 p-5 pb-4">
        <Text role="heading" variant="title" maxScale={1.4}>
          {card.title}
        </Text>
        {card.text.split('\n\n').map((paragraph) => (
          <Text key={paragraph} variant="reading">
            {paragraph}
          </Text>
        ))}
        <CitationChips citations={card} />
      </View>
    </Card>
  );
}
