import { useState, type ReactNode } from 'react';
import { useStorageState } from '../../../hooks/judging/useFolders';
import type { OfflineDesk } from '../../../hooks/judging/useOfflineDesk';
import { Skeleton } from '../../feedback/Skeleton';
import { DeviceTrouble } from '../../judge/ReadyCheck';
import { Page } from '../../layout/Page';
import { Button } from '../../primitives/Button';
import { OfflineDeskCard } from './OfflineDeskCard';
import { ScanDialog } from './ScanDialog';

interface DeskPageProps {
  desk: OfflineDesk;
  title: string;
  /** Goes before Scan marks. */
  button?: ReactNode;
  children: ReactNode;
}

/** A page of the offline desk. Each can scan. */
export function DeskPage({ desk, title, button, children }: DeskPageProps): ReactNode {
  const [isScanning, setScanning] = useState(false);
  return (
    <Page
      title={title}
      subtitle={desk.download.event.name}
      offlineMessage="Marks are saved on this device, and sent when there is signal."
      footer={
        <>
          {button}
          <Button label="Scan marks" icon="qr-code-scanner" onPress={() => setScanning(true)} />
        </>
      }
    >
      <DeviceTrouble />
      {children}
      {isScanning && <ScanDialog desk={desk} onClose={() => setScanning(false)} />}
    </Page>
  );
}

export function NotDownloaded({ eventId }: { eventId: string }): ReactNode {
  const { phase } = useStorageState();
  return (
    <Page title="Offline desk">
      <DeviceTrouble />
      {phase === 'ready' ? <OfflineDeskCard eventId={eventId} /> : <Skeleton />}
    </Page>
  );
}
