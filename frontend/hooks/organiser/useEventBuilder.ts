import type {
  EventChange,
  EventDetails,
  EventWithClasses,
  ListedEvent,
  NewClass,
  ShowClass,
  ShowEvent,
} from '@equestrian/core/api/events';
import { useEffect } from 'react';
import {
  changeClass,
  changeEvent,
  createClass,
  createEvent,
  deleteClass,
  fetchOrganisationEvents,
} from '../../services/organising';
import { chooseOrganisation } from '../../store/preferences';
import { useEvent } from '../useEvents';
import { useOrganisations } from '../useOrganisation';
import { isGone, useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useOrganisationEvents = (orgId: string): Read<ListedEvent[]> =>
  useRead(['organisation-events', orgId], () => fetchOrganisationEvents(orgId));

/** `event` is null unless it is this account's to manage. Its club becomes the current one, as a link may lead to another's. */
export function useManagedEvent(id: string): { read: Read<EventWithClasses>; event: EventWithClasses | null } {
  const read = useEvent(id);
  const orgId = useOrganisations().find((organisation) => organisation.id === read.data?.orgId)?.id;
  useEffect(() => {
    if (orgId) chooseOrganisation(orgId);
  }, [orgId]);
  return { read, event: orgId && read.data && !isGone(read.error) ? read.data : null };
}

/** Creates the event when there is no id. */
export const useSaveEvent = (orgId: string, id?: string): Write<EventDetails, ShowEvent> =>
  useWrite((details: EventDetails) => (id ? changeEvent(id, details) : createEvent({ ...details, orgId })));

export const useChangeEvent = (id: string): Write<EventChange> =>
  useWrite((change: EventChange) => changeEvent(id, change));

export const useSaveClass = (eventId: string, id?: string): Write<NewClass, ShowClass> =>
  useWrite((details: NewClass) => (id ? changeClass(id, details) : createClass(eventId, details)));

export const useDeleteClass = (): Write<string> => useWrite(deleteClass, { success: 'Class deleted.' });
