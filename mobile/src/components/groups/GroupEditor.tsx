import type { Group } from '@ambo/core/groups/group';
import {
  groupFormSchema,
  MAX_GROUP_DESCRIPTION_LENGTH,
  MAX_GROUP_NAME_LENGTH,
} from '@ambo/core/groups/groupForm';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useSaveGroup } from '@/hooks/groups/useSaveGroup';
import type { GroupDraft, SaveResult } from '@/services/groups/saveGroup';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Header } from '../ui/Header';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Notice } from '../ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '../ui/Screen';
import { GroupImageField } from './GroupImageField';
import { GroupTypePicker } from './GroupTypePicker';

interface GroupEditorProps {
  mode: 'create' | 'update';
  group: Pick<Group, 'id' | 'name' | 'type' | 'description' | 'imageUrl'>;
  /** Runs once the screen can close without asking. */
  onSaved: (result: SaveResult) => void;
}

export function GroupEditor({ mode, group, onSaved }: GroupEditorProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { save, isSaving, result } = useSaveGroup(mode);
  const [image, setImage] = useState<GroupDraft['image']>();
  const { name, type, description } = group;
  const { control, handleSubmit, formState } = useSchemaForm(groupFormSchema, { name, type, description });
  const { field: typeField } = useController({ control, name: 'type' });
  const imageUrl = image === undefined ? group.imageUrl : (image?.uri ?? null);
  const hasChanges = formState.isDirty || imageUrl !== group.imageUrl;
  const isCreating = mode === 'create';
  const submitForm = handleSubmit((form) => save({ groupId: group.id, form, image }));

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (result) handleSaved(result);
  }, [result]);

  return (
    <Screen>
      <Header title={t(isCreating ? 'groups.create' : 'groups.form.editTitle')} />
      <ScreenBody>
        <GroupImageField group={{ ...group, type: typeField.value, imageUrl }} onChange={setImage} />
        <FormField
          control={control}
          name="name"
          label={t('groups.form.name')}
          placeholder={t('groups.form.namePlaceholder')}
          characterLimit={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <GroupTypePicker selectedType={typeField.value} onSelect={typeField.onChange} />
        <FormField
          multiline
          control={control}
          name="description"
          label={t('groups.form.description')}
          hint={t('groups.form.descriptionHint')}
          characterLimit={MAX_GROUP_DESCRIPTION_LENGTH}
        />
        {isCreating && <Notice icon={ShieldCheck} message={t('groups.form.privacy')} />}
      </ScreenBody>
      <ScreenFooter>
        {!isOnline && <Notice icon={WifiOff} message={t('groups.form.offline')} />}
        <Button
          label={t(isCreating ? 'groups.form.create' : 'common.save')}
          isLoading={isSaving}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      {hasChanges && !result && <LeaveGuard />}
    </Screen>
  );
}
