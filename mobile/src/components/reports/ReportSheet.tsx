import { MAX_REPORT_NOTE_LENGTH, reportNoteSchema } from '@ambo/core/reports/report';
import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { showToast } from '@/services/device/toast';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { RadioGroup } from '../ui/RadioGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const noteFormSchema = z.object({ note: reportNoteSchema });

interface ReportSheetProps<Reason> {
  title: string;
  /** Says who receives the report. */
  message?: string;
  reasons: { value: Reason; label: string }[];
  /** When it resolves, the sheet thanks the user and closes. When it rejects, the sheet shows why. */
  onSubmit: (report: { reason: Reason; note: string }) => Promise<unknown>;
  onClose: () => void;
}

export function ReportSheet<Reason extends string>(props: ReportSheetProps<Reason>): ReactNode {
  const { title, message, reasons, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason>();
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { note: '' });
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit, meta: { isErrorHandled: true } });
  const errorMessage = useErrorMessage(error);

  function handleSuccess(): void {
    showToast(t('reports.sent'));
    onClose();
  }

  const submitReport = handleSubmit(({ note }) => {
    if (reason) mutate({ reason, note }, { onSuccess: handleSuccess });
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {message ? (
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      ) : null}
      <RadioGroup label={t('reports.reason')} options={reasons} selectedValue={reason} onSelect={setReason} />
      <FormField
        isInSheet
        control={control}
        name="note"
        label={t('reports.note')}
        characterLimit={MAX_REPORT_NOTE_LENGTH}
      />
      {error && <Notice icon={CloudAlert} tone="danger" message={errorMessage} />}
      <Button
        label={t('reports.send')}
        isDisabled={!reason}
        isLoading={isPending}
        onPress={() => void submitReport()}
      />
    </Sheet>
  );
}
