import { getLessonSummary } from '@ambo/core/learn/catalog';
import { getCardId } from '@ambo/core/learn/lesson';
import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { OpenedLesson } from '@/hooks/learn/useLessonRun';
import { ReportMistakeButton } from '../learn/ReportMistakeButton';
import { Button } from '../ui/Button';
import { Entrance } from '../ui/Entrance';
import { IconButton } from '../ui/IconButton';
import { Screen, ScreenFooter } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { LessonCardView } from './LessonCardView';
import { StepHeader } from './StepHeader';

interface LessonCardsProps extends OpenedLesson {
  onShowCard: (cardIndex: number) => void;
  onStartQuiz: () => void;
}

export function LessonCards({ lesson, run, onShowCard, onStartQuiz }: LessonCardsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { title, chapterOrder } = getLessonSummary(lesson.id);
  const lastIndex = lesson.cards.length - 1;
  // A correction may have removed the card that the learner had reached.
  const cardIndex = Math.min(run.cardIndex, lastIndex);
  const card = lesson.cards[cardIndex];

  /** Pushed, so that the lesson stays on the stack and its leave question is not asked. */
  function askAngel(): void {
    router.push({ pathname: '/angel', params: { lessonId: lesson.id, cardTitle: card?.title } });
  }

  return (
    <Screen>
      <StepHeader stepIndex={cardIndex} stepCount={lesson.cards.length} />
      <ScrollView key={cardIndex} contentContainerClassName="gap-3 px-5 py-3">
        <View className="flex-row items-center gap-2">
          <SectionLabel className="flex-1">{t('lesson.heading', { title, level: run.level })}</SectionLabel>
          <ReportMistakeButton kind="card" contentId={getCardId(lesson.id, cardIndex)} />
        </View>
        <Entrance>{card && <LessonCardView card={card} chapterOrder={chapterOrder} />}</Entrance>
        <Button label={t('lesson.askAngel')} icon={Feather} variant="link" size="small" onPress={askAngel} />
        {run.level > 1 && cardIndex < lastIndex && (
          <Button label={t('lesson.skipToQuiz')} variant="link" size="small" onPress={onStartQuiz} />
        )}
      </ScrollView>
      <ScreenFooter>
        <View className="flex-row gap-2">
          {cardIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('lesson.previousCard')}
              onPress={() => onShowCard(cardIndex - 1)}
              className="w-14 rounded-2xl border border-border bg-surface"
            />
          )}
          <Button
            label={t(cardIndex < lastIndex ? 'common.continue' : 'lesson.startQuiz')}
            onPress={cardIndex < lastIndex ? () => onShowCard(cardIndex + 1) : onStartQuiz}
            className="flex-1"
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
