import { messageSchema } from '@ambo/core/chat/message';
import { z } from 'zod/v3';
import type { CacheCollection } from '../storage/cache';

/** The id of the only document in the `recentPage`, `olderUnreadCount` and `draft` collections. */
export const SINGLETON_ID = 'current';

/** Lists are newest first. One document, so that a snapshot replaces the page atomically. */
const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  /** Own messages that the server has accepted and that the listener has yet to deliver. */
  acknowledgedMessages: z.array(messageSchema),
  hasOlderMessages: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** The latest of a group's markers is the user's read position. */
const readMarkerSchema = z.object({
  source: z.enum(['membership', 'server', 'device']),
  lastReadAt: z.number(),
});
export type ReadMarker = z.infer<typeof readMarkerSchema>;

/** The number of messages between `lastReadAt` and the recent page. */
const olderUnreadCountSchema = z.object({ lastReadAt: z.number(), count: z.number() });

const draftSchema = z.object({ text: z.string(), replyToId: z.string().nullable() });
export type Draft = z.infer<typeof draftSchema>;

const memberNameSchema = z.object({
  userId: z.string(),
  /** `null` when the server says that the membership is missing. */
  displayName: z.string().nullable(),
  isLeader: z.boolean(),
  fetchedAt: z.number(),
});

function defineGroupCollection<Schema extends z.ZodTypeAny>(
  name: string,
  schema: Schema,
  getId: (value: z.output<Schema>) => string = () => SINGLETON_ID,
): (groupId: string) => CacheCollection<z.output<Schema>> {
  return (groupId) => ({ path: `groups/${groupId}/${name}`, schema, getId });
}

export const getRecentPageCache = defineGroupCollection('recentPage', messagePageSchema);
export const getReadMarkerCache = defineGroupCollection(
  'readMarkers',
  readMarkerSchema,
  ({ source }) => source,
);
export const getOlderUnreadCache = defineGroupCollection('olderUnreadCount', olderUnreadCountSchema);
export const getDraftCache = defineGroupCollection('draft', draftSchema);
export const getMemberNameCache = defineGroupCollection(
  'memberNames',
  memberNameSchema,
  ({ userId }) => userId,
);
