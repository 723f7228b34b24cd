import { NewOrganisation, Organisation } from '@equestrian/core/api/organisations';
import { createOrganisation } from '../../services/organisations/createOrganisation';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function organisationRoutes(api: Api, context: Context): void {
  api.post(
    '/organisations',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Create a club, school or organiser, with the caller as admin',
        body: NewOrganisation,
        response: { 200: Organisation },
      },
    },
    (request) => createOrganisation(context, accountOf(request), request.body),
  );
}
