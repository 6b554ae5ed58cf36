import { getLessonSummary } from '@ambo/core/learn/catalog';
import { type Assignment, isNewDueTimePast } from '@ambo/core/study/assignment';
import { type AssignmentForm, MAX_ASSIGNMENT_NOTE_LENGTH } from '@ambo/core/study/callables';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAssignment } from '@/hooks/study/useAssignmentMutations';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DateTimeField } from '../ui/DateTimeField';
import { FormField } from '../ui/FormField';
import { ListRow } from '../ui/ListRow';
import { ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { LessonBadge } from './LessonBadge';

interface AssignmentFormViewProps {
  form: UseFormReturn<AssignmentForm>;
  groupId: string;
  lessonId: string;
  /** The assignment being edited, whose lesson cannot change. */
  stored: Assignment | undefined;
  onChangeLesson: () => void;
  onSaved: () => void;
}

export function AssignmentFormView(props: AssignmentFormViewProps): ReactNode {
  const { form, groupId, lessonId, stored, onChangeLesson, onSaved } = props;
  const { t } = useTranslation();
  const save = useSaveAssignment(groupId, lessonId, stored);
  const { field: dueAt, fieldState: dueAtState } = useController({ control: form.control, name: 'dueAt' });
  const lesson = getLessonSummary(lessonId);

  const submitForm = form.handleSubmit((values) => {
    if (isNewDueTimePast(values.dueAt, new Date(), stored?.dueAt))
      form.setError('dueAt', { message: 'errors.event-in-past' });
    else save.mutate(values, { onSuccess: onSaved });
  });

  return (
    <ScreenBody>
      <Card>
        <ListRow
          leading={<LessonBadge lesson={lesson} />}
          title={lesson.title}
          subtitle={lesson.summary}
          onPress={stored ? undefined : onChangeLesson}
        />
      </Card>
      <DateTimeField
        label={t('study.form.due')}
        value={new Date(dueAt.value)}
        errorKey={dueAtState.error?.message}
        onChange={(date) => dueAt.onChange(date.getTime())}
      />
      <FormField
        control={form.control}
        name="note"
        label={t('study.form.note')}
        placeholder={t('study.form.noteExample')}
        multiline
        characterLimit={MAX_ASSIGNMENT_NOTE_LENGTH}
      />
      <Button
        label={t(stored ? 'common.save' : 'study.form.submit')}
        isLoading={save.isPending}
        onPress={() => void submitForm()}
      />
      {!stored && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('study.form.explanation')}
        </Text>
      )}
    </ScreenBody>
  );
}
