import { plural } from '@equestrian/core/text/plural';
import type { ReactNode } from 'react';
import { useFolders } from '../../hooks/judging/useFolders';
import { sendNow, useSyncState } from '../../hooks/judging/useSender';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import type { Folder } from '../../offline/sheets/folder';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { rideName } from './rideWording';

async function sendOrSayWhyNot(): Promise<void> {
  if (await sendNow()) return;
  throw new Error('The server could not be reached. The sheets are safe here, and go when the signal returns.');
}

function signInAdvice(folder: Folder | undefined): string {
  if (!folder) return 'The judge must sign in again on this device, or export the sheets for the organiser.';
  if (!folder.judgeId) return `An organiser must load ${folder.event.name} on this device again.`;
  return `${folder.judge?.name} must sign in on this device again, by account or with a new tablet code, to send their sheets for ${folder.event.name}.`;
}

/** What every judge on this device has still to send. Rides are named only in `own` folders. */
export function Outbox({ own }: { own: Folder[] }): ReactNode {
  const { waiting, refused, needSignIn, sending } = useSyncState();
  const folders = useFolders();
  const send = useDeviceWrite(sendOrSayWhyNot);
  const sheets = own.flatMap((folder) => folder.sheets);
  const ownRefused = sheets.filter(({ status }) => status === 'refused');
  const othersRefused = refused - ownRefused.length;
  const unsent = waiting + refused;
  return (
    <>
      {unsent > 0 && (
        <Banner
          icon="schedule-send"
          title={`${plural(unsent, 'sheet')} waiting to send`}
          message="Saved on this device. Sending is tried whenever there is signal."
        >
          <Button label="Send now" size="small" busy={sending || send.busy} onPress={() => send.send()} />
        </Banner>
      )}
      {unsent === 0 && sheets.some(({ status }) => status === 'sent' || status === 'flagged') && (
        <Banner tone="success" icon="cloud-done" title="Every submitted sheet has been sent" />
      )}
      {ownRefused.map(({ sheetId, ride, message }) => (
        <Banner
          key={sheetId}
          tone="error"
          title={`Refused: ${rideName(ride)}, ${ride.className}`}
          message={`${message ?? ''} The sheet is still on this device. Tell the organiser.`}
        />
      ))}
      {othersRefused > 0 && (
        <Banner
          tone="error"
          title={`The server refused ${plural(othersRefused, 'sheet')}`}
          message="The judge who marked them can see why. Export the sheets for the organiser."
        />
      )}
      {needSignIn.map((folderId) => (
        <Banner
          key={folderId}
          tone="warning"
          title="Sign-in needed to send"
          message={signInAdvice(folders.find(({ id }) => id === folderId))}
        />
      ))}
    </>
  );
}
