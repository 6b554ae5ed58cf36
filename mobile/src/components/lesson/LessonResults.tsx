import { getLessonSummary } from '@ambo/core/learn/catalog';
import { findCurrentLesson, findMilestone, getMastery, PASSING_SCORE } from '@ambo/core/learn/learner';
import { MAX_MASTERY } from '@ambo/core/learn/lesson';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import type { LessonResult, LessonRun, QuizRun } from '@/hooks/learn/useLessonRun';
import { useOpenLesson } from '@/hooks/learn/useOpenLesson';
import { Stars } from '../learn/Stars';
import { MissedQuestions } from '../quiz/MissedQuestions';
import { ResultSummary } from '../quiz/ResultSummary';
import { Button } from '../ui/Button';
import { Glow } from '../ui/Glow';
import { GradientScreen } from '../ui/GradientScreen';
import { Icon } from '../ui/Icon';
import { RoseWindow } from '../ui/RoseWindow';
import { Text } from '../ui/Text';
import { Confetti } from './Confetti';
import { MilestoneCard } from './MilestoneCard';

interface LessonResultsProps {
  run: LessonRun;
  quiz: QuizRun;
  result: LessonResult;
  onRetry: () => void;
  onReview: () => void;
}

function getOutcome(
  { score, talentsEarned }: LessonResult,
  level: number,
): 'failed' | 'replayed' | 'completed' | 'improved' {
  if (score < PASSING_SCORE) return 'failed';
  if (talentsEarned === 0) return 'replayed';
  return level === 1 ? 'completed' : 'improved';
}

export function LessonResults({ run, quiz, result, onRetry, onReview }: LessonResultsProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const goBack = useGoBack();
  const openLesson = useOpenLesson();
  const windowSize = useIsLayoutCramped() ? 120 : 210;
  const { lessonId, level } = run;
  const lesson = getLessonSummary(lessonId);
  const { index, chapterOrder } = lesson;
  const mastery = getMastery(user, lessonId);
  const outcome = getOutcome(result, level);
  const outcomeTitle = t(`lesson.results.${outcome}.title`, { level });
  const milestone = outcome === 'completed' ? findMilestone(user, lesson) : undefined;
  const currentLesson = findCurrentLesson(user);
  const hasUnlockedLesson =
    outcome === 'completed' && currentLesson !== undefined && currentLesson.index > index;

  const failedActions = (
    <>
      <Button label={t('lesson.results.retry')} variant="accent" onPress={onRetry} />
      <Button label={t('lesson.results.review')} variant="onDark" size="small" onPress={onReview} />
      <Button label={t('lesson.results.back')} variant="linkOnDark" size="small" onPress={goBack} />
    </>
  );
  const passedActions = (
    <>
      <Button label={t('lesson.results.back')} variant="accent" onPress={goBack} />
      {mastery < MAX_MASTERY && (
        <Button
          label={t('lesson.results.nextLevel', { level: mastery + 1 })}
          variant="linkOnDark"
          isLoading={openLesson.isPending}
          onPress={() => openLesson.mutate({ lessonId, level: mastery + 1 })}
        />
      )}
    </>
  );

  return (
    <>
      <GradientScreen footer={outcome === 'failed' ? failedActions : passedActions}>
        {outcome !== 'failed' && (
          <Glow size={windowSize}>
            <RoseWindow
              size={windowSize}
              masteryByLessonId={user.masteryByLessonId}
              highlightedIndex={outcome === 'replayed' ? undefined : index}
            />
          </Glow>
        )}
        <Stars mastery={mastery} size={36} isOnDark />
        <ResultSummary
          title={
            milestone ? t(`lesson.milestones.${milestone}.title`, { order: chapterOrder }) : outcomeTitle
          }
          message={milestone ? outcomeTitle : t(`lesson.results.${outcome}.message`)}
          score={result.score}
          talentsEarned={result.talentsEarned}
        />
        {milestone && <MilestoneCard milestone={milestone} chapterOrder={chapterOrder} />}
        {hasUnlockedLesson && (
          <View className="flex-row items-center gap-2">
            <Icon icon={LockOpen} color="onDarkAccent" size={18} />
            <Text color="onDarkAccent" className="shrink">
              {t('lesson.results.unlocked', { title: currentLesson.title })}
            </Text>
          </View>
        )}
        <MissedQuestions
          questions={quiz.questions.filter(({ id }) => result.missedQuestionIds.includes(id))}
        />
      </GradientScreen>
      {milestone && <Confetti />}
    </>
  );
}
