import { idSchema } from '@ambo/core/common/schemas';
import type { Response } from 'express';
import type { Context } from '../runtime/definitions';

// An image never changes. The CDN's shorter lifetime bounds how long a deleted one is served.
const CACHE_CONTROL = 'public, max-age=31536000, s-maxage=3600, immutable';

/** Answers `GET /images/{imageId}`. The random id is the only credential. */
export async function sendImage({ db }: Context, imageId: string, response: Response): Promise<void> {
  const image = idSchema.safeParse(imageId).success ? await db.doc(`images/${imageId}`).get() : null;
  if (!image?.exists) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': 'image/jpeg',
      'Cache-Control': CACHE_CONTROL,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(image.get('bytes'));
}
