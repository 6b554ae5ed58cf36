import {
  type DefaultValues,
  type FieldValues,
  get,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

/** Each field gets its first issue. `@hookform/resolvers` would bundle react-hook-form a second time. */
function createResolver<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Parsed> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const { path, code, message } of result.error.issues) {
      // An issue with no path still needs an entry, or the form would submit.
      const fieldName = path.join('.') || 'form';
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}

/** A form validated by a schema from `core`. A field shows its error once it has been left. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  return useForm({ resolver: createResolver(schema), mode: 'onTouched', defaultValues });
}
