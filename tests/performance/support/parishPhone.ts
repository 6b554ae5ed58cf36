import { signInWithCredential } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { createTestCredential } from '../../../dev/app/testCredential';
import { createPhone } from '../../support/phone';
import type { AccountSize } from './accountSizes';
import { connectAs, createParishLeader } from './parishProject';

/** A signed-in phone whose Firestore is the project of `size`, reached through `firestorePort`. */
export async function createParishPhone(size: AccountSize, firestorePort?: number) {
  const { uid, loginId } = await createParishLeader(size);
  const phone = await createPhone();
  const { createServices } = phone;
  await signInWithCredential((await createServices()).firebase.auth, createTestCredential(loginId));
  let firestore;
  phone.createServices = async () => {
    if (firestore) await terminate(firestore);
    firestore = connectAs(size, uid, firestorePort);
    const services = await createServices();
    return { ...services, firebase: { ...services.firebase, firestore } };
  };
  return { phone, uid };
}
