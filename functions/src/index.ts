import { initializeApp } from 'firebase-admin/app';
import { productionServices } from './productionServices';
import { createFunctions } from './runtime/createFunctions';

initializeApp();

export const ambo = createFunctions(productionServices);
