import type { NewOrganisation, Organisation } from '@equestrian/core/api/organisations';
import { api } from './client';

export const createOrganisation = (details: NewOrganisation): Promise<Organisation> =>
  api.post('/organisations', details);
