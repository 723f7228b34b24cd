import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../feedback/EmptyState';

export function NeedsClasses(): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      icon="format-list-bulleted"
      title="Add the classes first"
      message="Rides, judges and results each belong to a class."
      action={{ label: 'Go to Classes', onPress: () => go.setParams({ part: 'classes' }) }}
    />
  );
}
