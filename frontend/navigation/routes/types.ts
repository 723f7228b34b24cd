import type { ReactNode } from 'react';
import type { IconName } from '../../components/primitives/Icon';
import type { AppRole } from '../../store/preferences';
import type { EveryoneParams } from './everyone';
import type { JudgeParams } from './judge';
import type { OrganiserParams } from './organiser';
import type { RiderParams } from './rider';

export type Params = RiderParams & JudgeParams & OrganiserParams & EveryoneParams;
export type ScreenName = keyof Params;

/** What a screen is given. */
export interface ScreenProps<Name extends ScreenName> {
  params: Params[Name];
}

export interface Route<ScreenParams = never> {
  /** Such as `entry/:id`. Other params go in the query string, so all of them are strings. */
  path: string;
  /** The browser's title, until the screen's `Page` gives a better one. */
  title: string;
  component: (props: { params: ScreenParams }) => ReactNode;
  /** Makes it one of its role's destinations, in the order listed. */
  tab?: { label: string; icon: IconName };
  /** The destination that is highlighted, and that Back leads to when the screen was opened by a link. */
  under?: ScreenName;
  /** No sidebar or top bar. */
  fullScreen?: boolean;
}

export type Routes<List> = { [Name in keyof List]: Route<List[Name]> };

export interface ListedRoute extends Route {
  name: ScreenName;
  /** Null for a screen that every role shares. */
  role: AppRole | null;
}
