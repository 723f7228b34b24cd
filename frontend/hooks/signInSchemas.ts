import type { input, output } from 'zod';
import { loadDeferred, type Deferred } from '../loadDeferred';
import type { FormSchema } from './useWriteForm';

type Schemas = Deferred['accountSchemas'];

/** The named zod schema, fetched when first needed so that zod does not delay Sign in. */
export function signInSchema<Name extends keyof Schemas>(
  name: Name,
): FormSchema<input<Schemas[Name]>, output<Schemas[Name]>> {
  const validate = (value: unknown): Promise<unknown> =>
    loadDeferred().then(
      ({ accountSchemas }) => accountSchemas[name]['~standard'].validate(value),
      // The server checks with the same schema.
      () => ({ value }),
    );
  return { '~standard': { version: 1, vendor: 'zod', validate: validate as never } };
}
