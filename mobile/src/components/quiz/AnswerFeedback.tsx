import type { Question } from '@ambo/core/learn/lesson';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CitationChips } from '../learn/CitationChips';
import { ReportMistakeButton } from '../learn/ReportMistakeButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

interface AnswerFeedbackProps {
  question: Question;
  isCorrect: boolean;
  isLast: boolean;
  onContinue: () => void;
}

export function AnswerFeedback({ question, isCorrect, isLast, onContinue }: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View className={`max-h-[55%] rounded-t-3xl ${isCorrect ? 'bg-success-muted' : 'bg-danger-muted'}`}>
      <ScrollView contentContainerClassName="gap-1.5 px-5 pt-4">
        <View className="flex-row items-center gap-2">
          <Icon icon={isCorrect ? CircleCheck : Lightbulb} color={color} size={24} />
          <Text variant="headline" color={color} className="flex-1">
            {t(isCorrect ? 'quiz.correct' : 'quiz.incorrect')}
          </Text>
          <ReportMistakeButton kind="question" contentId={question.id} />
        </View>
        {!isCorrect &&
          question.type === 'order' &&
          question.answer.map((option, index) => (
            <Text key={option} variant="secondaryStrong">
              {index + 1}. {option}
            </Text>
          ))}
        <Text>{question.explanation}</Text>
        <CitationChips citations={question} />
      </ScrollView>
      <ScreenFooter>
        <Button label={t(isLast ? 'quiz.finish' : 'common.continue')} onPress={onContinue} />
      </ScreenFooter>
    </View>
  );
}
