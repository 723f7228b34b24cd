import { create } from 'zustand';
import { launchPath } from '../platform/links';
import { erasePrivateFiles } from '../platform/privateFiles';
import { forgetLink, pendingLink, rememberLink } from '../services/pendingLink';
import { readCache } from '../services/readCache';
import { loadSession, sessionState } from '../services/session';
import { useQuestion } from './confirm';
import { chooseRole } from './preferences';
import { dismissToast } from './toast';

/** Where the app starts, for whoever is signed in. It is replaced at each sign-in and sign-out. */
export interface Arrival {
  token: string | null;
  path: string;
}

export const useArrival = create<{ arrival: Arrival | null }>(() => ({ arrival: null }));

let lastPath = '/';
let linkAfterSignOut = '/';

function arrive(token: string | null, path: string): void {
  // A 401 can come before the first screen has opened.
  lastPath = path;
  useArrival.setState({ arrival: { token, path } });
}

/** Notes the open screen, to come back to if the session expires. */
export function notePath(path: string): void {
  lastPath = path;
}

/** For a sign-in link that arrives while someone is signed in. */
export function openAfterSignOut(path: string): void {
  linkAfterSignOut = path;
}

/** Signed out, a link to a sign-in screen opens now, and any other waits for sign-in. */
export async function followSignedOut(path: string, isSignInPath: (path: string) => boolean): Promise<void> {
  if (path !== '/' && !isSignInPath(path)) await rememberLink(path);
  arrive(null, path);
}

async function afterSignIn(token: string): Promise<void> {
  const path = await pendingLink().catch(() => null);
  arrive(token, path ?? '/');
  await forgetLink();
}

async function afterSignOut(expired: boolean): Promise<void> {
  const returnTo = lastPath;
  useQuestion.getState().open?.answer(false);
  dismissToast();
  chooseRole(null);
  arrive(null, linkAfterSignOut);
  linkAfterSignOut = '/';
  await Promise.all([readCache.erase(), erasePrivateFiles(), expired && rememberLink(returnTo)]);
}

sessionState.subscribe(({ session, expired }, before) => {
  if (!useArrival.getState().arrival || session?.token === before.session?.token) return;
  void (session ? afterSignIn(session.token) : afterSignOut(expired));
});

/** Needs no network. Throws when the stored session cannot be read. */
export async function launch(isSignInPath: (path: string) => boolean): Promise<void> {
  const [session, path] = await Promise.all([loadSession(), launchPath()]);
  if (session) return arrive(session.token, path);
  // The session may have ended in the background.
  await Promise.all([readCache.erase(), erasePrivateFiles()]);
  await followSignedOut(path, isSignInPath);
}
