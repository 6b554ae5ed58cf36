import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupEditor } from '@/components/groups/GroupEditor';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { showErrorToast, showToast } from '@/services/device/toast';

export default function EditGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { group, isLeader } = useCurrentGroup();
  if (!isLeader) return <Redirect href={`/group/${group.id}/manage`} />;

  return (
    <GroupEditor
      mode="update"
      group={group}
      onSaved={({ hasUploadFailed }) => {
        if (hasUploadFailed) showErrorToast(t('groups.form.savedWithoutImage'));
        else showToast(t('groups.form.saved'));
        goBack();
      }}
    />
  );
}
