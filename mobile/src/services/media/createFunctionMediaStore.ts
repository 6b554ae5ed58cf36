import type { FirebaseClients } from '../firebase/firebaseClients';
import type { MediaStore } from './mediaStore';

export function createFunctionMediaStore(firebase: FirebaseClients): MediaStore {
  return { firebase };
}
