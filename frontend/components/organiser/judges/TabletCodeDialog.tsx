import type { TabletCode } from '@equestrian/core/api/judges';
import { labelledDateTime, type Zone } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { SERVER_URL } from '../../../platform/serverAddress';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Pill } from '../../primitives/Pill';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { space } from '../../theme/scales';
import { useIsWide } from '../../theme/useTheme';

const STEPS = [
  `While the tablet has signal, open this app on it, or go to ${SERVER_URL.replace(/^https?:\/\//, '')}.`,
  'On Sign in, tap "Enter a tablet code" and type the code.',
  'Tap "Download event" and wait for "Ready offline".',
];

interface TabletCodeDialogProps extends TabletCode {
  judgeName: string;
  zone: Zone;
  onClose: () => void;
}

export function TabletCodeDialog({ judgeName, code, expiresAt, zone, onClose }: TabletCodeDialogProps): ReactNode {
  const large = useIsWide() && { fontSize: 56, lineHeight: 68 };
  return (
    <Dialog title={`Tablet code for ${judgeName}`} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Card variant="inset" style={{ paddingVertical: space.xl }}>
        <Text
          selectable
          centred
          tabular
          variant="display"
          colour="green"
          testID="tablet-code"
          style={[{ letterSpacing: 3 }, large]}
        >
          {code}
        </Text>
        <Text centred variant="small" colour="muted">
          Works once, on one tablet, until {labelledDateTime(expiresAt, zone)}. Make another for a second tablet.
        </Text>
      </Card>
      {STEPS.map((step, index) => (
        <Row key={step} align="flex-start">
          <Pill label={String(index + 1)} tone="success" />
          <Text style={{ flex: 1 }}>{step}</Text>
        </Row>
      ))}
    </Dialog>
  );
}
