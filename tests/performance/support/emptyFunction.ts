import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

initializeApp();

export const emptyFunction = onCall(() => getFirestore().databaseId);
