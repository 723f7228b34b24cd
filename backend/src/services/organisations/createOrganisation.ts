import { randomInt } from 'node:crypto';
import type { NewOrganisation, Organisation } from '@equestrian/core/api/organisations';
import { slugify } from '@equestrian/core/text/slug';
import { memberships, organisations } from '../../database/schema/organisations';
import type { Account } from '../../policies/actor';
import { transact, type Context } from '../context';

export function createOrganisation(
  context: Context,
  account: Account,
  details: NewOrganisation,
): Promise<Organisation> {
  const base = slugify(details.name) || details.type;
  return transact(context, async ({ db }) => {
    for (let slug = base; ; slug = `${base}-${randomInt(1000, 10_000)}`) {
      const row = { ...details, slug, abn: details.abn || null };
      const [organisation] = await db.insert(organisations).values(row).onConflictDoNothing().returning();
      if (!organisation) continue;
      await db.insert(memberships).values({ userId: account.userId, orgId: organisation.id, role: 'admin' });
      return organisation;
    }
  });
}
