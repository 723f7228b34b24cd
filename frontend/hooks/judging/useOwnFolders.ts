import { belongsTo } from '../../offline/sheets/folder';
import { asHeld, type OwnFolder } from '../../offline/sheets/runningOrder';
import { useStandIns } from '../../store/standIns';
import { useSession } from '../useSession';
import { judgingSessionOf } from './sessions';
import { useFolders } from './useFolders';

/** The signed-in judge's downloads, newest first. A shared tablet also holds other judges', which stay out of sight. */
export function useOwnFolders(): OwnFolder[] {
  const session = judgingSessionOf(useSession());
  const standIns = useStandIns();
  return useFolders()
    .filter((folder) => belongsTo(session, folder))
    .map((folder) => asHeld(folder, standIns[folder.id]))
    .sort((a, b) => b.downloadedAt.localeCompare(a.downloadedAt));
}

export const useOwnFolder = (folderId: string): OwnFolder | null =>
  useOwnFolders().find(({ id }) => id === folderId) ?? null;
