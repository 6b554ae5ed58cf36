import { z } from 'zod/v3';

/** A schema that parses untrusted data into `Value`. */
export type Parser<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** A Firestore document id or a client-generated id. It can never alter a document path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A calendar date as `YYYY-MM-DD`. Such strings sort in date order. */
export const daySchema = z.string().date();

const timestampSchema = z.custom<{ toMillis: () => number }>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Epoch milliseconds, parsed from a number or from a Firestore `Timestamp` of either SDK. */
export const instantSchema = z.union([
  z.number(),
  timestampSchema.transform((timestamp) => timestamp.toMillis()),
]);

/** An IANA zone name. Only the server resolves it, because Hermes cannot do so reliably. */
export const timeZoneSchema = z.string().min(1).max(64);
