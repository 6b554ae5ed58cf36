import { reportMemberCallable } from '@ambo/core/reports/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { useConductReasons } from '@/hooks/reports/useConductReasons';
import { callFunction } from '@/services/firebase/callFunction';
import { ReportSheet } from './ReportSheet';

interface ReportMemberSheetProps {
  groupId: string;
  userId: string;
  displayName: string;
  onClose: () => void;
}

export function ReportMemberSheet({
  groupId,
  userId,
  displayName,
  onClose,
}: ReportMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { functions } = useSession();
  return (
    <ReportSheet
      title={t('reports.reportMember', { name: displayName })}
      message={t('reports.recipients')}
      reasons={useConductReasons()}
      onSubmit={(report) => callFunction(functions, reportMemberCallable, { ...report, groupId, userId })}
      onClose={onClose}
    />
  );
}
