import { optionalLine, type Page } from '@equestrian/core/api/common';
import type { DocumentChange, FileQuery, SiteFile, UploadQuery } from '@equestrian/core/api/siteFiles';
import { clubPath } from '@equestrian/core/sites/addresses';
import { and, arrayContains, desc, eq, or, sql, sum } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { posts, siteFiles } from '../../database/schema/sites';
import { prepareUpload } from '../../documents/uploads';
import type { Account } from '../../policies/actor';
import { requireEditor } from '../../policies/sites';
import { conflict, found } from '../../refusal';
import { newToken } from '../accounts/secrets';
import type { Context } from '../context';
import { page } from '../paging';
import { findOwner, type SiteOwner } from './clubs';
import { FILE_FACTS, findFile, previewKey, type FileFacts } from './fileAccess';
import { themePictures } from './fileUse';
import { editSite } from './revisions';

const GIGABYTES_A_CLUB = 2;

function toSiteFile(context: Context, { slug }: SiteOwner, file: FileFacts): SiteFile {
  const path = `/files/${file.id}?small&key=${previewKey(context, file)}`;
  return { ...file, previewUrl: file.kind === 'picture' ? clubPath(slug, path) : null };
}

/** "Club_rules_2027.pdf" is listed as "Club rules 2027". */
function titleFrom(fileName: string): string {
  const words = fileName.replace(/\.\w{3,4}$/, '').replaceAll('_', ' ');
  return optionalLine(120).parse(words.slice(0, 120)) || 'Untitled';
}

/** `receive` is called only once the sender is known to be an editor. */
export async function addFile(
  context: Context,
  account: Account,
  orgId: string,
  details: UploadQuery,
  receive: () => Promise<{ fileName: string; bytes: Buffer }>,
): Promise<SiteFile> {
  await requireEditor(context.db, account, orgId);
  const upload = await receive();
  const stored = await prepareUpload(details.kind, upload.bytes);
  const bytes = stored.content.length;
  return editSite(context, account, orgId, async (work) => {
    const { db } = work;
    const [held] = await db
      .select({ bytes: sum(siteFiles.bytes) })
      .from(siteFiles)
      .where(eq(siteFiles.orgId, orgId));
    if (Number(held?.bytes) + bytes > GIGABYTES_A_CLUB * 1024 ** 3)
      throw conflict('site-full', `A site can hold ${GIGABYTES_A_CLUB} GB of files. Delete some old ones first.`);
    const row = { ...details, ...stored, orgId, bytes, title: titleFrom(upload.fileName), secret: newToken() };
    const file = theRow(await db.insert(siteFiles).values(row).returning(FILE_FACTS));
    return toSiteFile(work, await findOwner(work, { id: orgId }), file);
  });
}

export async function listFiles(
  context: Context,
  account: Account,
  orgId: string,
  { kind, ...query }: FileQuery,
): Promise<Page<SiteFile>> {
  await requireEditor(context.db, account, orgId);
  const owner = await findOwner(context, { id: orgId });
  const files = context.db
    .select(FILE_FACTS)
    .from(siteFiles)
    .where(and(eq(siteFiles.orgId, orgId), eq(siteFiles.kind, kind)))
    .orderBy(desc(siteFiles.createdAt), siteFiles.id);
  const { items, next } = await page(files, query);
  return { items: items.map((file) => toSiteFile(context, owner, file)), next };
}

export async function changeDocument(
  context: Context,
  account: Account,
  fileId: string,
  change: DocumentChange,
): Promise<SiteFile> {
  await requireEditor(context.db, account, (await findFile(context, fileId)).orgId);
  const isThisDocument = and(eq(siteFiles.id, fileId), eq(siteFiles.kind, 'document'));
  const file = found(
    await context.db.update(siteFiles).set(change).where(isThisDocument).returning(FILE_FACTS),
    'document',
  );
  return { ...file, previewUrl: null };
}

export async function deleteFile(context: Context, account: Account, fileId: string): Promise<void> {
  const { orgId, id } = await findFile(context, fileId);
  await editSite(context, account, orgId, async ({ db }, { theme }) => {
    if (themePictures(theme).includes(id))
      throw conflict('in-use', "This picture is the logo, the banner or a sponsor's logo. Replace it there first.");
    const usesIt = or(arrayContains(posts.liveFileIds, [id]), sql`strpos(${posts.draft}::text, ${id}) > 0`);
    const [post] = await db
      .select()
      .from(posts)
      .where(and(eq(posts.orgId, orgId), usesIt))
      .limit(1);
    if (post)
      throw conflict('in-use', `This is used in "${post.draft.title || 'Untitled'}". Take it out of there first.`);
    await db.delete(siteFiles).where(eq(siteFiles.id, id));
  });
}
