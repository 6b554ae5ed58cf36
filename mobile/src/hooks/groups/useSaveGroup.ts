import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { createGroup, type GroupDraft, type SaveResult, updateGroup } from '@/services/groups/saveGroup';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';

export interface GroupSaver {
  save: (draft: GroupDraft) => void;
  isSaving: boolean;
  /** Set once the group is saved. */
  result: SaveResult | undefined;
}

export function useSaveGroup(mode: 'create' | 'update'): GroupSaver {
  const session = useSession();
  const { mediaStore } = useServices();
  // The second tap of a double tap can arrive before the button is disabled.
  const hasStarted = useRef(false);
  const { mutate, isIdle, isError, data } = useMutation({
    mutationFn: (draft: GroupDraft) =>
      (mode === 'create' ? createGroup : updateGroup)(session, mediaStore, draft),
    onError: () => void (hasStarted.current = false),
  });

  function save(draft: GroupDraft): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate(draft);
  }

  return { save, isSaving: !isIdle && !isError, result: data };
}
