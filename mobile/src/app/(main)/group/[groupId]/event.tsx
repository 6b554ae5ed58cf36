import { createEventForm, duplicateEventForm, getEventForm } from '@ambo/core/events/schedule';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/components/events/EditorScreen';
import { EventEditor } from '@/components/events/EventEditor';
import { ItemState } from '@/components/events/ItemState';
import { useEvent } from '@/hooks/events/useEvents';
import { useCurrentGroup } from '@/hooks/groups/useGroup';

interface PrefilledEditorProps {
  groupId: string;
  sourceId: string;
  isCopy: boolean;
}

function PrefilledEditor({ groupId, sourceId, isCopy }: PrefilledEditorProps): ReactNode {
  return (
    <ItemState query={useEvent(groupId, sourceId)}>
      {(event) =>
        isCopy ? (
          <EventEditor groupId={groupId} initialValues={duplicateEventForm(event, new Date())} />
        ) : (
          <EventEditor groupId={groupId} initialValues={getEventForm(event)} stored={event} />
        )
      }
    </ItemState>
  );
}

/** Edits the event `editId`, or creates one, filled in from the event `copyId` if given. */
export default function EventEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { group } = useCurrentGroup();
  const { editId, copyId } = useLocalSearchParams<{ editId?: string; copyId?: string }>();
  const sourceId = editId ?? copyId;
  return (
    <EditorScreen title={t(editId ? 'events.edit' : 'events.new')}>
      {sourceId ? (
        <PrefilledEditor groupId={group.id} sourceId={sourceId} isCopy={!editId} />
      ) : (
        <EventEditor groupId={group.id} initialValues={createEventForm(new Date())} />
      )}
    </EditorScreen>
  );
}
