import type { CSSProperties, ReactNode } from 'react';

// A flex item is never laid out alone, so this is lifted out of the flow and arranges its children as the box would.
const ISLAND: CSSProperties = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  display: 'flex',
  flexDirection: 'inherit',
  alignItems: 'inherit',
  justifyContent: 'inherit',
  gap: 'inherit',
};

/** A change in here lays out nothing else on the page. The box around it must have a size of its own. */
export function Island({ children }: { children: ReactNode }): ReactNode {
  return <div style={ISLAND}>{children}</div>;
}
