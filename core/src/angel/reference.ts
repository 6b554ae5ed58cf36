import { z } from 'zod/v3';
import { idSchema } from '../common/schemas';
import { citationsSchema, lessonIdSchema } from '../learn/lesson';

/** An element of the array in `content/reference/<lessonId>.json`. */
export const referenceEntrySchema = citationsSchema.extend({
  id: idSchema,
  title: z.string().min(1),
  text: z.string().min(1),
  keywords: z.array(z.string().min(1)).min(1),
  lessonId: lessonIdSchema,
});
export type ReferenceEntry = z.infer<typeof referenceEntrySchema>;

/** An entry as the Library shows it. */
export const libraryEntrySchema = referenceEntrySchema.omit({ keywords: true });
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;
