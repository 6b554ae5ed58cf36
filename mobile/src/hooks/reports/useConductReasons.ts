import { type ConductReason, conductReasonSchema } from '@ambo/core/reports/report';
import { useTranslation } from 'react-i18next';

export function useConductReasons(): { value: ConductReason; label: string }[] {
  const { t } = useTranslation();
  return conductReasonSchema.options.map((value) => ({ value, label: t(`reports.reasons.${value}`) }));
}
