import type { ReactNode } from 'react';
import { checkConnection } from '../../hooks/useConnection';
import { isGone, type Read } from '../../hooks/useRead';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  read: Read<Data>;
  skeleton?: ReactNode;
  /** Shown when the server says that it does not exist, or is not this person's to see. */
  missing?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A read's loading, offline and error states, or its content. The last answer stays up while the server is away. */
export function Loaded<Data>({ read, skeleton = <Skeleton />, missing, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isPaused, isPlaceholderData, refetch } = read;
  if (missing && isGone(error)) return missing;
  if (data !== undefined && !(isPlaceholderData && isPaused)) return children(data);
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Not saved on this device"
        message="This will load by itself when you are back online."
        action={{ label: 'Retry', icon: 'refresh', variant: 'tinted', onPress: checkConnection }}
      />
    );
  }
  return error ? <ErrorState message={error.message} onRetry={refetch} /> : skeleton;
}
