import type { ReactNode } from 'react';

/** Holds what changes often inside a box of settled size. Only a browser needs telling. */
export function Island({ children }: { children: ReactNode }): ReactNode {
  return children;
}
