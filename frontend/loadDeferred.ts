export type Deferred = typeof import('./deferred');

export const loadDeferred = (): Promise<Deferred> => import('./deferred');
