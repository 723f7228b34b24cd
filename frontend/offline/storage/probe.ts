import type { Device } from '../ports';

/** Room for a few sheets, so that a nearly full device fails here and not in the middle of a test. */
const TRIAL = 'x'.repeat(50_000);

export async function isWritable({ storage, newId }: Device): Promise<boolean> {
  const key = `judging/trial/${newId()}`;
  try {
    await storage.replace(key, null, TRIAL);
    const readBack = await storage.read(key);
    await storage.remove(key);
    return readBack === TRIAL;
  } catch {
    return false;
  }
}
