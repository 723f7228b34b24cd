import { ManageEventScreen, type EventPart } from '../../screens/organiser/ManageEventScreen';
import { OrganiserEventsScreen } from '../../screens/organiser/OrganiserEventsScreen';
import { ReviewResultsScreen } from '../../screens/organiser/ReviewResultsScreen';
import type { Routes } from './types';

export interface OrganiserParams {
  OrganiserEvents: undefined;
  ManageEvent: { eventId: string; part?: EventPart };
  ReviewResults: { eventId: string; classId: string };
}

export const organiserRoutes: Routes<OrganiserParams> = {
  OrganiserEvents: {
    path: 'organise',
    title: 'Events',
    component: OrganiserEventsScreen,
    tab: { label: 'Events', icon: 'event' },
  },
  ManageEvent: {
    path: 'organise/:eventId/:part(classes|start-list|judges|results)?',
    title: 'Event',
    component: ManageEventScreen,
    under: 'OrganiserEvents',
  },
  ReviewResults: {
    path: 'organise/:eventId/results/:classId',
    title: 'Results',
    component: ReviewResultsScreen,
    under: 'OrganiserEvents',
  },
};
