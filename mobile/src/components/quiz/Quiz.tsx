import type { Answers } from '@ambo/core/learn/grading';
import type { Question } from '@ambo/core/learn/lesson';
import { type ReactNode, useState } from 'react';
import { StepHeader } from '../lesson/StepHeader';
import { Screen } from '../ui/Screen';
import { QuestionStep } from './QuestionStep';

interface QuizProps {
  questions: Question[];
  /** Answers from before the quiz was left. It continues at the first unanswered question. */
  initialAnswers?: Answers;
  onAnswer?: (answers: Answers) => void;
  onFinish: (answers: Answers) => void;
}

export function Quiz({ questions, initialAnswers = {}, onAnswer, onFinish }: QuizProps): ReactNode {
  const lastIndex = questions.length - 1;
  const [answers, setAnswers] = useState(initialAnswers);
  const [questionIndex, setQuestionIndex] = useState(Math.min(Object.keys(initialAnswers).length, lastIndex));
  const question = questions[questionIndex];

  function saveAnswer(questionId: string, selection: string[]): void {
    const nextAnswers = { ...answers, [questionId]: selection };
    setAnswers(nextAnswers);
    onAnswer?.(nextAnswers);
  }

  return (
    <Screen>
      <StepHeader stepIndex={questionIndex} stepCount={questions.length} />
      {question && (
        <QuestionStep
          key={question.id}
          question={question}
          checkedSelection={answers[question.id]}
          isLast={questionIndex === lastIndex}
          onCheck={(selection) => saveAnswer(question.id, selection)}
          onContinue={() =>
            questionIndex === lastIndex ? onFinish(answers) : setQuestionIndex(questionIndex + 1)
          }
        />
      )}
    </Screen>
  );
}
