import { gradeAnswer } from '@ambo/core/learn/grading';
import { BLANK_MARKER, type Question } from '@ambo/core/learn/lesson';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useRevealAnswer } from '@/hooks/quiz/useRevealAnswer';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOption } from './AnswerOption';

/** Longer prompts use the smaller title, so that the options stay in view. */
const MAX_LARGE_PROMPT_LENGTH = 70;

interface QuestionStepProps {
  question: Question;
  /** Set once the answer has been checked. */
  checkedSelection: string[] | undefined;
  isLast: boolean;
  onCheck: (selection: string[]) => void;
  onContinue: () => void;
}

function toggleOption({ type }: Question, selection: string[], option: string): string[] {
  if (type !== 'multi' && type !== 'order') return [option];
  return selection.includes(option)
    ? selection.filter((selected) => selected !== option)
    : [...selection, option];
}

export function QuestionStep({
  question,
  checkedSelection,
  isLast,
  onCheck,
  onContinue,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(checkedSelection ?? []);
  const reveal = useRevealAnswer(checkedSelection !== undefined);
  const isComplete =
    question.type === 'order' ? selection.length === question.options.length : selection.length > 0;
  const isCorrect = gradeAnswer(question, selection);
  const [textBeforeBlank, textAfterBlank] = question.prompt.split(BLANK_MARKER);
  const promptStyle = {
    variant: question.prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'title',
    maxScale: 1.4,
  } as const;

  function checkAnswer(): void {
    void notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility(
      `${t(isCorrect ? 'quiz.correct' : 'quiz.incorrect')}. ${question.explanation}`,
    );
    onCheck(selection);
  }

  return (
    <>
      <ScrollView
        ref={reveal.scrollView}
        onLayout={reveal.onViewportLayout}
        contentContainerClassName="gap-3 px-5 py-3"
      >
        <SectionLabel>{t(`quiz.instructions.${question.type}`)}</SectionLabel>
        <Text role="heading" {...promptStyle}>
          {textBeforeBlank}
          {textAfterBlank !== undefined && (
            <Text color="accentText" className={selection[0] ? 'underline' : ''} {...promptStyle}>
              {selection[0] ?? BLANK_MARKER}
            </Text>
          )}
          {textAfterBlank}
        </Text>
        <View
          onLayout={reveal.onOptionsLayout}
          className={`gap-2.5 pt-2 ${question.type === 'blank' ? 'flex-row flex-wrap' : ''}`}
        >
          {question.options.map((option) => (
            <AnswerOption
              key={option}
              question={question}
              option={option}
              selection={selection}
              isChecked={checkedSelection !== undefined}
              onLayout={question.answer.includes(option) ? reveal.onRightOptionLayout : undefined}
              onPress={() => {
                void selectionAsync();
                setSelection(toggleOption(question, selection, option));
              }}
            />
          ))}
        </View>
      </ScrollView>
      {checkedSelection ? (
        <AnswerFeedback question={question} isCorrect={isCorrect} isLast={isLast} onContinue={onContinue} />
      ) : (
        <ScreenFooter>
          <Button label={t('quiz.check')} isDisabled={!isComplete} onPress={checkAnswer} />
        </ScreenFooter>
      )}
    </>
  );
}
