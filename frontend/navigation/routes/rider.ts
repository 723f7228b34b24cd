import { HomeScreen } from '../../screens/rider/HomeScreen';
import type { Routes } from './types';

export interface RiderParams {
  Home: undefined;
}

export const riderRoutes: Routes<RiderParams> = {
  Home: { path: '', title: 'Home', component: HomeScreen, tab: { label: 'Home', icon: 'home' } },
};
