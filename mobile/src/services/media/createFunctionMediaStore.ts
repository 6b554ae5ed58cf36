import { removeImageCallable, uploadImageCallable } from '@ambo/core/groups/image';
import { callFunction } from '../firebase/callFunction';
import type { FirebaseClients } from '../firebase/firebaseClients';
import type { MediaStore } from './mediaStore';

export function createFunctionMediaStore({ functions }: FirebaseClients): MediaStore {
  return {
    upload: async ({ base64 }) => (await callFunction(functions, uploadImageCallable, { base64 })).url,
    remove: async (url) => void (await callFunction(functions, removeImageCallable, { url })),
  };
}
