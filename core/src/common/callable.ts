import { z } from 'zod/v3';

/** The functions entry exports one group, so a deployed name is `ambo-<name>`. */
export function getDeployedName(functionName: string): string {
  return `ambo-${functionName}`;
}

/** The contract of a callable, shared by the phone and the server. */
export interface Callable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny> {
  name: string;
  input: Input;
  output: Output;
}

export const emptySchema = z.object({}).strict();
