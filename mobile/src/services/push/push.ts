import type { PushToken } from '@ambo/core/push/push';

/** `undetermined` means that the system would still show its dialog; `denied` that it would not. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface ReceivedPush {
  title: string;
  body: string;
  route: string;
}

/** The phone's push channel. Each `on…` function returns its unsubscribe function. */
export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<PushToken>;
  onTokenChange: (listener: (token: PushToken) => void) => () => void;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive: (listener: (push: ReceivedPush) => void) => () => void;
  /** Reports each tap on a system notification once, the one that launched the app included. */
  onOpen: (listener: (route: string) => void) => () => void;
}
