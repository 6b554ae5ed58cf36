import { getMastery, TALENTS_PER_LEVEL } from '@ambo/core/learn/learner';
import { LEVELS, MAX_MASTERY } from '@ambo/core/learn/lesson';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useRemainingLessonStarts, useResumableLevel } from '@/hooks/learn/useLessonAccess';
import { useOpenLesson } from '@/hooks/learn/useOpenLesson';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface LevelPickerProps {
  lessonId: string;
  /** Called once the lesson, the paywall or an error is shown. */
  onDone?: () => void;
}

/** Offers a lesson's next level, and the mastered ones to replay. */
export function LevelPicker({ lessonId, onDone }: LevelPickerProps): ReactNode {
  const { t } = useTranslation();
  const mastery = getMastery(useUser(), lessonId);
  const remainingStarts = useRemainingLessonStarts();
  const resumableLevel = useResumableLevel(lessonId);
  const { mutate, isPending, variables } = useOpenLesson();
  const openLevel = (level: number): void => mutate({ lessonId, level }, { onSettled: onDone });
  const isOpening = (level: number): boolean => isPending && variables.level === level;
  const nextLevel = mastery + 1;

  return (
    <>
      <ListGroup>
        {LEVELS.map((level) => {
          const title = t(`learn.levels.${level}`);
          if (level > nextLevel) {
            return (
              <ListRow
                key={level}
                icon={Lock}
                title={title}
                subtitle={t('learn.levelLocked', { level: level - 1 })}
              />
            );
          }
          if (level === nextLevel) {
            return (
              <ListRow
                key={level}
                icon={Star}
                title={title}
                subtitle={t('learn.levelReward', { count: TALENTS_PER_LEVEL })}
              />
            );
          }
          return (
            <ListRow
              key={level}
              icon={RotateCcw}
              title={title}
              subtitle={t('learn.levelMastered')}
              aria-label={t('learn.replayLevel', { level })}
              disabled={isPending}
              trailing={
                isOpening(level) ? (
                  <ActivityIndicator />
                ) : (
                  <Icon icon={Star} color="accentText" fill="accent" />
                )
              }
              onPress={() => openLevel(level)}
            />
          );
        })}
      </ListGroup>
      {nextLevel <= MAX_MASTERY && (
        <Button
          label={t(resumableLevel === nextLevel ? 'learn.resumeLevel' : 'learn.startLevel', {
            level: nextLevel,
          })}
          isLoading={isOpening(nextLevel)}
          isDisabled={isPending && !isOpening(nextLevel)}
          onPress={() => openLevel(nextLevel)}
        />
      )}
      {Number.isFinite(remainingStarts) && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('learn.remainingStarts', { count: remainingStarts })}
        </Text>
      )}
    </>
  );
}
