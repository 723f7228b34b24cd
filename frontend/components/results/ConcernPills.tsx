import { WIDE_SPREAD, type PanelScore } from '@equestrian/core/scoring/panel';
import type { ReactNode } from 'react';
import { Pill } from '../primitives/Pill';

type ConcernPillsProps = Pick<PanelScore, 'disagreeing' | 'wideSpread'> & { lead?: string };

/** What the organiser should check about a panel's marks for one ride. */
export function ConcernPills({ disagreeing, wideSpread, lead }: ConcernPillsProps): ReactNode {
  return (
    <>
      {disagreeing.map((position) => (
        <Pill key={position} label={`${position} disagrees with ${lead}`} icon="compare-arrows" tone="warning" />
      ))}
      {wideSpread && <Pill label={`Judges over ${WIDE_SPREAD}% apart`} icon="unfold-more" tone="warning" />}
    </>
  );
}
