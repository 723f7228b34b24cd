import { isDeepStrictEqual } from 'node:util';
import type { ClubRename, Site, SiteTheme, ThemeChange } from '@equestrian/core/api/sites';
import { clubPath } from '@equestrian/core/sites/addresses';
import { eq, getTableColumns } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { organisations } from '../../database/schema/organisations';
import { clubAddresses, sites } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { requireAdmin } from '../../policies/organisers';
import { requireEditor } from '../../policies/sites';
import { Refusal } from '../../refusal';
import { transact, type Context, type Work } from '../context';
import { requirePictures, themePictures } from './fileUse';
import { editSite, revise } from './revisions';

const FIRST_THEME: SiteTheme = {
  layout: 'classic',
  brand: '#1f5c46',
  accent: '#d9a441',
  logoId: null,
  bannerId: null,
  tagline: '',
  welcome: '',
  address: '',
  contacts: [],
  sponsors: [],
};

export async function openSite({ db }: Work, orgId: string): Promise<void> {
  await db.insert(sites).values({ orgId, theme: FIRST_THEME });
}

/** False if another club has that slug or ever had it: links to that club must never lead to this one. */
export async function claimSlug({ db }: Work, orgId: string, slug: string): Promise<boolean> {
  await db.insert(clubAddresses).values({ slug, orgId }).onConflictDoNothing();
  return theRow(await db.select().from(clubAddresses).where(eq(clubAddresses.slug, slug))).orgId === orgId;
}

export async function readSite({ db, config }: Context, account: Account, orgId: string): Promise<Site> {
  await requireEditor(db, account, orgId);
  const { id, slug, name } = organisations;
  const site = theRow(
    await db
      .select({ ...getTableColumns(sites), id, slug, name, changedBy: users.name })
      .from(sites)
      .innerJoin(organisations, eq(id, sites.orgId))
      .leftJoin(users, eq(users.id, sites.changedBy))
      .where(eq(id, orgId)),
  );
  return { ...site, url: config.publicUrl + clubPath(site.slug) };
}

export function saveTheme(context: Context, account: Account, orgId: string, change: ThemeChange): Promise<Site> {
  const { theme, revision } = change;
  return editSite(context, account, orgId, async (work, site) => {
    if (!isDeepStrictEqual(site.theme, theme)) {
      const next = await revise(work, account, site, revision);
      await requirePictures(work, orgId, 'theme', themePictures(theme));
      await work.db
        .update(sites)
        .set({ ...next, theme })
        .where(eq(sites.orgId, orgId));
    }
    return readSite(work, account, orgId);
  });
}

export function renameClub(context: Context, account: Account, orgId: string, rename: ClubRename): Promise<Site> {
  return transact(context, async (work) => {
    await requireAdmin(work.db, account, orgId);
    if (!(await claimSlug(work, orgId, rename.slug))) {
      const message = 'Another club has that address, or once had it. Choose another.';
      throw new Refusal(409, 'address-taken', message, { slug: message });
    }
    await work.db.update(organisations).set(rename).where(eq(organisations.id, orgId));
    return readSite(work, account, orgId);
  });
}
