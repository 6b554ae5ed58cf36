import { ANDROID_CHANNEL_ID, pushDataSchema, type PushToken, pushTokenSchema } from '@ambo/core/push/push';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  type DevicePushToken,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { en } from '@/locales/en';
import type { Push, PushPermission } from './push';

/** Android reports the status `denied` before it has ever asked, so `canAskAgain` decides. */
function convertPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertToken({ type, data }: DevicePushToken): PushToken {
  return pushTokenSchema.parse({ platform: type, value: data });
}

/** Android 13 shows its permission dialog only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: en.push.channelName,
    importance: AndroidImportance.HIGH,
  });
}

export function createNativePush(): Push {
  let lastOpenedKey: string | undefined;

  // In the foreground the app shows its own banner. Android cannot list a push without a second one.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: Platform.OS === 'ios',
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannel();
      return convertPermission(await requestPermissionsAsync());
    },
    getToken: async () => {
      await createAndroidChannel();
      return convertToken(await getDevicePushTokenAsync());
    },
    onTokenChange: (listener) => {
      const subscription = addPushTokenListener((token) => listener(convertToken(token)));
      return () => subscription.remove();
    },
    onReceive: (listener) => {
      const subscription = addNotificationReceivedListener(({ request: { content } }) => {
        const { data } = pushDataSchema.safeParse(content.data);
        if (data) listener({ title: content.title ?? '', body: content.body ?? '', route: data.route });
      });
      return () => subscription.remove();
    },
    onOpen: (listener) => {
      function handleResponse({ notification: { request, date } }: NotificationResponse): void {
        clearLastNotificationResponse();
        // The launching tap can arrive both ways. Pushes that share a collapse id share an identifier.
        const key = `${request.identifier}/${date}`;
        const { data } = pushDataSchema.safeParse(request.content.data);
        if (data && key !== lastOpenedKey) listener(data.route);
        lastOpenedKey = key;
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
