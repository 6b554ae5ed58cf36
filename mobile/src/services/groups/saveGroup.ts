import { createGroupCallable, updateGroupCallable } from '@ambo/core/groups/callables';
import type { GroupForm } from '@ambo/core/groups/groupForm';
import { callFunction } from '../firebase/callFunction';
import type { MediaFile, MediaStore } from '../media/mediaStore';
import type { Session } from '../session/session';
import { addOwnMembership, getGroupDetails } from './groupCache';

export interface GroupDraft {
  groupId: string;
  form: GroupForm;
  /** `null` removes the group's image, and `undefined` leaves it. */
  image: MediaFile | null | undefined;
}

export interface SaveResult {
  hasUploadFailed: boolean;
}

/** A failed upload does not stop the save, which then leaves the group's image as it is. */
async function saveWithImage(
  mediaStore: MediaStore,
  image: GroupDraft['image'],
  save: (imageField: { imageUrl?: string | null }) => Promise<void>,
): Promise<SaveResult> {
  const imageUrl = image && (await mediaStore.upload(image).catch(() => undefined));
  try {
    // A callable encodes `undefined` as `null`, which would remove the image.
    await save(imageUrl === undefined ? {} : { imageUrl });
  } catch (error) {
    // If this fails too, the server's daily job erases the upload.
    if (imageUrl) void Promise.allSettled([mediaStore.remove(imageUrl)]);
    throw error;
  }
  return { hasUploadFailed: Boolean(image) && !imageUrl };
}

export function createGroup(
  session: Session,
  mediaStore: MediaStore,
  { groupId, form, image }: GroupDraft,
): Promise<SaveResult> {
  return saveWithImage(mediaStore, image, async ({ imageUrl = null }) => {
    const { group, membership } = await callFunction(session.functions, createGroupCallable, {
      groupId,
      ...form,
      imageUrl,
    });
    await session.cache.put(getGroupDetails(groupId), group);
    await addOwnMembership(session, membership);
  });
}

export function updateGroup(
  session: Session,
  mediaStore: MediaStore,
  { groupId, form, image }: GroupDraft,
): Promise<SaveResult> {
  return saveWithImage(mediaStore, image, async (imageField) => {
    const { imageUrl } = await callFunction(session.functions, updateGroupCallable, {
      groupId,
      ...form,
      ...imageField,
    });
    await session.cache.update(getGroupDetails(groupId), groupId, (group) => ({
      ...group,
      ...form,
      imageUrl,
    }));
  });
}
