import { ClubSiteScreen } from '../../screens/clubs/ClubSiteScreen';
import { ClubsScreen } from '../../screens/clubs/ClubsScreen';
import { SiteSignInScreen } from '../../screens/clubs/SiteSignInScreen';
import { EntriesScreen } from '../../screens/rider/EntriesScreen';
import { EntryScreen } from '../../screens/rider/EntryScreen';
import { EventScreen } from '../../screens/rider/EventScreen';
import { EventsScreen } from '../../screens/rider/EventsScreen';
import { HomeScreen } from '../../screens/rider/HomeScreen';
import { ResultsScreen } from '../../screens/rider/ResultsScreen';
import { ScoreSheetScreen } from '../../screens/rider/ScoreSheetScreen';
import type { Routes } from './types';

export interface RiderParams {
  Home: undefined;
  Events: undefined;
  Entries: { show?: string } | undefined;
  Event: { id: string };
  Entry: { id: string };
  ScoreSheet: { id: string };
  Results: { classId: string };
  Clubs: undefined;
  /** `path` is inside the site, such as /news. */
  ClubSite: { slug: string; path?: string };
  SiteSignIn: { slug: string; path?: string };
}

export const riderRoutes: Routes<RiderParams> = {
  Home: { path: '', title: 'Home', component: HomeScreen, tab: { label: 'Home', icon: 'home' } },
  Events: { path: 'events', title: 'Events', component: EventsScreen, tab: { label: 'Events', icon: 'event' } },
  Entries: {
    path: 'entries',
    title: 'My entries',
    component: EntriesScreen,
    tab: { label: 'Entries', icon: 'assignment' },
  },
  Event: { path: 'event/:id', title: 'Event', component: EventScreen, under: 'Events' },
  Entry: { path: 'entry/:id', title: 'Entry', component: EntryScreen, under: 'Entries' },
  ScoreSheet: { path: 'entry/:id/sheet', title: 'Score sheet', component: ScoreSheetScreen, under: 'Entries' },
  Results: { path: 'results/:classId', title: 'Results', component: ResultsScreen },
  Clubs: { path: 'clubs', title: 'Clubs', component: ClubsScreen, tab: { label: 'Clubs', icon: 'groups' } },
  ClubSite: { path: 'clubs/:slug', title: 'Club site', component: ClubSiteScreen, under: 'Clubs', fullScreen: true },
  SiteSignIn: {
    path: 'visit/:slug',
    title: 'Club site',
    component: SiteSignInScreen,
    under: 'Clubs',
    fullScreen: true,
  },
};
