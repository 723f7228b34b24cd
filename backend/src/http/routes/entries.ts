import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import { EntryChange, ListedEntry, OwnEntry } from '@equestrian/core/api/entries';
import { changeEntry, listEntries } from '../../services/entries/entryList';
import { listOwnEntries, readOwnEntry } from '../../services/entries/ownEntries';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function entryRoutes(api: Api, context: Context): void {
  api.get(
    '/events/:id/entries',
    {
      config: ACCOUNT,
      schema: {
        summary: "The organiser's entry list, in running order",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(ListedEntry) },
      },
    },
    (request) => listEntries(context, accountOf(request), request.params.id, request.query),
  );
  api.patch(
    '/entries/:id',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Scratch or reinstate a ride, or make it non-competitive',
        params: IdParams,
        body: EntryChange,
        response: { 200: ListedEntry },
      },
    },
    (request) => changeEntry(context, accountOf(request), request.params.id, request.body),
  );
  api.get(
    '/me/entries',
    {
      config: ACCOUNT,
      schema: {
        summary: "The rider's own entries, earliest first",
        querystring: PageQuery,
        response: { 200: pageOf(OwnEntry) },
      },
    },
    (request) => listOwnEntries(context, accountOf(request), request.query),
  );
  api.get(
    '/entries/:id',
    {
      config: ACCOUNT,
      schema: { summary: "One of the rider's own entries", params: IdParams, response: { 200: OwnEntry } },
    },
    (request) => readOwnEntry(context, accountOf(request), request.params.id),
  );
}
