import { ImportStartListScreen } from '../../screens/organiser/ImportStartListScreen';
import { ManageEventScreen, type EventPart } from '../../screens/organiser/ManageEventScreen';
import { OfflineDeskScreen } from '../../screens/organiser/OfflineDeskScreen';
import { OfflinePlacingsScreen } from '../../screens/organiser/OfflinePlacingsScreen';
import { OrganiserEventsScreen } from '../../screens/organiser/OrganiserEventsScreen';
import { ReviewResultsScreen } from '../../screens/organiser/ReviewResultsScreen';
import { SheetHistoryScreen } from '../../screens/organiser/SheetHistoryScreen';
import { TestEditorScreen } from '../../screens/organiser/TestEditorScreen';
import { TestsScreen } from '../../screens/organiser/TestsScreen';
import { EditPostScreen } from '../../screens/website/EditPostScreen';
import { WebsiteScreen } from '../../screens/website/WebsiteScreen';
import type { Routes } from './types';

export interface OrganiserParams {
  OrganiserEvents: undefined;
  ManageEvent: { eventId: string; part?: EventPart };
  ImportStartList: { eventId: string };
  Tests: undefined;
  TestEditor: { id?: string } | undefined;
  ReviewResults: { eventId: string; classId: string };
  SheetHistory: { eventId: string; sheetId: string };
  OfflineDesk: { eventId: string };
  OfflinePlacings: { eventId: string; classId: string };
  Website: { orgId?: string; part?: string } | undefined;
  EditPost: { id: string };
}

export const organiserRoutes: Routes<OrganiserParams> = {
  OrganiserEvents: {
    path: 'organise',
    title: 'Events',
    component: OrganiserEventsScreen,
    tab: { label: 'Events', icon: 'event' },
  },
  ManageEvent: {
    path: 'organise/:eventId/:part(classes|start-list|judges|desk|results)?',
    title: 'Event',
    component: ManageEventScreen,
    under: 'OrganiserEvents',
  },
  ImportStartList: {
    path: 'organise/:eventId/import',
    title: 'Import start list',
    component: ImportStartListScreen,
    under: 'OrganiserEvents',
  },
  Tests: {
    path: 'tests',
    title: 'Dressage tests',
    component: TestsScreen,
    tab: { label: 'Tests', icon: 'assignment' },
  },
  TestEditor: { path: 'tests/edit', title: 'Dressage test', component: TestEditorScreen, under: 'Tests' },
  ReviewResults: {
    path: 'organise/:eventId/results/:classId',
    title: 'Results',
    component: ReviewResultsScreen,
    under: 'OrganiserEvents',
  },
  SheetHistory: {
    path: 'organise/:eventId/sheets/:sheetId',
    title: 'Sheet',
    component: SheetHistoryScreen,
    under: 'OrganiserEvents',
  },
  OfflineDesk: {
    path: 'organise/:eventId/offline-desk',
    title: 'Offline desk',
    component: OfflineDeskScreen,
    under: 'OrganiserEvents',
  },
  OfflinePlacings: {
    path: 'organise/:eventId/offline-desk/:classId',
    title: 'Placings',
    component: OfflinePlacingsScreen,
    under: 'OrganiserEvents',
  },
  Website: {
    path: 'site/:orgId?/:part?',
    title: 'Website',
    component: WebsiteScreen,
    tab: { label: 'Website', icon: 'language' },
  },
  EditPost: { path: 'site-post/:id', title: 'Website', component: EditPostScreen, under: 'Website', fullScreen: true },
};
