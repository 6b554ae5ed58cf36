import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form validated by a schema from `core`. A field shows its error once it has been left. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  return useForm({
    resolver: standardSchemaResolver<Values, unknown, Parsed>(schema),
    mode: 'onTouched',
    defaultValues,
  });
}
