import { join } from 'node:path';
import { SECOND } from '@equestrian/core/time/durations';
import { lock } from 'proper-lockfile';
import { StartError } from '../startError';

const STALE_AFTER_SECONDS = 15;

/** Two processes on one embedded database lose half their commits. Waits out the lock of one that was killed. */
export async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  try {
    return await lock(dataDir, {
      lockfilePath: join(dataDir, 'in-use.lock'),
      stale: STALE_AFTER_SECONDS * SECOND,
      update: SECOND,
      retries: { retries: STALE_AFTER_SECONDS + 3, factor: 1, minTimeout: SECOND },
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new StartError(`Another server is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`);
  }
}
