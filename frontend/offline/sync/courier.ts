import type { Health } from '@equestrian/core/api/common';
import { SyncReply, type SyncResult } from '@equestrian/core/api/sheets';
import type { Transport } from '../ports';
import { readDeviceId } from '../storage/deviceId';
import type { SheetStore } from '../sheetStore';
import { hear } from './answers';
import { fileReceipt, type Parcel } from './outbox';
import { signaturesFor } from './uploads';

/** Small enough for one bar of signal, and never more signatures than a request may hold. */
const BATCH_SIZE = 50;

/** 'troubled' means that the server is there but did not take everything, so it is worth trying again. */
export type Delivery = 'delivered' | 'troubled' | 'unauthorised' | 'offline';

function answersEach(parcels: Parcel[], results: SyncResult[]): boolean {
  const matches = ({ upload }: Parcel, index: number): boolean =>
    results[index]?.id === upload.id && results[index].revision === upload.revision;
  return results.length === parcels.length && parcels.every(matches);
}

/** Takes parcels to the server in batches, and files a receipt for each one that it answers. */
export class Courier {
  private batchSize = BATCH_SIZE;
  private deviceId: string | null = null;

  constructor(
    private readonly store: SheetStore,
    private readonly transport: Transport,
  ) {}

  async deliver(server: Health, token: string, parcels: Parcel[], size = this.batchSize): Promise<Delivery> {
    let outcome: Delivery = 'delivered';
    for (let start = 0; start < parcels.length; start += size) {
      const delivery = await this.deliverBatch(server, token, parcels.slice(start, start + size));
      if (delivery === 'offline' || delivery === 'unauthorised') return delivery;
      if (delivery === 'troubled') outcome = delivery;
    }
    return outcome;
  }

  private async deliverBatch(server: Health, token: string, parcels: Parcel[]): Promise<Delivery> {
    const deviceId = (this.deviceId ??= await readDeviceId(this.store.device));
    const sheets = parcels.map(({ upload }) => upload);
    const request = { deviceId, sheets, signatures: signaturesFor(this.store, sheets) };
    const heard = await hear(SyncReply, this.transport.sync(token, request));
    const half = Math.ceil(parcels.length / 2);

    if (heard.kind === 'reply') {
      const { serverId, epoch, results } = heard.body;
      if (serverId !== server.serverId || !answersEach(parcels, results)) return 'offline';
      parcels.forEach((parcel, index) => this.file(parcel, { epoch, now: server.now }, results[index]));
      this.batchSize = Math.min(BATCH_SIZE, this.batchSize * 2);
      return epoch === server.epoch ? 'delivered' : 'troubled';
    }
    if (heard.kind === 'silence') {
      // The batch may have been too much for a weak signal, or for a proxy.
      this.batchSize = half;
      return 'offline';
    }
    if (heard.status === 401) return 'unauthorised';
    if (heard.status === 429) return 'offline';
    // Halving also finds a sheet that the server chokes on, so that it cannot hold up the rest.
    if (parcels.length > 1) return this.deliver(server, token, parcels, half);
    if (heard.status >= 500) return 'troubled';
    for (const parcel of parcels) this.file(parcel, server, { result: 'refused', message: heard.message });
    return 'delivered';
  }

  private file(
    parcel: Parcel,
    { epoch, now }: Pick<Health, 'epoch' | 'now'>,
    answer?: Pick<SyncResult, 'result' | 'message'>,
  ): void {
    if (!answer) return;
    const { revision } = parcel.upload;
    fileReceipt(this.store, parcel, {
      revision,
      epoch,
      at: now,
      result: answer.result,
      message: answer.message ?? null,
    });
  }
}
