import { Id } from '@equestrian/core/api/common';
import type { Device } from '../ports';
import { decode, encode } from './format';
import { DEVICE_KEY } from './keys';

/** The id only orders this device's drafts, so when storage fails a fresh one serves and no sheet is held back. */
export async function readDeviceId({ storage, newId }: Device): Promise<string> {
  const fresh = newId();
  try {
    await storage.replace(DEVICE_KEY, null, encode(fresh));
    return decode(Id, (await storage.read(DEVICE_KEY)) ?? '');
  } catch {
    return fresh;
  }
}
