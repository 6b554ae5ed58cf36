import { z } from 'zod/v3';

export const themeSchema = z.enum(['system', 'light', 'dark']);
export const textSizeSchema = z.enum(['default', 'large', 'larger', 'largest']);
export type TextSize = z.infer<typeof textSizeSchema>;

export const appearanceSchema = z.object({ theme: themeSchema, textSize: textSizeSchema });
export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = { theme: 'system', textSize: 'default' };

export const notificationKindSchema = z.enum([
  'reminders',
  'announcements',
  'events',
  'membership',
  'chat',
  'assignments',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The fields of `users/{uid}` that the rules let the owner write. */
export const preferencesSchema = appearanceSchema.extend({
  disabledNotificationKinds: z.array(notificationKindSchema).default([]),
  mutedGroupIds: z.array(z.string()).default([]),
  blockedUserIds: z.array(z.string()).default([]),
  /** The language model provider that the user agreed to send Angel messages to. */
  angelConsentProvider: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
