import { joinRequestFormSchema, MAX_REQUEST_NOTE_LENGTH } from '@ambo/core/groups/groupForm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/account/useUser';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useRequestToJoin } from '@/hooks/groups/useInvites';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { LeaveGuard } from '../ui/LeaveGuard';

export function JoinRequestForm({ rawCode }: { rawCode: string }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const request = useRequestToJoin(rawCode);
  const { control, handleSubmit, formState } = useSchemaForm(joinRequestFormSchema, { note: '' });
  const submitForm = handleSubmit(({ note }) => request.mutate(note));

  return (
    <>
      <FormField
        multiline
        control={control}
        name="note"
        label={t('groups.preview.note')}
        hint={t('groups.preview.noteHint', { name: displayName })}
        characterLimit={MAX_REQUEST_NOTE_LENGTH}
      />
      <Button
        label={t('groups.preview.request')}
        isLoading={request.isPending}
        onPress={() => void submitForm()}
        className="mt-auto"
      />
      {formState.isDirty && <LeaveGuard />}
    </>
  );
}
