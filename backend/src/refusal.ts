/** A request that we turn down, worded for the person who reads it. */
export class Refusal extends Error {
  constructor(
    readonly status: 401 | 403 | 404 | 409 | 413 | 422 | 429,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also for a record that exists but is not the caller's to know about. */
export const notFound = (what: string): Refusal => new Refusal(404, 'not-found', `We can't find that ${what}.`);
export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);
export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
export const invalid = (field: string, message: string): Refusal =>
  new Refusal(422, 'invalid', message, { [field]: message });

export function found<Row>([row]: Row[], what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
