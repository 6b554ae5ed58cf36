import type { Callable } from '@ambo/core/common/callable';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import type { Response } from 'express';
import type { z } from 'zod/v3';
import { AppError } from '@ambo/core/common/errors';
import type { ServerServices } from '../services';

/** Everything that a handler may depend on. Handlers never read the clock themselves. */
export interface Context {
  db: Firestore;
  auth: Auth;
  now: Date;
  services: ServerServices;
}

export interface UserContext extends Context {
  uid: string;
}

export interface DocumentChange {
  /** The wildcards of the trigger's document path. */
  params: Record<string, string>;
  before: DocumentSnapshot | undefined;
  after: DocumentSnapshot | undefined;
}

interface RuntimeOptions {
  /** Deployment options, such as `timeoutSeconds` or the `secrets` of the services in use. */
  getOptions?: (services: ServerServices) => Pick<GlobalOptions, 'secrets' | 'timeoutSeconds' | 'memory'>;
}

export interface CallableDefinition<Result = unknown> extends RuntimeOptions {
  kind: 'callable';
  handle: (context: Context & { uid: string | undefined }, data: unknown) => Promise<Result>;
}

export interface JobDefinition extends RuntimeOptions {
  kind: 'job';
  schedule: string;
  run: (context: Context) => Promise<void>;
}

export interface TriggerDefinition extends RuntimeOptions {
  kind: 'trigger';
  event: 'created' | 'written';
  document: string;
  /** Runs at least once for each change, in any order, and again after a failure. */
  handle: (context: Context, change: DocumentChange) => Promise<void>;
}

export interface EndpointDefinition extends RuntimeOptions {
  kind: 'endpoint';
  handle: (context: Context, request: Request, response: Response) => Promise<void> | void;
}

export type Definition = CallableDefinition | JobDefinition | TriggerDefinition | EndpointDefinition;

/** A callable that needs no sign-in. Its input is parsed before `handle` runs. */
export function definePublicCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  callable: Callable<Input, Output>,
  handle: (
    context: Context & { uid: string | undefined },
    input: z.output<Input>,
  ) => Promise<z.output<Output>>,
  options: RuntimeOptions = {},
): CallableDefinition<z.output<Output>> {
  return {
    ...options,
    kind: 'callable',
    handle: async (context, data) => {
      const parsed = callable.input.safeParse(data);
      if (!parsed.success) {
        const problems = parsed.error.issues.map(({ path, code }) => `${path.join('.')}: ${code}`);
        throw new AppError('invalid-input', `Invalid ${callable.name} input (${problems.join('; ')})`);
      }
      return handle(context, parsed.data);
    },
  };
}

/** A callable for signed-in users. The handler checks the account's state with `requireUser`. */
export function defineCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  callable: Callable<Input, Output>,
  handle: (context: UserContext, input: z.output<Input>) => Promise<z.output<Output>>,
  options: RuntimeOptions = {},
): CallableDefinition<z.output<Output>> {
  return definePublicCallable(
    callable,
    ({ uid, ...context }, input) => {
      if (!uid) throw new AppError('unauthenticated', `${callable.name} requires a signed-in user`);
      return handle({ ...context, uid }, input);
    },
    options,
  );
}
