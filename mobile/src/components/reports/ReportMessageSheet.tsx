import type { Message } from '@ambo/core/chat/message';
import { reportMessageCallable } from '@ambo/core/reports/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { useConductReasons } from '@/hooks/reports/useConductReasons';
import { callFunction } from '@/services/firebase/callFunction';
import { ReportSheet } from './ReportSheet';

export function ReportMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { functions } = useSession();
  const { groupId, id: messageId } = message;
  return (
    <ReportSheet
      title={t('reports.reportMessage')}
      message={t('reports.recipients')}
      reasons={useConductReasons()}
      onSubmit={(report) => callFunction(functions, reportMessageCallable, { ...report, groupId, messageId })}
      onClose={onClose}
    />
  );
}
