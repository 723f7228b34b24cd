import { randomInt, randomUUID } from 'node:crypto';
import type { NewOrganisation, Organisation } from '@equestrian/core/api/organisations';
import { slugify } from '@equestrian/core/text/slug';
import { theRow } from '../../database/queries';
import { memberships, organisations } from '../../database/schema/organisations';
import type { Account } from '../../policies/actor';
import { transact, type Context } from '../context';
import { claimSlug, openSite } from '../clubSites/theme';

export function createOrganisation(
  context: Context,
  account: Account,
  details: NewOrganisation,
): Promise<Organisation> {
  const id = randomUUID();
  const base = slugify(details.name) || details.type;
  return transact(context, async (work) => {
    let slug = base;
    while (!(await claimSlug(work, id, slug))) slug = `${base}-${randomInt(1000, 10_000)}`;
    const row = { ...details, id, slug, abn: details.abn || null };
    const organisation = theRow(await work.db.insert(organisations).values(row).returning());
    await work.db.insert(memberships).values({ userId: account.userId, orgId: id, role: 'admin' });
    await openSite(work, id);
    return organisation;
  });
}
