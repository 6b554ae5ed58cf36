import { AppError } from '@ambo/core/common/errors';
import type { FirebaseClients } from '@/services/firebase/firebaseClients';
import { createFunctionMediaStore } from '@/services/media/createFunctionMediaStore';
import type { MediaStore } from '@/services/media/mediaStore';

/** Keeps images in the emulators, or fails every upload if `isFailing` is set. */
export function createFakeMediaStore(firebase: FirebaseClients, { isFailing = false } = {}): MediaStore {
  const store = createFunctionMediaStore(firebase);
  if (!isFailing) return store;
  return {
    ...store,
    upload: () => Promise.reject(new AppError('offline', 'The fake media store is set to fail')),
  };
}
