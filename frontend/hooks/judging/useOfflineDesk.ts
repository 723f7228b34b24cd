import { useSyncExternalStore } from 'react';
import type { DeskClass } from '../../offline/desk/collation';
import type { StoredDownload } from '../../offline/storage/downloads';
import { useSession } from '../useSession';
import { judging } from './engine';
import { watchOverview } from './useFolders';

export interface OfflineDesk extends StoredDownload {
  classes: DeskClass[];
}

function watchSheets(listener: () => void): () => void {
  const stops = [watchOverview(listener), judging.store.watchEverySheet(listener)];
  return () => stops.forEach((stop) => stop());
}

/** The events that this organiser has downloaded to collate on this device. */
export function useOwnDesks(): StoredDownload[] {
  const session = useSession();
  const downloads = useSyncExternalStore(watchOverview, () => judging.store.downloads.values());
  if (session.kind !== 'account') return [];
  return downloads.filter(
    ({ download, userIds }) =>
      download.desk && download.serverId === session.server.serverId && userIds.includes(session.user.id),
  );
}

export const useOwnDesk = (eventId: string): StoredDownload | undefined =>
  useOwnDesks().find(({ download }) => download.event.id === eventId);

/** The event with every class collated, kept up to date. */
export function useOfflineDesk(eventId: string): OfflineDesk | null {
  const stored = useOwnDesk(eventId);
  const classes = useSyncExternalStore(watchSheets, () => (stored ? judging.desk.classes(stored.folderId) : null));
  return stored && classes ? { ...stored, classes } : null;
}

/** A line for each sheet that the server would not take, with its reason. */
export function useRefusedAtDesk(folderId: string): string {
  return useSyncExternalStore(watchSheets, () =>
    judging.store.records
      .values()
      .filter((record) => record.folderId === folderId)
      .flatMap(({ ride, submissions }) => {
        const refusal = submissions.find(({ receipt }) => receipt?.result === 'refused')?.receipt;
        return refusal ? `${ride.className}, No. ${ride.bridleNo ?? '?'} at ${ride.position}: ${refusal.message}` : [];
      })
      .join('\n'),
  );
}
