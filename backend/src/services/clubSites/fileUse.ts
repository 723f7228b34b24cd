import type { PostDraft } from '@equestrian/core/api/sitePosts';
import type { SiteTheme } from '@equestrian/core/api/sites';
import { UPLOAD_SCHEME } from '@equestrian/core/sites/addresses';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { siteFiles } from '../../database/schema/sites';
import { invalid } from '../../refusal';
import type { Context } from '../context';

const UPLOAD = new RegExp(`(?<=${UPLOAD_SCHEME})[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`, 'g');

const distinct = (ids: (string | null)[]): string[] => [...new Set(ids.filter((id) => id !== null))];

export function themePictures({ logoId, bannerId, sponsors }: SiteTheme): string[] {
  return distinct([logoId, bannerId, ...sponsors.map((sponsor) => sponsor.logoId)]);
}

export const postFiles = ({ pictureId, body }: PostDraft): string[] =>
  distinct([pictureId, ...(body.match(UPLOAD) ?? [])]);

export async function hasPictures({ db }: Context, orgId: string, ids: string[]): Promise<boolean> {
  const own = and(eq(siteFiles.orgId, orgId), eq(siteFiles.kind, 'picture'), isAnyOf(siteFiles.id, ids));
  return ids.length === 0 || (await db.$count(siteFiles, own)) === ids.length;
}

export async function requirePictures(context: Context, orgId: string, field: string, ids: string[]): Promise<void> {
  if (!(await hasPictures(context, orgId, ids)))
    throw invalid(field, "A chosen picture is not among this club's pictures. Choose it again.");
}
