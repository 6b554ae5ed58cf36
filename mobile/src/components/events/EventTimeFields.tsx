import type { EventForm } from '@ambo/core/events/callables';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';

/** Moving the start moves the end with it, so that the duration stays. */
export function EventTimeFields({ form }: { form: UseFormReturn<EventForm> }): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control: form.control, name: 'startsAt' });
  const end = useController({ control: form.control, name: 'endsAt' });

  function setTimes(startsAt: number, endsAt: number): void {
    form.setValue('startsAt', startsAt, { shouldDirty: true });
    form.setValue('endsAt', endsAt, { shouldDirty: true });
    void form.trigger(['startsAt', 'endsAt']);
  }

  return (
    <>
      <DateTimeField
        label={t('events.form.start')}
        value={new Date(start.field.value)}
        minimumDate={startOfDay(Math.min(Date.now(), start.field.value))}
        errorKey={start.fieldState.error?.message}
        onChange={(date) => setTimes(date.getTime(), date.getTime() + end.field.value - start.field.value)}
      />
      <DateTimeField
        label={t('events.form.end')}
        value={new Date(end.field.value)}
        minimumDate={startOfDay(start.field.value)}
        errorKey={end.fieldState.error?.message}
        onChange={(date) => setTimes(start.field.value, date.getTime())}
      />
    </>
  );
}
