import type { PushSender } from '../../functions/src/push/pushSender';
import type { BackendAddress } from '../backendAddress';

export function createFakePushSender(address: BackendAddress): PushSender {
  return { address };
}
