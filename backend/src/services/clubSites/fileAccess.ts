import { createHmac } from 'node:crypto';
import { HOUR } from '@equestrian/core/time/durations';
import { and, arrayContains, eq, getTableColumns } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { posts, siteFiles } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { isInsider, openTo, type Audience } from '../../policies/sites';
import { found, notFound } from '../../refusal';
import { sha256 } from '../accounts/secrets';
import type { Context } from '../context';
import type { SiteOwner } from './clubs';
import { themePictures } from './fileUse';

const { content, smallContent, ...facts } = getTableColumns(siteFiles);

/** Every column but the file itself. */
export const FILE_FACTS = facts;
export type FileFacts = Omit<typeof siteFiles.$inferSelect, 'content' | 'smallContent'>;

export async function findFile({ db }: Context, fileId: string): Promise<FileFacts> {
  return found(await db.select(FILE_FACTS).from(siteFiles).where(eq(siteFiles.id, fileId)), 'file');
}

export async function filesById({ db }: Context, orgId: string, ids: string[]): Promise<Map<string, FileFacts>> {
  const own = and(eq(siteFiles.orgId, orgId), isAnyOf(siteFiles.id, ids));
  const files = ids.length > 0 ? await db.select(FILE_FACTS).from(siteFiles).where(own) : [];
  return new Map(files.map((file) => [file.id, file]));
}

export async function contentOf({ db }: Context, { id }: FileFacts, isSmall = false): Promise<Buffer> {
  const column = isSmall ? smallContent : content;
  const [file] = await db.select({ content: column }).from(siteFiles).where(eq(siteFiles.id, id));
  if (!file?.content) throw notFound('file');
  return file.content;
}

/** Changes on the hour, and is honoured for the hour after as well. */
export function previewKey(context: Context, { secret }: FileFacts, hoursAgo = 0): string {
  const hour = Math.floor(context.now().getTime() / HOUR) - hoursAgo;
  return createHmac('sha256', secret).update(String(hour)).digest('base64url');
}

export function isPreviewKey(context: Context, file: FileFacts, key: string): boolean {
  return [0, 1].some((hoursAgo) => sha256(previewKey(context, file, hoursAgo)) === sha256(key));
}

/** A document follows its own switch. A picture is seen by whoever can see somewhere that it is published. */
export async function maySee({ db }: Context, owner: SiteOwner, audience: Audience, file: FileFacts): Promise<boolean> {
  if (file.kind === 'document') return audience.isMember || !file.membersOnly;
  if (themePictures(owner.theme).includes(file.id)) return true;
  return (await db.$count(posts, and(arrayContains(posts.liveFileIds, [file.id]), openTo(audience, posts)))) > 0;
}

/** A PDF for the app's own viewer. */
export async function findDocument(context: Context, account: Account, fileId: string): Promise<FileFacts> {
  const file = await findFile(context, fileId);
  if (file.kind !== 'document' || (file.membersOnly && !(await isInsider(context.db, account, file.orgId))))
    throw notFound('file');
  return file;
}
