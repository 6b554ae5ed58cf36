import type { Assignment } from '@ambo/core/study/assignment';
import { MIN_PARTICIPANT_COUNT } from '@ambo/core/study/summary';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSummaries } from '@/hooks/study/useAssignments';
import { QuestionReview } from '../quiz/MissedQuestions';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function SummaryQuestions({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={useSummaries(assignment)} skeleton={<SkeletonBlock className="h-36 rounded-card" />}>
      {([summary]) =>
        summary?.questions.length === 0 ? (
          <Text>{t('study.summary.noQuestions')}</Text>
        ) : (
          summary?.questions.map((question) => <QuestionReview key={question.id} question={question} />)
        )
      }
    </QueryState>
  );
}

export function MissedSummary({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { summaryStatus } = assignment;
  return (
    <View className="gap-2.5">
      <SectionLabel>{t('study.summary.title')}</SectionLabel>
      {summaryStatus === 'ready' && <SummaryQuestions assignment={assignment} />}
      <Notice
        icon={summaryStatus === 'pending' ? Hourglass : ShieldCheck}
        message={t(`study.summary.notes.${summaryStatus}`, { minimum: MIN_PARTICIPANT_COUNT })}
      />
    </View>
  );
}
