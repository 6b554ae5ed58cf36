import type { Push } from '@/services/push/push';
import type { BackendAddress } from '../backendAddress';

export function createFakePush(address: BackendAddress): Push {
  return { address };
}
