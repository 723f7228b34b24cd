import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Crockford's base 32, which has no I, L, O or U to misread. Eight of them hold 40 bits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newToken = (): string => randomBytes(32).toString('base64url');
export const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url');

export function newCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return `${group()}-${group()}`;
}

/** The same for a code typed in any case, with any spacing, and with letters in place of the digits they resemble. */
export function hashCode(typed: string): string {
  return sha256(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/[IL]/g, '1')
      .replaceAll('O', '0'),
  );
}
