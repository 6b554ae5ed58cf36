import { randomUUID } from 'expo-crypto';
import type { Push, PushPermission, ReceivedPush } from '@/services/push/push';
import { type BackendAddress, getDevServerUrl } from '../backendAddress';

const POLL_INTERVAL_MS = 1000;
/** The browser preview keeps a granted token across reloads. Elsewhere it lasts as long as the fake. */
const STORAGE_KEY = 'fakePushToken';

export interface FakePush extends Push {
  token: string;
  permission: PushPermission;
  /** What the user answers in the system's dialog. */
  dialogAnswer: PushPermission;
  /** Taps a system notification. While the app is closed, the tap waits for its launch. */
  tapNotification: (route: string) => void;
}

/** Polls the dev server's push inbox while notifications are allowed. */
export function createFakePush(address: BackendAddress): FakePush {
  const storedToken = globalThis.localStorage?.getItem(STORAGE_KEY);
  let receivedCount = 0;
  let pendingRoute: string | undefined;
  let openListener: ((route: string) => void) | undefined;

  async function fetchNewPushes(): Promise<ReceivedPush[]> {
    if (push.permission !== 'granted') return [];
    // An unreachable inbox is a phone without a connection: its pushes arrive later.
    const inbox: ReceivedPush[] = await fetch(`${getDevServerUrl(address)}/push/${push.token}`)
      .then((response) => response.json())
      .catch(() => []);
    const newPushes = inbox.slice(receivedCount);
    receivedCount += newPushes.length;
    return newPushes;
  }

  const push: FakePush = {
    token: storedToken ?? randomUUID(),
    permission: storedToken ? 'granted' : 'undetermined',
    dialogAnswer: 'granted',
    getPermission: async () => push.permission,
    requestPermission: async () => {
      if (push.permission === 'undetermined') push.permission = push.dialogAnswer;
      if (push.permission === 'granted') globalThis.localStorage?.setItem(STORAGE_KEY, push.token);
      return push.permission;
    },
    getToken: async () => ({ platform: 'android', value: push.token }),
    onTokenChange: () => () => {},
    onReceive: (listener) => {
      const timer = setInterval(async () => (await fetchNewPushes()).forEach(listener), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    onOpen: (listener) => {
      openListener = listener;
      if (pendingRoute) listener(pendingRoute);
      pendingRoute = undefined;
      return () => (openListener = undefined);
    },
    tapNotification: (route) => {
      if (openListener) openListener(route);
      else pendingRoute = route;
    },
  };
  // Pushes from before a reload were already shown.
  void fetchNewPushes();
  return push;
}
