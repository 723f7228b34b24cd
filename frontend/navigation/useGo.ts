import { createContext, use } from 'react';
import type { AppRole } from '../store/preferences';
import type { Params, ScreenName } from './routes/types';

type Target<Name extends ScreenName> = undefined extends Params[Name]
  ? [name: Name, params?: Params[Name]]
  : [name: Name, params: Params[Name]];

export interface Go {
  to<Name extends ScreenName>(...target: Target<Name>): void;
  /** Takes the present page's place, so that Back skips it. */
  replace<Name extends ScreenName>(...target: Target<Name>): void;
  /** Goes back to a page with new params, or opens it in the present one's place if it is not behind. */
  backTo<Name extends ScreenName>(...target: Target<Name>): void;
  /** Changes the present screen's params, and so its address. */
  setParams(params: Record<string, string | undefined>): void;
  /** Opens an address such as `/entry/123`. */
  path(path: string): void;
  home(role: AppRole): void;
  back(): void;
}

export const GoContext = createContext<Go | null>(null);

export function useGo(): Go {
  const go = use(GoContext);
  if (!go) throw new Error('useGo is only for signed-in screens.');
  return go;
}

export interface Setting {
  role: AppRole;
  /** A destination has no Back button. */
  isDestination: boolean;
  isFullScreen: boolean;
}

/** Where the screen being drawn sits in the app. */
export const SettingContext = createContext<Setting>({ role: 'rider', isDestination: false, isFullScreen: false });
