import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import type { MediaStore } from '@/services/media/mediaStore';

export function createFakeMediaStore(firebase: FirebaseClients): MediaStore {
  return { firebase };
}
