import { AppError } from '@ambo/core/common/errors';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { DEFINITIONS } from '../features';
import type { ServerServices } from '../services';
import { createContext } from './createContext';
import type { Context, Definition } from './definitions';

function createFunction(definition: Definition, services: ServerServices): unknown {
  const options = definition.getOptions?.(services) ?? {};
  const getContext = (): Context => createContext(services, new Date());

  switch (definition.kind) {
    case 'callable':
      return onCall(options, async ({ auth, data }) => {
        try {
          return await definition.handle({ ...getContext(), uid: auth?.uid }, data);
        } catch (error) {
          if (!(error instanceof AppError)) throw error;
          throw new HttpsError('failed-precondition', error.message, { code: error.code });
        }
      });
    case 'job':
      return onSchedule({ ...options, schedule: definition.schedule, timeZone: 'UTC' }, () =>
        definition.run(getContext()),
      );
    case 'endpoint':
      return onRequest(options, (request, response) => definition.handle(getContext(), request, response));
    case 'trigger': {
      const triggerOptions = { ...options, document: definition.document, retry: true };
      return definition.event === 'created'
        ? onDocumentCreated(triggerOptions, ({ params, data }) =>
            definition.handle(getContext(), { params, before: undefined, after: data }),
          )
        : onDocumentWritten(triggerOptions, async ({ params, data }) => {
            // The emulator also reports the deletion of a missing document. A handler that calls
            // `recursiveDelete` on its own document would then trigger itself without end.
            if (!data?.before.exists && !data?.after.exists) return;
            await definition.handle(getContext(), { params, before: data.before, after: data.after });
          });
    }
  }
}

/** Wraps every definition as a Cloud Function, under the definition's exported name. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, definition]) => [name, createFunction(definition, services)]),
  );
}
