import { type Callable, getDeployedName } from '@ambo/core/common/callable';
import { AppError, errorCodeSchema } from '@ambo/core/common/errors';
import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod/v3';

const DEFAULT_TIMEOUT_MS = 20_000;

const refusalSchema = z.object({ message: z.string(), details: z.object({ code: errorCodeSchema }) });

/**
 * Calls a callable and parses its result. Rejects with the server's `AppError` after a refusal, and
 * with the code `offline` when the server gave no verdict.
 */
export async function callFunction<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  functions: Functions,
  callable: Callable<Input, Output>,
  input: z.input<Input>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Output>> {
  const call = httpsCallable(functions, getDeployedName(callable.name), { timeout: timeoutMs });
  const response = await call(input).catch((error: unknown) => {
    const refusal = refusalSchema.safeParse(error).data;
    if (refusal) throw new AppError(refusal.details.code, refusal.message);
    throw new AppError('offline', `${callable.name} gave no answer`, { cause: error });
  });
  return callable.output.parse(response.data);
}
