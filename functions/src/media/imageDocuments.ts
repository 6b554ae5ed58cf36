import { AppError } from '@ambo/core/common/errors';
import { idSchema } from '@ambo/core/common/schemas';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context, UserContext } from '../runtime/definitions';

// A document `images/{id}` holds `userId`, `bytes`, `createdAt` and `groupId`, which is `null` until
// a group uses the image.

export function getImageUrl({ services }: Context, imageId: string): string {
  return `${services.site.getDetails().siteUrl}/images/${imageId}`;
}

/** `null` if `url` is not an address that `uploadImage` returns. */
export function findImageReference(context: Context, url: string): DocumentReference | null {
  const imageId = idSchema.safeParse(url.split('/').at(-1)).data;
  return imageId && url === getImageUrl(context, imageId) ? context.db.doc(`images/${imageId}`) : null;
}

/** The image at `url`, if the caller uploaded it and no group uses it. */
export async function findUnattachedImage(
  transaction: Transaction,
  context: UserContext,
  url: string,
): Promise<DocumentReference | null> {
  const reference = findImageReference(context, url);
  const image = reference && (await transaction.get(reference));
  return image?.get('userId') === context.uid && image.get('groupId') === null ? reference : null;
}

interface ImageChange {
  groupId: string;
  previousUrl: string | null;
  nextUrl: string | null;
}

/**
 * Returns the writes that attach the next image and delete the previous one. Any address but the
 * caller's own upload is refused, since it could report every member's IP address to its host.
 */
export async function prepareImageChange(
  transaction: Transaction,
  context: UserContext,
  { groupId, previousUrl, nextUrl }: ImageChange,
): Promise<() => void> {
  if (nextUrl === previousUrl) return () => {};
  const previousImage = previousUrl === null ? null : findImageReference(context, previousUrl);
  const nextImage = nextUrl === null ? null : await findUnattachedImage(transaction, context, nextUrl);
  if (nextUrl !== null && !nextImage)
    throw new AppError('invalid-input', 'imageUrl is not an unused upload of the caller');

  return () => {
    if (previousImage) transaction.delete(previousImage);
    if (nextImage) transaction.update(nextImage, { groupId });
  };
}
