import type { Routes } from './types';

export type OrganiserParams = Record<never, never>;

export const organiserRoutes: Routes<OrganiserParams> = {};
