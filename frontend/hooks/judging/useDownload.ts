import { useState } from 'react';
import { currentSession } from '../../services/session';
import { judging } from './engine';
import { judgingSessionOf } from './sessions';

export interface Download {
  /** From 0 to 1 while downloading, else null. */
  progress: number | null;
  problem: string | null;
  /** Resolves to the folder's id once the event is ready offline, or to null with `problem` set. */
  start(): Promise<string | null>;
}

export function useDownload(eventId: string, { whole = false, desk = false } = {}): Download {
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function start(): Promise<string | null> {
    const session = currentSession();
    setProblem(session ? null : 'Sign in to download this event.');
    if (!session) return null;
    setProgress(0);
    const folderId = await judging
      .download(judgingSessionOf(session), { eventId, whole, desk, onProgress: setProgress })
      .catch((error: Error) => setProblem(error.message));
    setProgress(null);
    return folderId ?? null;
  }

  return { progress, problem, start };
}
