import { plural } from '@equestrian/core/text/plural';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useDownload } from '../../../hooks/judging/useDownload';
import { useRefusedAtDesk, type OfflineDesk } from '../../../hooks/judging/useOfflineDesk';
import { useStartsOffline } from '../../../hooks/judging/useReadiness';
import { useSyncState } from '../../../hooks/judging/useSender';
import { useIsOffline } from '../../../hooks/useConnection';
import { Banner } from '../../feedback/Banner';
import { Button } from '../../primitives/Button';

/** How fresh the download is, and what the server has yet to receive. */
export function DeskState({ desk: { folderId, download, downloadedAt } }: { desk: OfflineDesk }): ReactNode {
  const { progress, problem, start } = useDownload(download.event.id, { desk: true });
  const { waiting } = useSyncState();
  const refused = useRefusedAtDesk(folderId);
  const startsOffline = useStartsOffline();
  const isOffline = useIsOffline();
  const age = `Start list as at ${labelledDateTime(downloadedAt, download.event.timezone)}.`;
  return (
    <>
      <Banner
        tone={startsOffline ? 'success' : 'neutral'}
        icon="offline-pin"
        title={startsOffline ? 'Ready offline' : 'Downloaded'}
        message={waiting > 0 ? `${age} ${plural(waiting, 'sheet')} waiting to send.` : age}
      >
        {!isOffline && (
          <Button
            label="Update"
            variant="outlined"
            size="small"
            busy={progress !== null}
            onPress={() => void start()}
          />
        )}
      </Banner>
      {!!problem && <Banner tone="error" message={problem} />}
      {!!refused && <Banner tone="error" title="Refused by the server, and still on this device" message={refused} />}
    </>
  );
}
