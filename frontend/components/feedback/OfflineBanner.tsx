import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { space } from '../theme/scales';
import { Banner } from './Banner';

const EDGE_TO_EDGE = { borderRadius: 0, paddingVertical: space.sm, paddingHorizontal: space.gutter };

export function OfflineBanner({ message }: { message: string }): ReactNode {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  return (
    isOffline &&
    isFocused && <Banner tone="warning" icon="cloud-off" title="Offline" message={message} style={EDGE_TO_EDGE} />
  );
}
