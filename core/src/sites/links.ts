import { BridgeMessage } from './bridge';

const IN_A_SITE = /^\/club\/([\w-]+)([/?][^#]*)?(#.*)?$/;

/** Reads "/club/wattle-creek/news" as that club and "/news". */
export function placeInClub(path: string): { slug: string; path: string } | null {
  const [, slug, rest = ''] = IN_A_SITE.exec(path) ?? [];
  return slug ? { slug, path: rest.startsWith('/') ? rest : `/${rest}` } : null;
}

/** The part of `url` after the origin, or null on any other origin, however alike it looks. */
export function pathOnServer(url: string, origin: string): string | null {
  return url.toLowerCase().startsWith(`${origin.toLowerCase()}/`) ? url.slice(origin.length) : null;
}

/** The server may know itself by another name than the one that this device reaches it by. */
export const onOrigin = (url: string, origin: string): string => origin + url.replace(/^https?:\/\/[^/]*/, '');

/** Null for anything but one of the bridge's own messages. */
export function readBridgeMessage(text: unknown): BridgeMessage | null {
  try {
    return BridgeMessage.parse(JSON.parse(String(text)));
  } catch {
    return null;
  }
}
