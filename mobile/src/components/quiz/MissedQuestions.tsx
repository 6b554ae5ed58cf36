import type { Question } from '@ambo/core/learn/lesson';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function QuestionReview({ question }: { question: Question }): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <Text variant="bodyStrong">{question.prompt}</Text>
      {question.answer.map((option, index) => (
        <View key={option} className="flex-row items-center gap-2">
          <Icon icon={Check} color="success" size={16} />
          <Text variant="secondaryStrong" color="success" className="flex-1">
            {question.type === 'order' ? `${index + 1}. ${option}` : option}
          </Text>
        </View>
      ))}
      <Text variant="secondary" color="textMuted">
        {question.explanation}
      </Text>
    </Card>
  );
}

/** For a results screen, on the header gradient. */
export function MissedQuestions({ questions }: { questions: Question[] }): ReactNode {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  return (
    <View className="gap-2.5 self-stretch pt-2">
      <Text role="heading" variant="captionStrong" color="onDarkMuted" className="uppercase tracking-wider">
        {t('quiz.missed')}
      </Text>
      {questions.map((question) => (
        <QuestionReview key={question.id} question={question} />
      ))}
    </View>
  );
}
