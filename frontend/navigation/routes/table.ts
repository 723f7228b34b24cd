import type { Session } from '../../hooks/useSession';
import type { AppRole } from '../../store/preferences';
import { everyoneRoutes } from './everyone';
import { judgeRoutes } from './judge';
import { organiserRoutes } from './organiser';
import { riderRoutes } from './rider';
import type { ListedRoute, Route, ScreenName } from './types';

const listed = (role: AppRole | null, routes: object): ListedRoute[] =>
  Object.entries(routes).map(([name, route]: [string, Route]) => ({ ...route, name: name as ScreenName, role }));

export const ROUTES = [
  ...listed('rider', riderRoutes),
  ...listed('judge', judgeRoutes),
  ...listed('organiser', organiserRoutes),
  ...listed(null, everyoneRoutes),
];

// A PIN's session carries an account's token, so a shared screen that fetches with it, such as Document, stays shut.
const OPEN_TO_A_PIN: ScreenName[] = ['Account', 'EmailSignIn', 'ResetPassword', 'Tablet'];

export function mayOpen(kind: Session['kind'], { name, role }: ListedRoute): boolean {
  if (kind === 'account' || role === 'judge') return true;
  return kind === 'pin' ? OPEN_TO_A_PIN.includes(name) : role === null;
}
