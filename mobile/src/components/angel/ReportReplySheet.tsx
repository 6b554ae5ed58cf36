import { replyReportReasonSchema, reportAngelReplyCallable } from '@ambo/core/angel/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { callFunction } from '@/services/firebase/callFunction';
import { ReportSheet } from '../reports/ReportSheet';

export function ReportReplySheet({
  questionId,
  onClose,
}: {
  questionId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { functions } = useSession();
  return (
    <ReportSheet
      title={t('angel.report.title')}
      message={t('angel.report.message')}
      reasons={replyReportReasonSchema.options.map((value) => ({
        value,
        label: t(`angel.report.reasons.${value}`),
      }))}
      onSubmit={(report) => callFunction(functions, reportAngelReplyCallable, { ...report, questionId })}
      onClose={onClose}
    />
  );
}
