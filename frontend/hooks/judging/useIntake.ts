import { RESCUE_BYTE_LIMIT, RESCUE_TOO_LARGE } from '@equestrian/core/api/rescue';
import { useRef, useState } from 'react';
import type { Intake } from '../../offline/desk/actions';
import { pickFile } from '../../platform/filePicker';
import { codesInPicture, textOf } from '../../platform/pickedContents';
import { pickPicture } from '../../platform/picturePicker';
import { messageOf } from '../useWrite';
import { judging } from './engine';

const NO_CODE = 'No QR code could be read in that picture. Take it again, closer and square on.';

export interface IntakeResult {
  /** Counts results, so that a second one like the first can be told from it. */
  count: number;
  /** What was taken, or why nothing was. */
  outcome: Intake | string;
  isStored: boolean;
}

export interface IntakeWays {
  latest: IntakeResult | null;
  fromCamera(text: string): void;
  fromPicture(): void;
  fromRescueFile(): void;
}

/** The ways that marks reach the desk. Nothing is reported as taken until storage has answered. */
export function useIntake(folderId: string): IntakeWays {
  const [latest, setLatest] = useState<IntakeResult | null>(null);
  const inView = useRef<string | null>(null);

  async function report(taking: Promise<Intake | string | null>): Promise<void> {
    const outcome = await taking.catch(messageOf);
    if (outcome === null) return;
    const isStored = await judging.store.flush();
    setLatest((before) => ({ count: (before?.count ?? 0) + 1, outcome, isStored }));
  }

  async function takePicture(): Promise<Intake | string | null> {
    const picture = await pickPicture();
    if (!picture) return null;
    const [text] = await codesInPicture(picture).catch(() => []);
    return text ? judging.desk.takeCode(folderId, text) : NO_CODE;
  }

  async function takeFile(): Promise<Intake | string | null> {
    const file = await pickFile(['.json', 'application/json', 'application/octet-stream', 'text/plain']);
    if (!file) return null;
    if ((file.size ?? 0) > RESCUE_BYTE_LIMIT) return RESCUE_TOO_LARGE;
    return judging.desk.takeRescueFile(folderId, await textOf(file));
  }

  return {
    latest,
    fromCamera(text) {
      // A camera reports the same code many times a second.
      if (text === inView.current) return;
      inView.current = text;
      void report(Promise.resolve(judging.desk.takeCode(folderId, text)));
    },
    fromPicture: () => void report(takePicture()),
    fromRescueFile: () => void report(takeFile()),
  };
}
