import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementEditor } from '@/components/announcements/AnnouncementEditor';
import { EditorScreen } from '@/components/events/EditorScreen';
import { ItemState } from '@/components/events/ItemState';
import { useAnnouncement } from '@/hooks/announcements/useAnnouncements';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

function StoredAnnouncementEditor({ groupId, id }: { groupId: string; id: string }): ReactNode {
  const query = useAnnouncement(groupId, id);
  return (
    <ItemState query={query}>
      {(stored) => <AnnouncementEditor groupId={groupId} stored={stored} />}
    </ItemState>
  );
}

/** Edits the announcement `editId`, or posts a new one. */
export default function AnnouncementEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { group } = useCurrentGroup();
  const { editId } = useLocalSearchParams<{ editId?: string }>();
  return (
    <EditorScreen title={t(editId ? 'announcements.edit' : 'announcements.new')}>
      {editId ? (
        <StoredAnnouncementEditor groupId={group.id} id={editId} />
      ) : (
        <AnnouncementEditor groupId={group.id} />
      )}
    </EditorScreen>
  );
}
