import type { ClassProgress } from '@equestrian/core/api/results';
import type { ReactNode } from 'react';
import { Pill } from '../../primitives/Pill';
import { ProvisionalPill } from '../../results/scoreParts';

export function PublicationPill({ publication }: Pick<ClassProgress, 'publication'>): ReactNode {
  if (!publication) return <Pill label="Not published" icon="visibility-off" />;
  return publication.provisional ? <ProvisionalPill /> : <Pill label="Published" icon="check-circle" tone="success" />;
}
