import type { DownloadedSheet, EventDownload } from '@equestrian/core/api/sheets';
import * as z from 'zod';
import type { Device } from '../ports';
import { decode, encode, storedWith } from './format';
import { deskFolderId, FOLDER_PREFIX, folderIdOf, PART_PREFIX } from './keys';
import { createQueue } from './queue';

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
const PART_LENGTH = 400_000;

/** Written last, so it only ever names parts that are all there. */
const Head = z.object({
  edition: z.string(),
  parts: z.int(),
  downloadedAt: z.string(),
  /** The accounts that downloaded this folder, and so may open it with no signal. */
  userIds: z.array(z.string()),
});
type Head = z.infer<typeof Head>;

export interface Download extends EventDownload {
  /** Marks the desk's download. It lists the submissions that the server had counted before it was fetched. */
  desk?: { accountedFor: string[] };
}

export interface StoredDownload extends Head {
  folderId: string;
  download: Download;
  sheetsById: Map<string, DownloadedSheet>;
}

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

const partKeys = (folderId: string, { edition, parts }: Head): string[] =>
  Array.from({ length: parts }, (_, index) => `${PART_PREFIX}${folderId}/${edition}/${index}`);

/** What the server sent for each folder. It holds no marks of this device's, so it can always be fetched again. */
export class Downloads {
  readonly unreadable = new Set<string>();
  private readonly byFolder = new Map<string, StoredDownload>();
  private all: StoredDownload[] = [];
  private readonly inTurn = createQueue();

  constructor(
    private readonly device: Device,
    private readonly onChange: () => void,
  ) {}

  get(folderId: string): StoredDownload | undefined {
    return this.byFolder.get(folderId);
  }

  /** The same list until a download changes. */
  values(): StoredDownload[] {
    return this.all;
  }

  async read(keys: readonly string[]): Promise<void> {
    const folderIds = keys.filter((key) => key.startsWith(FOLDER_PREFIX)).map((key) => key.slice(FOLDER_PREFIX.length));
    await this.inTurn(() => Promise.all(folderIds.map((folderId) => this.takeIn(folderId))));
  }

  /** Rejects, leaving any earlier download in place, unless every part was stored. */
  save(download: Download, userId: string | null, onProgress?: (share: number) => void): Promise<string> {
    const { storage, clock, newId } = this.device;
    const eventId = download.event.id;
    const folderId = download.desk ? deskFolderId(download.serverId, eventId) : folderIdOf({ ...download, eventId });
    return this.inTurn(async () => {
      const before = await storage.read(FOLDER_PREFIX + folderId);
      const leftOver = await this.storedParts(folderId);
      const parts = split(encode(download));
      const userIds = [...new Set([...(this.get(folderId)?.userIds ?? []), ...(userId ? [userId] : [])])];
      const head = { edition: newId(), parts: parts.length, downloadedAt: clock.now().toISOString(), userIds };
      for (const [index, key] of partKeys(folderId, head).entries()) {
        await storage.replace(key, null, parts[index] ?? '');
        onProgress?.((index + 1) / parts.length);
      }
      if (!(await storage.replace(FOLDER_PREFIX + folderId, before, encode(head)))) {
        throw new Error('Another tab stored this event at the same time.');
      }
      this.hold(folderId, head, download);
      // A tab that is writing these parts read the old head, so its download fails instead of losing them.
      await Promise.allSettled(leftOver.map((key) => storage.remove(key)));
      return folderId;
    });
  }

  remove(folderId: string): Promise<void> {
    return this.inTurn(async () => {
      const keys = [FOLDER_PREFIX + folderId, ...(await this.storedParts(folderId))];
      for (const key of keys) await this.device.storage.remove(key);
      this.byFolder.delete(folderId);
      this.all = [...this.byFolder.values()];
      this.onChange();
    });
  }

  private async storedParts(folderId: string): Promise<string[]> {
    return (await this.device.storage.keys()).filter((key) => key.startsWith(`${PART_PREFIX}${folderId}/`));
  }

  private async takeIn(folderId: string): Promise<void> {
    const { storage } = this.device;
    try {
      const text = await storage.read(FOLDER_PREFIX + folderId);
      if (text === null) return void this.unreadable.delete(folderId);
      const head = decode(Head, text);
      if (head.edition === this.get(folderId)?.edition) return;
      const parts = await Promise.all(partKeys(folderId, head).map((key) => storage.read(key)));
      if (parts.includes(null)) throw new Error('Part of the download is missing.');
      this.hold(folderId, head, decode(storedWith<EventDownload>('sheets'), parts.join('')));
    } catch {
      if (!this.byFolder.has(folderId)) this.unreadable.add(folderId);
      this.onChange();
    }
  }

  private hold(folderId: string, head: Head, download: EventDownload): void {
    const sheetsById = new Map(download.sheets.map((sheet) => [sheet.id, sheet]));
    this.byFolder.set(folderId, { ...head, folderId, download, sheetsById });
    this.all = [...this.byFolder.values()];
    this.unreadable.delete(folderId);
    this.onChange();
  }
}
