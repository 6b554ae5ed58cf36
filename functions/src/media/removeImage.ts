import { removeImageCallable } from '@ambo/core/groups/image';
import { defineCallable } from '../runtime/definitions';
import { findUnattachedImage } from './imageDocuments';

/** Leaves an image that a group uses, so it is safe after a save whose outcome is unknown. */
export const removeImage = defineCallable(removeImageCallable, (context, { url }) =>
  context.db.runTransaction(async (transaction) => {
    const image = await findUnattachedImage(transaction, context, url);
    if (image) transaction.delete(image);
    return {};
  }),
);
