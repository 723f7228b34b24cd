import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { push, type PushMessage } from '../services/push';
import { showToast } from '../store/toast';
import { arenaKey } from './organiser/useDesk';
import { useSession } from './useSession';

// A tablet that comes back into range sends a morning's sheets in a burst.
const GATHER_FOR = 300;

/** Listens for news while the app is open. Whatever was missed is fetched on connecting, as it is on opening. */
export function usePush(openPath: (path: string) => void): void {
  const { token } = useSession();
  const reads = useQueryClient();

  const announce = useEffectEvent(({ name, data }: PushMessage) => {
    if (name === 'results:published')
      showToast(data.title, 'success', { label: 'See results', onPress: () => openPath(data.path) });
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshSoon(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        void reads.invalidateQueries();
      }, GATHER_FOR);
    }
    function refreshFor({ name, data }: PushMessage): void {
      if (name !== 'desk:changed') return refreshSoon();
      const keys = [['tablets', data.eventId], ...data.arenas.map((arena) => arenaKey(data.eventId, arena))];
      for (const queryKey of keys) void reads.invalidateQueries({ queryKey });
    }
    const stops = [
      push.onConnect(refreshSoon),
      push.onMessage(refreshFor),
      push.onMessage((message) => announce(message)),
      push.register(token),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [token, reads]);
}
