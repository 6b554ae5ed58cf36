import type { Announcement } from '@ambo/core/announcements/announcement';
import { ANNOUNCEMENT_LIMITS, announcementFormSchema } from '@ambo/core/announcements/callables';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorExit } from '@/components/events/EditorExit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ScreenBody } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSaveAnnouncement } from '@/hooks/announcements/useAnnouncementMutations';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';

interface AnnouncementEditorProps {
  groupId: string;
  /** The announcement to edit. Without it, the form posts a new one. */
  stored?: Announcement;
}

export function AnnouncementEditor({ groupId, stored }: AnnouncementEditorProps): ReactNode {
  const { t } = useTranslation();
  const { title = '', body = '', pinned = false } = stored ?? {};
  const { control, handleSubmit, formState } = useSchemaForm(announcementFormSchema, { title, body, pinned });
  const { field: pinnedField } = useController({ control, name: 'pinned' });
  const save = useSaveAnnouncement(groupId, stored?.id);

  return (
    <ScreenBody>
      <FormField
        control={control}
        name="title"
        label={t('announcements.form.title')}
        characterLimit={ANNOUNCEMENT_LIMITS.title}
      />
      <FormField
        control={control}
        name="body"
        label={t('announcements.form.body')}
        characterLimit={ANNOUNCEMENT_LIMITS.body}
        multiline
      />
      <Card>
        <SwitchRow
          icon={Pin}
          title={t('announcements.form.pin')}
          subtitle={t('announcements.form.pinHint')}
          isOn={pinnedField.value}
          onChange={pinnedField.onChange}
        />
      </Card>
      <Button
        label={t(stored ? 'common.save' : 'announcements.form.post')}
        isLoading={save.isPending}
        onPress={handleSubmit((form) => save.mutate(form))}
      />
      {!stored && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('announcements.form.postHint')}
        </Text>
      )}
      <EditorExit isDirty={formState.isDirty} isSaved={save.isSuccess} />
    </ScreenBody>
  );
}
