import type { Signature } from '@equestrian/core/api/sheets';
import { MINUTE, SECOND } from '@equestrian/core/time/durations';
import { Listeners } from './listeners';
import type { Device } from './ports';
import { folderOf, type Folder } from './sheets/folder';
import { mergeRecords } from './sheets/merge';
import { finishMoves } from './sheets/moves';
import { SheetRecord } from './sheets/record';
import { signatureOf, Signer, signerKey } from './sheets/signers';
import { summaryOf, viewOf, type SheetView } from './sheets/view';
import { Downloads } from './storage/downloads';
import { SHEET_PREFIX, sheetKey, SIGNER_PREFIX, type SheetRef } from './storage/keys';
import { Ledger } from './storage/ledger';

const FIRST_REREAD = 3 * SECOND;

const OVERVIEW = 'overview';
const ANY_SHEET = 'any sheet';

export interface StorageState {
  /** Until it is 'ready', a missing sheet or event may only be unread. 'failed' retries by itself. */
  phase: 'opening' | 'ready' | 'failed';
  /** A write has failed and is being retried. */
  failing: boolean;
  /** Saved sheets and downloads that could not be read. */
  unreadable: number;
}

const rowOf = (view: SheetView | null | undefined): string => (view ? JSON.stringify(summaryOf(view)) : '');

/** Everything that the device holds. Reads are synchronous, and return the same object until something changes. */
export class SheetStore {
  readonly records: Ledger<SheetRecord>;
  readonly signers: Ledger<Signer>;
  readonly downloads: Downloads;
  private readonly listeners = new Listeners();
  private readonly views = new Map<string, SheetView | null>();
  private folderList: Folder[] | null = null;
  private storageState: StorageState = { phase: 'opening', failing: false, unreadable: 0 };
  private opening: Promise<boolean> | null = null;
  private cancelReread: (() => void) | null = null;
  private rereadAfter = FIRST_REREAD;

  constructor(readonly device: Device) {
    this.records = new Ledger(device, {
      prefix: SHEET_PREFIX,
      schema: SheetRecord,
      merge: mergeRecords,
      onChange: (key) => this.sheetChanged(key),
    });
    this.signers = new Ledger(device, {
      prefix: SIGNER_PREFIX,
      schema: Signer,
      merge: (_base, mine) => mine,
      onChange: () => this.overviewChanged(),
    });
    this.downloads = new Downloads(device, () => {
      this.views.clear();
      this.folderList = null;
      this.updateState();
      this.listeners.tellAll();
    });
    device.storage.watch((key) => void this.read([key]));
  }

  /** Reads storage unless that is done, and says whether it is. */
  async open(): Promise<boolean> {
    return this.storageState.phase === 'ready' || this.reread();
  }

  /** Reads storage again, for a tab that slept through another's writes. */
  reread(): Promise<boolean> {
    return (this.opening ??= this.readAll().finally(() => (this.opening = null)));
  }

  /** Says whether everything entered so far is stored, after trying once more. */
  async flush(): Promise<boolean> {
    return (await Promise.all([this.signers.flush(), this.records.flush()])).every(Boolean);
  }

  state(): StorageState {
    return this.storageState;
  }

  hasUnsaved(): boolean {
    return this.records.unsavedStates().length > 0;
  }

  sheet(ref: SheetRef): SheetView | null {
    // Before the first read, a marked sheet would look blank.
    if (this.storageState.phase !== 'ready') return null;
    const key = sheetKey(ref);
    if (!this.views.has(key)) {
      const sources = {
        record: this.records.get(key),
        folder: this.downloads.get(ref.folderId),
        unreadable: this.records.unreadable.has(key),
        saveState: this.records.saveState(key),
      };
      this.views.set(key, viewOf(ref, sources));
    }
    return this.views.get(key) ?? null;
  }

  /** The downloads for judging. The desk's are not among them. */
  folders(): Folder[] {
    return (this.folderList ??= this.storageState.phase === 'ready' ? this.listFolders() : []);
  }

  folder(folderId: string): Folder | null {
    return this.folders().find(({ id }) => id === folderId) ?? null;
  }

  signature(signatureId: string): Signature | null {
    return signatureOf(this.signers.get(signerKey(signatureId)));
  }

  watchSheet(ref: SheetRef, listener: () => void): () => void {
    return this.listeners.add(sheetKey(ref), listener);
  }

  /** Tells of changes to `state` and `folders`, which a further mark on a draft is not. */
  watchOverview(listener: () => void): () => void {
    return this.listeners.add(OVERVIEW, listener);
  }

  watchEverySheet(listener: () => void): () => void {
    return this.listeners.add(ANY_SHEET, listener);
  }

  private listFolders(): Folder[] {
    const records = this.records.values();
    const judged = this.downloads.values().filter(({ download }) => !download.desk);
    return judged.map((stored) => {
      const { folderId } = stored;
      const touched = records.filter((record) => record.folderId === folderId).map(({ sheetId }) => sheetId);
      const sheets = [...new Set([...stored.sheetsById.keys(), ...touched])].flatMap((sheetId) => {
        const view = this.sheet({ folderId, sheetId });
        // An emptied sheet whose ride has gone is of no more use. A blank spare has just been opened.
        const isLeftOver = view?.sinceMarked === 'gone' && view.status === 'not-started' && !view.hasSetAside;
        return view && !isLeftOver ? [summaryOf(view)] : [];
      });
      return folderOf(stored, this.signers.values(), sheets);
    });
  }

  private async readAll(): Promise<boolean> {
    const keys = await this.device.storage.keys().catch(() => null);
    if (keys) await this.read(keys);
    else this.rereadSoon();
    if (keys) finishMoves(this);
    if (this.storageState.phase !== 'ready') {
      this.folderList = null;
      this.updateState(keys ? 'ready' : 'failed');
      this.listeners.tellAll();
    }
    return keys !== null;
  }

  private async read(keys: readonly string[]): Promise<void> {
    const reads = await Promise.all([this.records.read(keys), this.signers.read(keys), this.downloads.read(keys)]);
    // A sheet already in memory counts too: the read may have been of another tab's submission.
    if (reads.includes(false) || this.downloads.unreadable.size > 0) this.rereadSoon();
  }

  private rereadSoon(): void {
    this.cancelReread ??= this.device.clock.after(this.rereadAfter, () => {
      this.cancelReread = null;
      // Damage that lasts must not have the whole of storage read every few seconds.
      this.rereadAfter = Math.min(MINUTE, this.rereadAfter * 2);
      void this.reread();
    });
  }

  private sheetChanged(key: string): void {
    const before = this.views.get(key);
    this.views.delete(key);
    const after = before && this.sheet(before);
    this.listeners.tell(key);
    this.listeners.tell(ANY_SHEET);
    if (!before || rowOf(before) !== rowOf(after)) this.overviewChanged();
    else if (this.updateState()) this.listeners.tell(OVERVIEW);
  }

  private overviewChanged(): void {
    this.folderList = null;
    this.updateState();
    this.listeners.tell(OVERVIEW);
  }

  private updateState(phase = this.storageState.phase): boolean {
    const failing = [...this.records.unsavedStates(), ...this.signers.unsavedStates()].includes('failed');
    const state = { phase, failing, unreadable: this.records.unreadable.size + this.downloads.unreadable.size };
    if (JSON.stringify(state) === JSON.stringify(this.storageState)) return false;
    this.storageState = state;
    return true;
  }
}
