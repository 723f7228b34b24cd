import { placeInClub } from '@equestrian/core/sites/links';
import {
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
  type PartialState,
  type PathConfigMap,
} from '@react-navigation/native';
import type { AppRole } from '../store/preferences';
import type { ListedRoute, ScreenName } from './routes/types';

export const TABS = 'Tabs';

export interface Place {
  route: ListedRoute;
  params?: object;
}

export type Destination = ListedRoute & Required<Pick<ListedRoute, 'tab'>>;

type StartState = PartialState<NavigationState>;

const tabsAt = (name: ScreenName, params?: object): StartState['routes'][number] => ({
  name: TABS,
  state: { routes: [{ name, params }] },
});

const pathsOf = (routes: ListedRoute[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** The screens that one session may open, and how addresses map to them. */
export class Directory {
  readonly tabs: Destination[];
  readonly pages: ListedRoute[];

  constructor(readonly routes: ListedRoute[]) {
    this.tabs = routes.filter((route): route is Destination => !!route.tab);
    this.pages = routes.filter((route) => !route.tab);
  }

  get linkConfig(): { screens: PathConfigMap<{ [TABS]: NavigatorScreenParams<ParamListBase> }> } {
    return { screens: { [TABS]: { screens: pathsOf(this.tabs) }, ...pathsOf(this.pages) } };
  }

  named(name: string | undefined): ListedRoute | undefined {
    return this.routes.find((route) => route.name === name);
  }

  destinationsOf(role: AppRole): Destination[] {
    return this.tabs.filter((route) => route.role === role || route.role === null);
  }

  homeOf(role: AppRole): ScreenName {
    return this.destinationsOf(role)[0]?.name ?? 'Account';
  }

  /** Null for anything but one of our own screens. */
  find(path: string): Place | null {
    if (!/^\/(?!\/)/.test(path)) return null;
    // A club's public address is the server's own page, so the app shows it under another.
    const inClub = placeInClub(path);
    const fileId = inClub?.path.match(/^\/files\/([\w-]+)$/)?.[1];
    if (fileId) return this.find(`/document?path=/api/site-files/${fileId}`);
    if (inClub) return this.find(`/clubs/${inClub.slug}?path=${encodeURIComponent(inClub.path)}`);
    try {
      const found = getStateFromPath(path, { screens: pathsOf(this.routes) })?.routes[0];
      const route = this.named(found?.name);
      return route ? { route, params: found?.params } : null;
    } catch {
      // A broken %-escape.
      return null;
    }
  }

  pathOf(state: NavigationState | undefined): string {
    return state ? getPathFromState(state, this.linkConfig) : '/';
  }

  homeState(role: AppRole): StartState {
    return { routes: [tabsAt(this.homeOf(role))] };
  }

  /** A page opened by a link sits on the destination that it belongs under, so that Back has somewhere to go. */
  stateAt({ route, params }: Place, role: AppRole): StartState {
    const { name } = route;
    if (route.tab) return { routes: [tabsAt(name, params)] };
    const under = this.tabs.find((tab) => tab.name === route.under)?.name ?? this.homeOf(route.role ?? role);
    return { routes: [tabsAt(under), { name, params }] };
  }
}
