import { useRouter } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function MissingAssignment({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState icon={GraduationCap} title={t('study.missing.title')} message={t('study.missing.message')}>
      <Button
        label={t('study.missing.action')}
        onPress={() => router.dismissTo(`/group/${groupId}?tab=study`)}
      />
    </EmptyState>
  );
}
