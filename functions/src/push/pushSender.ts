import type { PushToken } from '@ambo/core/push/push';
import type { GlobalOptions } from 'firebase-functions/options';

export interface PushMessage {
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/group/<id>?tab=events`. */
  route: string;
  /** A later push with the same id replaces this one on the phone. */
  collapseId: string;
  /** How long the channel keeps the push for a phone that is offline. */
  timeToLiveMs: number;
}

/** A token in neither list was accepted, or refused for a reason that a retry would not change. */
export interface PushResult {
  /** Token values that the channel no longer knows. */
  deadTokens: string[];
  /** Token values whose send failed for a transient reason. */
  retryableTokens: string[];
}

export interface PushSender {
  /** The secrets that a function must bind in order to call `send`. */
  secrets: GlobalOptions['secrets'];
  send: (tokens: PushToken[], message: PushMessage) => Promise<PushResult>;
}
