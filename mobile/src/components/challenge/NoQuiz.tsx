import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/app/useGoBack';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

interface NoQuizProps {
  screenTitle: string;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Says why there are no questions to answer. */
export function NoQuiz({ screenTitle, ...emptyState }: NoQuizProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen>
      <Header title={screenTitle} />
      <EmptyState {...emptyState}>
        <Button label={t('lesson.results.back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
