import type { Signature } from '@equestrian/core/api/sheets';
import * as z from 'zod';
import { SIGNER_PREFIX } from '../storage/keys';
import { SheetJudge } from './record';

/** A judge took the tablet, or with a `path` drew a signature. Never changed, so earlier sheets keep theirs. */
export const Signer = z.object({
  id: z.string(),
  folderId: z.string(),
  order: z.number(),
  judge: SheetJudge,
  path: z.string().nullable(),
});
export type Signer = z.infer<typeof Signer>;

export const signerKey = (id: string): string => SIGNER_PREFIX + id;

export function latestFirst(signers: Signer[], folderId: string): Signer[] {
  return signers.filter((signer) => signer.folderId === folderId).sort((a, b) => b.order - a.order);
}

export const sameJudge = (a: SheetJudge, b: SheetJudge): boolean =>
  a.id === b.id && (a.id !== null || a.name === b.name);

export function signatureOf(signer: Signer | undefined): Signature | null {
  return signer?.path ? { id: signer.id, path: signer.path } : null;
}
