import { z } from 'zod/v3';
import { displayNameSchema } from '../account/displayName';
import { userSchema } from '../account/user';

export const nameFormSchema = z.object({ displayName: displayNameSchema }).strict();
export type NameForm = z.infer<typeof nameFormSchema>;

export const renameUserCallable = {
  name: 'renameUser',
  input: nameFormSchema,
  output: userSchema.pick({ displayName: true }),
};
