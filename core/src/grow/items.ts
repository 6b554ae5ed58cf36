import { z } from 'zod/v3';
import { idSchema, instantSchema } from '../common/schemas';

const itemSchema = z.object({
  id: idSchema,
  source: z.string(),
  title: z.string(),
  publishedAt: instantSchema,
});
export type FeedItem = z.output<typeof itemSchema>;

export const newsItemSchema = itemSchema.extend({ url: z.string(), imageUrl: z.string().nullable() });
export type NewsItem = z.output<typeof newsItemSchema>;

export const videoItemSchema = itemSchema.extend({
  embedUrl: z.string(),
  thumbnailUrl: z.string(),
  isShort: z.boolean(),
});
export type VideoItem = z.output<typeof videoItemSchema>;
