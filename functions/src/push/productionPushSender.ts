import type { PushSender } from './pushSender';

export function createProductionPushSender(): PushSender {
  return {};
}
