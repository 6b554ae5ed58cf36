import { randomUUID } from 'node:crypto';
import { AppError } from '@ambo/core/common/errors';
import { uploadImageCallable } from '@ambo/core/groups/image';
import { requireUser } from '../account/requireUser';
import { defineCallable } from '../runtime/definitions';
import { checkRateLimit } from '../runtime/rateLimit';
import { getImageUrl } from './imageDocuments';

const UPLOAD_LIMIT = { action: 'uploadImage', maxPerDay: 30 };
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const uploadImage = defineCallable(uploadImageCallable, (context, { base64 }) => {
  const { db, uid, now } = context;
  const bytes = Buffer.from(base64, 'base64');
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('invalid-input', 'base64 does not decode to a JPEG');
  }
  const imageId = randomUUID();

  return db.runTransaction(async (transaction) => {
    requireUser(await transaction.get(db.doc(`users/${uid}`)));
    const countUse = await checkRateLimit(transaction, context, UPLOAD_LIMIT);
    countUse();
    transaction.create(db.doc(`images/${imageId}`), { userId: uid, groupId: null, bytes, createdAt: now });
    return { url: getImageUrl(context, imageId) };
  });
});
