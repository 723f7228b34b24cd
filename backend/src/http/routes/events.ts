import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import {
  ClassChange,
  EventChange,
  EventSearch,
  EventWithClasses,
  ListedEvent,
  NewClass,
  NewEvent,
  ShowClass,
  ShowEvent,
} from '@equestrian/core/api/events';
import { changeClass, createClass, deleteClass } from '../../services/events/classes';
import { listOrganisationEvents, readEvent, searchOpenEvents } from '../../services/events/readEvents';
import { changeEvent, createEvent } from '../../services/events/saveEvent';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function eventRoutes(api: Api, context: Context): void {
  api.get(
    '/events',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Open events, soonest first',
        querystring: EventSearch,
        response: { 200: pageOf(ListedEvent) },
      },
    },
    (request) => searchOpenEvents(context, request.query),
  );
  api.get(
    '/organisations/:id/events',
    {
      config: ACCOUNT,
      schema: {
        summary: "An organisation's events, latest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(ListedEvent) },
      },
    },
    (request) => listOrganisationEvents(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/events',
    {
      config: ACCOUNT,
      schema: { summary: 'Create an event, as a draft', body: NewEvent, response: { 200: ShowEvent } },
    },
    (request) => createEvent(context, accountOf(request), request.body),
  );
  api.get(
    '/events/:id',
    {
      config: ACCOUNT,
      schema: { summary: 'An event with its classes', params: IdParams, response: { 200: EventWithClasses } },
    },
    (request) => readEvent(context, accountOf(request), request.params.id),
  );
  api.patch(
    '/events/:id',
    {
      config: ACCOUNT,
      schema: {
        summary: "Change an event's details or status",
        params: IdParams,
        body: EventChange,
        response: { 200: ShowEvent },
      },
    },
    (request) => changeEvent(context, accountOf(request), request.params.id, request.body),
  );
  api.post(
    '/events/:id/classes',
    {
      config: ACCOUNT,
      schema: { summary: 'Add a class', params: IdParams, body: NewClass, response: { 200: ShowClass } },
    },
    (request) => createClass(context, accountOf(request), request.params.id, request.body),
  );
  api.patch(
    '/classes/:id',
    {
      config: ACCOUNT,
      schema: { summary: 'Change a class', params: IdParams, body: ClassChange, response: { 200: ShowClass } },
    },
    (request) => changeClass(context, accountOf(request), request.params.id, request.body),
  );
  api.delete(
    '/classes/:id',
    { config: ACCOUNT, schema: { summary: 'Delete a class that has no entries', params: IdParams } },
    async (request, reply) => reply.code(204).send(await deleteClass(context, accountOf(request), request.params.id)),
  );
}
