import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../services';
import type { Context } from './definitions';

export function createContext(services: ServerServices, now: Date): Context {
  return { db: getFirestore(), auth: getAuth(), now, services };
}
