import { z } from 'zod/v3';
import { emptySchema } from '../common/callable';

export const ANDROID_CHANNEL_ID = 'groups';

/** An APNs token on iOS or an FCM token on Android. An APNs token becomes part of a request path. */
export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  value: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The data that travels with a push. `route` is a path inside the app, never a URL. */
export const pushDataSchema = z.object({ route: z.string().regex(/^\/(?!\/)/) });

export const pushRegistrationSchema = z.object({ token: pushTokenSchema, isEnabled: z.boolean() }).strict();
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const setPushTokenCallable = {
  name: 'setPushToken',
  input: pushRegistrationSchema,
  output: emptySchema,
};
