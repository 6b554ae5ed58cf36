import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod/v3';
import { DEFINITIONS } from '../../functions/src/features';
import { createContext } from '../../functions/src/runtime/createContext';
import { createFunctions } from '../../functions/src/runtime/createFunctions';
import { readBackendAddress } from '../backendAddress';
import { bareCallable } from './bareCallable';
import { createDevServerServices } from './devServerServices';
import { retryClosedTransactions } from './retryClosedTransactions';

initializeApp();
retryClosedTransactions();

const services = createDevServerServices(readBackendAddress());
const jobRequestSchema = z.object({ jobName: z.string(), now: z.coerce.date() });

const runJob = onRequest({ timeoutSeconds: 300 }, async (request, response) => {
  const { jobName, now } = jobRequestSchema.parse(request.body);
  const definition = DEFINITIONS[jobName];
  if (definition?.kind !== 'job') {
    response.status(404).send(`No job is named "${jobName}"`);
    return;
  }
  await definition.run(createContext(services, now));
  response.sendStatus(204);
});

export const ambo = { ...createFunctions(services), runJob, bareCallable };
