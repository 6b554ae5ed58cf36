import type { Question } from '@ambo/core/learn/lesson';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATES = {
  idle: { className: 'border-border bg-surface', color: 'text' },
  selected: { className: 'border-primary bg-accent-muted', color: 'text' },
  correct: { className: 'border-success bg-success-muted', color: 'success' },
  incorrect: { className: 'border-danger bg-danger-muted', color: 'danger' },
} as const;

interface AnswerOptionProps extends Pick<ViewProps, 'onLayout'> {
  question: Question;
  option: string;
  selection: string[];
  isChecked: boolean;
  onPress: () => void;
}

function getState({ question, option, selection, isChecked }: AnswerOptionProps): keyof typeof STATES {
  const isSelected = selection.includes(option);
  if (!isChecked) return isSelected ? 'selected' : 'idle';
  if (question.type === 'order') {
    return selection.indexOf(option) === question.answer.indexOf(option) ? 'correct' : 'incorrect';
  }
  if (question.answer.includes(option)) return 'correct';
  return isSelected ? 'incorrect' : 'idle';
}

export function AnswerOption(props: AnswerOptionProps): ReactNode {
  const { question, option, selection, isChecked, onPress, onLayout } = props;
  const { t } = useTranslation();
  const state = getState(props);
  const position = selection.indexOf(option) + 1;
  const isSelected = position > 0;
  const isOrdered = question.type === 'order';
  const allowsSeveral = isOrdered || question.type === 'multi';
  const name = isOrdered && isSelected ? t('quiz.option.position', { option, position }) : option;
  return (
    <Touchable
      role={allowsSeveral ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={
        state === 'correct' || state === 'incorrect' ? t(`quiz.option.${state}`, { option: name }) : name
      }
      disabled={isChecked}
      onPress={onPress}
      onLayout={onLayout}
      className={`min-h-14 max-w-full flex-row items-center gap-3 rounded-2xl border-2 border-b-4 px-4 py-3 ${STATES[state].className}`}
    >
      {allowsSeveral && (
        <View
          className={`size-7 items-center justify-center border-2 ${isOrdered ? 'rounded-full' : 'rounded-lg'} ${isSelected ? 'border-primary bg-primary' : 'border-border-strong'}`}
        >
          {isSelected && !isOrdered && <Icon icon={Check} color="onPrimary" size={18} />}
          {isSelected && isOrdered && (
            <Text variant="secondaryStrong" color="onPrimary" maxScale={1}>
              {position}
            </Text>
          )}
        </View>
      )}
      <Text color={STATES[state].color} className="shrink grow">
        {option}
      </Text>
      {state === 'correct' && <Icon icon={CircleCheck} color="success" />}
      {state === 'incorrect' && <Icon icon={X} color="danger" />}
    </Touchable>
  );
}
