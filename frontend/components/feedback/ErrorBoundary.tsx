import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/scales';
import { useColours } from '../theme/useTheme';
import { ErrorState } from './EmptyState';

export function Breakdown({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const backgroundColor = useColours().page;
  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor }}>
      <ErrorState title="Something went wrong" message={message} onRetry={onRetry} />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const message = 'This screen could not be shown. Anything already saved is safe.';
    return <Breakdown message={message} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
