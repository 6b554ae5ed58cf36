import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupEditor } from '@/components/groups/GroupEditor';
import { usePushPrompt } from '@/hooks/push/usePushPrompt';
import { showErrorToast } from '@/services/device/toast';

export default function CreateGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const promptForPush = usePushPrompt();
  const [groupId] = useState(randomUUID);

  return (
    <GroupEditor
      mode="create"
      group={{ id: groupId, name: '', type: 'parish', description: '', imageUrl: null }}
      onSaved={({ hasUploadFailed }) => {
        if (hasUploadFailed) showErrorToast(t('groups.form.createdWithoutImage'));
        router.replace(`/group/${groupId}`);
        promptForPush('groupCreated');
      }}
    />
  );
}
