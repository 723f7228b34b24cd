import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box or a table cell. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row gap="xs" role="alert" aria-live="polite">
          <Icon name="error-outline" size={16} colour="error" />
          <Text variant="small" colour="error" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text variant="small" colour="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
