import type { Notices } from '@equestrian/core/api/notifications';
import { fetchNotices, markNoticesRead } from '../services/notifications';
import { useRead, type Read } from './useRead';
import { useAccount } from './useSession';
import { useWrite, type Write } from './useWrite';

export const useNotices = (): Read<Notices> => useRead(['notices'], fetchNotices, { enabled: !!useAccount() });
export const useMarkNoticesRead = (): Write<string[]> => useWrite(markNoticesRead);
