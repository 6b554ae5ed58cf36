import { LESSONS_PER_CHAPTER, type LessonSummary } from '@ambo/core/learn/catalog';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Stars } from './Stars';
import { VineCurve, VineStem } from './Vine';

const NODE_COLUMN_WIDTH = 80;

interface LessonNodeProps {
  lesson: LessonSummary;
  mastery: number;
  isUnlocked: boolean;
  isCurrent: boolean;
  /** Whether the learner has passed this point of the course, so that the vine leads on from it. */
  isBehindLearner: boolean;
  onSelect: (lessonId: string) => void;
}

function NodeDisc({
  lesson,
  mastery,
  isUnlocked,
}: Pick<LessonNodeProps, 'lesson' | 'mastery' | 'isUnlocked'>): ReactNode {
  const discClassName = 'size-16 items-center justify-center rounded-full border-b-4 border-shade';
  if (mastery > 0) {
    return (
      <View className={discClassName} style={{ backgroundColor: getChapterColor(lesson.chapterOrder) }}>
        <Icon icon={Check} color="onDark" size={26} />
      </View>
    );
  }
  if (isUnlocked) {
    return (
      <View className="rounded-full bg-accent-border p-2">
        <View className={`bg-accent ${discClassName}`}>
          <Icon icon={Play} color="onAccent" fill="onAccent" size={24} />
        </View>
      </View>
    );
  }
  return (
    <View className="size-16 items-center justify-center rounded-full border border-b-4 border-border bg-surface-muted">
      <Icon icon={Lock} color="textMuted" size={22} />
    </View>
  );
}

/** A lesson and the path to the next one. The path has its own band, so it never meets a label. */
export const LessonNode = memo(function LessonNode(props: LessonNodeProps): ReactNode {
  const { lesson, mastery, isUnlocked, isCurrent, isBehindLearner, onSelect } = props;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const margin = useIsLayoutCramped() ? 12 : 32;
  const isOnLeft = lesson.order % 2 === 1;
  const hasNextLesson = lesson.order < LESSONS_PER_CHAPTER;
  const leftX = margin + NODE_COLUMN_WIDTH / 2;
  const { title } = lesson;
  return (
    <View>
      <Touchable
        aria-label={
          isUnlocked ? t('learn.node.unlocked', { title, mastery }) : t('learn.node.locked', { title })
        }
        onPress={() => onSelect(lesson.id)}
        className={`gap-2.5 ${isOnLeft ? 'flex-row' : 'flex-row-reverse'}`}
      >
        <View style={{ width: margin - 10 }} />
        <View className="items-center" style={{ width: NODE_COLUMN_WIDTH }}>
          <VineStem isVisible={lesson.order > 1} isGrown={isBehindLearner || isCurrent} />
          <NodeDisc lesson={lesson} mastery={mastery} isUnlocked={isUnlocked} />
          <VineStem isVisible={hasNextLesson} isGrown={isBehindLearner} />
        </View>
        <View className={`flex-1 justify-center gap-1.5 ${isOnLeft ? 'items-start pr-5' : 'items-end pl-5'}`}>
          <Text
            variant="bodyStrong"
            color={isUnlocked ? 'text' : 'textMuted'}
            maxScale={1.6}
            className={isOnLeft ? '' : 'text-right'}
          >
            {title}
          </Text>
          {mastery > 0 && <Stars mastery={mastery} />}
          {isUnlocked && mastery === 0 && (
            <View className="rounded-full bg-accent px-3.5 py-1.5">
              <Text variant="secondaryStrong" color="onAccent" maxScale={1.4}>
                {t(isCurrent ? 'learn.node.start' : 'learn.node.assigned')}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {hasNextLesson && (
        <VineCurve
          width={width}
          startX={isOnLeft ? leftX : width - leftX}
          endX={isOnLeft ? width - leftX : leftX}
          isGrown={isBehindLearner}
        />
      )}
    </View>
  );
});
