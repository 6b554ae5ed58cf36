import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createContext } from '../../../functions/src/runtime/createContext';
import { type BackendAddress, PROJECT_ID } from '../../backendAddress';
import { createDevServerServices } from '../../functions/devServerServices';
import { seedAngel } from './seedAngel';
import { seedChat } from './seedChat';
import { seedEvents } from './seedEvents';
import { seedFriends } from './seedFriends';
import { seedGroups } from './seedGroups';
import { seedGrow } from './seedGrow';
import { seedStudy } from './seedStudy';
import { seedUsers } from './seedUsers';

const SEEDS = [seedUsers, seedGroups, seedChat, seedEvents, seedStudy, seedFriends, seedAngel, seedGrow];

/** Fills the emulators that `startBackend` started with sample data. */
export async function seedBackend(address: BackendAddress): Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID });
  const context = createContext(createDevServerServices(address), new Date());
  for (const seed of SEEDS) await seed(context);
  await deleteApp(app);
}
