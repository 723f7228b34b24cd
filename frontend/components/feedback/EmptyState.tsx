import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../primitives/Button';
import { Card } from '../primitives/Card';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/palette';
import { space } from '../theme/scales';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: space.xxl }}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text colour="muted" centred style={{ maxWidth: 420 }}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}

export function ErrorState({
  title = 'That did not load',
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  const retry: ButtonProps = { label: 'Retry', icon: 'refresh', variant: 'tinted', onPress: onRetry };
  return <EmptyState icon="error-outline" tone="error" title={title} message={message} action={retry} />;
}
