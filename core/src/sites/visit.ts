import type { SiteSession } from '../api/sites';
import { SECOND } from '../time/durations';

/** A page that shows and then crashes again this soon would otherwise reload for ever. */
const CRASH_LOOP = 20 * SECOND;
const GAVE_UP = 'The club’s site would not open just now.';

/** A club's site, open in the app. The same rules drive the phone's web view and the browser's iframe. */
export interface Visit {
  /** `asking` for a token, `loading` the address that redeems it, then `showing` signed-in pages. */
  phase: 'asking' | 'loading' | 'showing' | 'offline' | 'failed';
  /** The page that is showing or wanted, inside the site. */
  path: string;
  /** Earlier pages, for Back. */
  trail: string[];
  pass: SiteSession | null;
  /** Set when the app, and not a link, moves the open frame to another page. */
  jump: { path: string } | null;
  /** The present token is already a replacement. */
  isSecondTry: boolean;
  crashedAt: number | null;
  problem: string | null;
}

export type VisitEvent =
  | { type: 'granted'; pass: SiteSession }
  | { type: 'denied'; message: string }
  | { type: 'unreachable' }
  | { type: 'reconnected' }
  | { type: 'retry' }
  | { type: 'back' }
  | { type: 'page'; path: string; signedIn: boolean }
  /** A refused token, a server fault or a page that never came. `path` is the page that was wanted, if known. */
  | { type: 'trouble'; path?: string }
  | { type: 'crashed'; at: number };

export const startVisit = (path: string): Visit => ({
  phase: 'asking',
  path,
  trail: [],
  pass: null,
  jump: null,
  isSecondTry: false,
  crashedAt: null,
  problem: null,
});

const hasFrame = ({ phase }: Visit): boolean => phase === 'loading' || phase === 'showing';

const askAgain = (visit: Visit, isSecondTry = false): Visit => ({
  ...visit,
  phase: 'asking',
  pass: null,
  jump: null,
  isSecondTry,
  problem: null,
});

const fail = (visit: Visit, problem: string): Visit => ({ ...visit, phase: 'failed', pass: null, problem });

/** One new token, then an error. */
const recover = (visit: Visit): Visit => (visit.isSecondTry ? fail(visit, GAVE_UP) : askAgain(visit, true));

/** A link adds to the trail. A redirect from the page that the app asked for does not. */
function movedTo(visit: Visit, path = visit.path): Visit {
  const isByLink = visit.phase === 'showing' && !visit.jump && path !== visit.path;
  return { ...visit, path, jump: null, trail: isByLink ? [...visit.trail, visit.path] : visit.trail };
}

function walkBack(visit: Visit): Visit {
  const path = visit.trail.at(-1);
  if (path === undefined) return visit;
  const earlier = { ...visit, path, trail: visit.trail.slice(0, -1) };
  return visit.phase === 'showing' ? { ...earlier, jump: { path } } : askAgain(earlier);
}

export function nextVisit(visit: Visit, event: VisitEvent): Visit {
  switch (event.type) {
    case 'granted':
      return visit.phase === 'asking' ? { ...visit, phase: 'loading', pass: event.pass } : visit;
    case 'denied':
      return fail(visit, event.message);
    case 'unreachable':
      return { ...visit, phase: 'offline', pass: null };
    case 'reconnected':
      return visit.phase === 'offline' ? askAgain(visit) : visit;
    case 'retry':
      return askAgain({ ...visit, crashedAt: null });
    case 'back':
      return walkBack(visit);
  }
  // One failure can be reported twice, by its status and by its page.
  if (!hasFrame(visit)) return visit;
  switch (event.type) {
    case 'page': {
      const moved = movedTo(visit, event.path);
      return event.signedIn ? { ...moved, phase: 'showing', isSecondTry: false } : recover(moved);
    }
    case 'trouble':
      return recover(movedTo(visit, event.path));
    case 'crashed': {
      const isLooping = visit.crashedAt !== null && event.at - visit.crashedAt < CRASH_LOOP;
      return isLooping ? fail(visit, GAVE_UP) : askAgain({ ...visit, crashedAt: event.at }, visit.isSecondTry);
    }
  }
}
