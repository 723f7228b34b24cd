import { getPathFromState, getStateFromPath, type NavigationState, type PartialState } from '@react-navigation/native';

export type AuthParams = {
  SignIn: undefined;
  Register: undefined;
  EmailSignIn: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  Tablet: { code?: string } | undefined;
};

export const AUTH_LINKS = {
  screens: {
    SignIn: 'sign-in',
    Register: 'register',
    EmailSignIn: 'sign-in/link',
    ResetPassword: 'reset-password',
    Tablet: 'tablet',
  } satisfies Record<keyof AuthParams, string>,
};

type AuthRoute = PartialState<NavigationState>['routes'][number];

/** The signed-out screen at this address, if there is one. */
export function authRouteAt(path: string): AuthRoute | undefined {
  try {
    return getStateFromPath(path, AUTH_LINKS)?.routes[0];
  } catch {
    // A broken %-escape.
    return undefined;
  }
}

export const authPathOf = ({ name, params }: AuthRoute): string =>
  getPathFromState({ routes: [{ name, params }] }, AUTH_LINKS);
