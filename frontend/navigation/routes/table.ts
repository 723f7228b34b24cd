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
