import { EVENT_LIMITS, type EventForm, eventFormSchema } from '@ambo/core/events/callables';
import type { GroupEvent } from '@ambo/core/events/event';
import { isStartAllowed } from '@ambo/core/events/schedule';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useSaveEvent } from '@/hooks/events/useEventMutations';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EditorExit } from './EditorExit';
import { EventTimeFields } from './EventTimeFields';

const REMINDER_OFFSETS = [null, 60, 1440] as const;

interface EventEditorProps {
  groupId: string;
  initialValues: EventForm;
  /** The event to edit. Without it, the form creates a new one. */
  stored?: GroupEvent;
}

export function EventEditor({ groupId, initialValues, stored }: EventEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(eventFormSchema, initialValues);
  const { control, formState } = form;
  const { field: reminderField } = useController({ control, name: 'reminderOffsetMin' });
  const save = useSaveEvent(groupId, stored?.id);

  function submitForm(values: EventForm): void {
    if (isStartAllowed(values.startsAt, stored?.startsAt, new Date())) save.mutate(values);
    else form.setError('startsAt', { message: 'errors.event-in-past' });
  }

  return (
    <>
      <ScreenBody>
        <FormField
          control={control}
          name="title"
          label={t('events.form.title')}
          characterLimit={EVENT_LIMITS.title}
        />
        <EventTimeFields form={form} />
        <FormField
          control={control}
          name="place"
          label={t('events.form.place')}
          characterLimit={EVENT_LIMITS.place}
        />
        <FormField
          control={control}
          name="description"
          label={t('events.form.description')}
          characterLimit={EVENT_LIMITS.description}
          multiline
        />
        <View className="gap-1.5">
          <Text variant="secondaryStrong">{t('events.form.reminder')}</Text>
          <ChoiceRow
            label={t('events.form.reminder')}
            options={REMINDER_OFFSETS.map((value) => ({
              value,
              label: t(`events.form.offsets.${value ?? 'none'}`),
            }))}
            selectedValue={reminderField.value}
            onSelect={reminderField.onChange}
          />
          <Text variant="caption" color="textMuted">
            {t('events.form.reminderHint')}
          </Text>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t(stored ? 'common.save' : 'events.form.create')}
          isLoading={save.isPending}
          onPress={form.handleSubmit(submitForm)}
        />
      </ScreenFooter>
      <EditorExit isDirty={formState.isDirty} isSaved={save.isSuccess} />
    </>
  );
}
