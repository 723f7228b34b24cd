import type { ListedPost } from '@equestrian/core/api/sitePosts';
import type { ReactNode } from 'react';
import { Pill, type PillProps } from '../primitives/Pill';

const LOOKS: Record<ListedPost['status'], PillProps> = {
  draft: { label: 'Draft', icon: 'edit-note' },
  published: { label: 'Published', icon: 'check-circle', tone: 'success' },
  changed: { label: 'Changes to publish', icon: 'pending', tone: 'warning' },
};

export function PostStatusPill({ status }: Pick<ListedPost, 'status'>): ReactNode {
  return <Pill {...LOOKS[status]} />;
}
