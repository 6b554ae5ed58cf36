import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestDeletion } from '@/hooks/deletion/useRequestDeletion';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Asks twice. Each step mounts its own sheet, so that a double tap cannot answer both. */
export function DeletionConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'review' | 'final'>('review');
  const deletion = useRequestDeletion();

  return (
    <ConfirmSheet
      key={step}
      title={t(`deletion.confirm.${step}.title`)}
      message={t(`deletion.confirm.${step}.message`)}
      confirmLabel={t(`deletion.confirm.${step}.action`)}
      cancelLabel={t(deletion.isPending ? 'common.close' : 'deletion.confirm.keep')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() =>
        step === 'review' ? setStep('final') : deletion.mutate(undefined, { onSettled: onClose })
      }
      onClose={onClose}
    />
  );
}
