import type { RescueFile } from '@equestrian/core/api/rescue';
import { SheetActions } from './actions';
import { DeskActions } from './desk/actions';
import { downloadEvent, type DownloadRequest } from './download';
import type { Device, JudgingSession } from './ports';
import { rescueFileOf } from './rescue';
import { isWritable } from './storage/probe';
import { SheetStore } from './sheetStore';
import { Sender, type SenderPorts } from './sync/sender';

export interface JudgingEngine {
  store: SheetStore;
  actions: SheetActions;
  desk: DeskActions;
  sender: Sender;
  download(session: JudgingSession, request: DownloadRequest): Promise<string>;
  rescueFile(): Promise<RescueFile>;
  /** Writes, reads back and removes a trial value. */
  isWritable(): Promise<boolean>;
}

export function createEngine(ports: Device & SenderPorts): JudgingEngine {
  const store = new SheetStore(ports);
  const sender = new Sender(store, ports);
  return {
    store,
    sender,
    actions: new SheetActions(store, () => void sender.send()),
    desk: new DeskActions(store, () => void sender.send()),
    download: (session, request) => downloadEvent({ store, transport: ports.transport }, session, request),
    rescueFile: () => rescueFileOf(store),
    isWritable: () => isWritable(ports),
  };
}
