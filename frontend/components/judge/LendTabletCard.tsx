import type { ReactNode } from 'react';
import { useLendTablet } from '../../hooks/judging/useLendTablet';
import { confirm } from '../../store/confirm';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { IconTile } from '../primitives/IconTile';
import { ProgressBar } from '../primitives/ProgressBar';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { HomeScreenNotice } from './HomeScreenNotice';

const QUESTION = {
  title: 'Turn this device into an event tablet?',
  message:
    'It downloads every judge’s sheets, then signs you out of your account here. Whoever holds it can judge this event and do nothing else.',
  confirmLabel: 'Load and sign out',
};

/** For an organiser who is signed in on the tablet that they mean to lend. */
export function LendTabletCard({ eventId }: { eventId: string }): ReactNode {
  const lend = useLendTablet(eventId);
  const ask = async (): Promise<void> => {
    if (await confirm(QUESTION)) lend.send();
  };
  return (
    <Card>
      <Row wrap>
        <IconTile icon="tablet-mac" />
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          <Text variant="strong">A tablet for any judge</Text>
          <Text variant="small" colour="muted">
            Load every sheet on this device, then hand it to any judge or a substitute, with no code and no signal.
          </Text>
        </Column>
        <Button
          label="Load the whole event"
          icon="download"
          variant="tinted"
          busy={lend.busy}
          disabled={lend.disabled}
          onPress={() => void ask()}
        />
      </Row>
      <HomeScreenNotice />
      {lend.busy && <ProgressBar label="Downloading the whole event" value={lend.progress} />}
    </Card>
  );
}
