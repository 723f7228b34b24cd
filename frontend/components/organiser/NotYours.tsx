import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../feedback/EmptyState';

export function NotYours(): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title="This is not one of your events"
      message="Only its club's admins can manage it. Check the link, and that you signed in with the right account."
      action={{ label: 'Your events', onPress: () => go.to('OrganiserEvents') }}
    />
  );
}
