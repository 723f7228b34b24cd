import * as z from 'zod';

/** Raise this, and convert older values in `decode`, whenever a stored shape changes. */
const FORMAT = 1;

const Envelope = z.object({ format: z.literal(FORMAT), value: z.unknown() });

export const encode = (value: unknown): string => JSON.stringify({ format: FORMAT, value });

/** Throws for damaged text, and for a format that a newer version of the app wrote. */
export function decode<Value>(schema: z.ZodType<Value>, text: string): Value {
  return schema.parse(Envelope.parse(JSON.parse(text)).value);
}

/**
 * An API type, checked only for the list that it must hold. The API's own limits may tighten
 * in an update, and that must not make a stored sheet unreadable.
 */
export function storedWith<Value>(list: keyof Value & string): z.ZodType<Value> {
  return z.custom<Value>((value) => Array.isArray((value as Record<string, unknown> | null | undefined)?.[list]));
}
