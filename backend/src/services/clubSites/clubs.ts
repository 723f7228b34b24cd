import type { Page } from '@equestrian/core/api/common';
import type { Organisation } from '@equestrian/core/api/organisations';
import type { Club, ClubSearch, SiteTheme } from '@equestrian/core/api/sites';
import { clubPath } from '@equestrian/core/sites/addresses';
import { eq, sql, type SQL } from 'drizzle-orm';
import { contains } from '../../database/queries';
import { organisations } from '../../database/schema/organisations';
import { clubAddresses, sites } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { standingOf } from '../../policies/sites';
import { found } from '../../refusal';
import type { Context } from '../context';
import { page, type Pageable } from '../paging';

/** What a club's pages are drawn from. */
export type SiteOwner = Pick<Organisation, 'id' | 'slug' | 'name' | 'type' | 'timezone'> & { theme: SiteTheme };

const { id, slug, name, type, timezone } = organisations;
const OWNER = { id, slug, name, type, timezone, theme: sites.theme };

/** Matches the club that has this slug now or once had it. */
const knownAs = (anySlug: string): SQL =>
  sql`${id} = (select ${clubAddresses.orgId} from ${clubAddresses} where ${clubAddresses.slug} = ${anySlug.toLowerCase()})`;

export async function findOwner({ db }: Context, by: { slug: string } | { id: string }): Promise<SiteOwner> {
  const where = 'slug' in by ? knownAs(by.slug) : eq(id, by.id);
  return found(await db.select(OWNER).from(organisations).innerJoin(sites, eq(sites.orgId, id)).where(where), 'club');
}

type ClubRow = SiteOwner & Pick<Club, 'standing'>;

function clubsWhere({ db }: Context, account: Account, where: SQL | undefined): Pageable<ClubRow> {
  return db
    .select({ ...OWNER, standing: standingOf(account.userId, id) })
    .from(organisations)
    .innerJoin(sites, eq(sites.orgId, id))
    .where(where)
    .orderBy(sql`lower(${name})`, id);
}

function toClub({ theme: { tagline, brand, logoId }, ...club }: ClubRow): Club {
  return { ...club, tagline, brand, logoUrl: logoId && clubPath(club.slug, `/files/${logoId}?small`) };
}

export async function searchClubs(
  context: Context,
  account: Account,
  { q, ...query }: ClubSearch,
): Promise<Page<Club>> {
  const { items, next } = await page(clubsWhere(context, account, q ? contains(name, q) : undefined), query);
  return { items: items.map(toClub), next };
}

export async function readClub(context: Context, account: Account, anySlug: string): Promise<Club> {
  return toClub(found(await clubsWhere(context, account, knownAs(anySlug)), 'club'));
}
