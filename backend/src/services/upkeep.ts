import { lt } from 'drizzle-orm';
import { attempts, emailSecrets } from '../database/schema/accounts';
import { sessions, tabletCodes } from '../database/schema/sessions';
import { siteVisits } from '../database/schema/sites';
import { timestamp, type Context } from './context';

export async function removeExpired(context: Context): Promise<void> {
  for (const table of [attempts, emailSecrets, tabletCodes, siteVisits, sessions]) {
    await context.db.delete(table).where(lt(table.expiresAt, timestamp(context)));
  }
}
