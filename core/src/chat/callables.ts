import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';
import { idSchema } from '../common/schemas';

/** A leader deletes any member's message. */
export const removeMessageCallable = {
  name: 'removeMessage',
  input: z.object({ groupId: idSchema, messageId: idSchema }).strict(),
  output: emptySchema,
};
