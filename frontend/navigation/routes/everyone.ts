import { AccountScreen } from '../../screens/account/AccountScreen';
import { ProveEmailScreen } from '../../screens/account/ProveEmailScreen';
import { SwitchAccountScreen } from '../../screens/account/SwitchAccountScreen';
import { AUTH_LINKS, type AuthParams } from '../authLinks';
import { DocumentScreen } from '../../screens/documents/DocumentScreen';
import type { Routes } from './types';

export interface EveryoneParams extends Pick<AuthParams, 'EmailSignIn' | 'ResetPassword' | 'Tablet'> {
  Account: undefined;
  ProveEmail: { token?: string } | undefined;
  /** `path` is the PDF's address on our server, starting with /api/. */
  Document: { path: string; title?: string };
}

const SWITCH_ACCOUNT = { title: 'Already signed in', component: SwitchAccountScreen };

export const everyoneRoutes: Routes<EveryoneParams> = {
  Account: { path: 'account', title: 'Account', component: AccountScreen, tab: { label: 'Account', icon: 'person' } },
  ProveEmail: { path: 'prove-email', title: 'Confirm your email', component: ProveEmailScreen },
  EmailSignIn: { path: AUTH_LINKS.screens.EmailSignIn, ...SWITCH_ACCOUNT },
  ResetPassword: { path: AUTH_LINKS.screens.ResetPassword, ...SWITCH_ACCOUNT },
  Tablet: { path: AUTH_LINKS.screens.Tablet, ...SWITCH_ACCOUNT },
  Document: { path: 'document', title: 'Document', component: DocumentScreen },
};
