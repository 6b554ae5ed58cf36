import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';

export const MAX_IMAGE_BYTES = 200 * 1024;
/** The longest base64 text that decodes to at most `MAX_IMAGE_BYTES`. */
export const MAX_IMAGE_BASE64_LENGTH = 4 * Math.floor(MAX_IMAGE_BYTES / 3);

export const imageUrlSchema = z.string().max(500);

export const uploadImageCallable = {
  name: 'uploadImage',
  input: z.object({ base64: z.string().max(MAX_IMAGE_BASE64_LENGTH) }).strict(),
  output: z.object({ url: imageUrlSchema }),
};

export const removeImageCallable = {
  name: 'removeImage',
  input: z.object({ url: imageUrlSchema }).strict(),
  output: emptySchema,
};
