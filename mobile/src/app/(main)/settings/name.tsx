import { nameFormSchema } from '@ambo/core/profile/callables';
import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useRenameUser } from '@/hooks/profile/useRenameUser';

export default function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { displayName } = useUser();
  const { mutate: renameUser, isPending, isSuccess } = useRenameUser();
  const { control, handleSubmit, formState } = useSchemaForm(nameFormSchema, { displayName });
  const submit = handleSubmit((form) => renameUser(form));

  // The screen closes after the render that unmounts the guard.
  useEffect(() => {
    if (isSuccess) router.dismissTo('/profile');
  }, [isSuccess, router]);

  return (
    <Screen>
      <Header title={t('profile.name.title')} />
      <ScreenBody>
        <DisplayNameField
          control={control}
          name="displayName"
          autoFocus
          onSubmitEditing={() => void submit()}
        />
        <Button
          label={t('common.save')}
          isLoading={isPending}
          isDisabled={!formState.isDirty}
          onPress={() => void submit()}
        />
      </ScreenBody>
      {formState.isDirty && !isSuccess && <LeaveGuard />}
    </Screen>
  );
}
