import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useDownload } from '../../../hooks/judging/useDownload';
import { useOwnDesk } from '../../../hooks/judging/useOfflineDesk';
import { useIsOffline } from '../../../hooks/useConnection';
import { useGo } from '../../../navigation/useGo';
import { Banner } from '../../feedback/Banner';
import { HomeScreenNotice } from '../../judge/HomeScreenNotice';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { IconTile } from '../../primitives/IconTile';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';

/** Downloads the event for collating on this device, and from then on opens it. */
export function OfflineDeskCard({ eventId }: { eventId: string }): ReactNode {
  const go = useGo();
  const desk = useOwnDesk(eventId);
  const isOffline = useIsOffline();
  const { progress, problem, start } = useDownload(eventId, { desk: true });
  const open = (): void => go.to('OfflineDesk', { eventId });
  return (
    <Card>
      <Row wrap>
        <IconTile icon="qr-code-scanner" />
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          <Text variant="strong">No signal at the grounds?</Text>
          <Text variant="small" colour="muted">
            {desk
              ? `This device holds the event as at ${labelledDateTime(desk.downloadedAt, desk.download.event.timezone)}.`
              : 'Download the event before you go. Scan marks from the judges’ tablets and print placings with no network.'}
          </Text>
        </Column>
        {desk ? (
          <Button label="Open offline desk" variant="tinted" onPress={open} />
        ) : (
          <Button
            label="Download for the desk"
            icon="download"
            variant="tinted"
            busy={progress !== null}
            disabled={isOffline}
            onPress={() => void start().then((folderId) => folderId && open())}
          />
        )}
      </Row>
      {!desk && <HomeScreenNotice />}
      {progress !== null && <ProgressBar label="Downloading the event" value={progress} />}
      {!!problem && <Banner tone="error" message={problem} />}
    </Card>
  );
}
