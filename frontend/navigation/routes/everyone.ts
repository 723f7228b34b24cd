import { AccountScreen } from '../../screens/account/AccountScreen';
import type { Routes } from './types';

export interface EveryoneParams {
  Account: undefined;
}

export const everyoneRoutes: Routes<EveryoneParams> = {
  Account: { path: 'account', title: 'Account', component: AccountScreen, tab: { label: 'Account', icon: 'person' } },
};
