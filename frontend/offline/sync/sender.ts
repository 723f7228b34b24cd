import { Health } from '@equestrian/core/api/common';
import { MINUTE, SECOND } from '@equestrian/core/time/durations';
import { Listeners } from '../listeners';
import type { JudgingSession, Transport } from '../ports';
import { finishMoves } from '../sheets/moves';
import { scopeOf } from '../storage/keys';
import { createQueue } from '../storage/queue';
import type { SheetStore } from '../sheetStore';
import { hear } from './answers';
import { Courier, type Delivery } from './courier';
import { voidOldReceipts, waitingParcels } from './outbox';
import { pruneSent } from './prune';
import { tokensFor } from './tokens';

const DRAFT_DELAY = 10 * SECOND;
const FIRST_RETRY = 2 * SECOND;
/** Also how often a tablet with nothing to send checks that the server has not been restored. */
export const LONGEST_WAIT = MINUTE;
export const RETRY_REFUSED_EVERY = 10 * MINUTE;

export interface SyncState {
  /** Whether our own server answered last time; null before the first try. */
  online: boolean | null;
  sending: boolean;
  /** Submitted sheets, of every judge on this device, that the server has not yet answered. */
  waiting: number;
  refused: number;
  /** Folders with something to send and no session that the server accepts. */
  needSignIn: string[];
  /** By the server's clock. */
  lastContact: string | null;
}

export interface SenderPorts {
  transport: Transport;
  /** Every session on the device, locked or not. */
  sessions(): Promise<JudgingSession[]>;
}

/** The one sender. It never gives up on a sheet, and every run of it is safe to repeat or to kill. */
export class Sender {
  private readonly courier: Courier;
  private readonly listeners = new Listeners();
  private readonly inTurn = createQueue();
  private syncState: SyncState = {
    online: null,
    sending: false,
    waiting: 0,
    refused: 0,
    needSignIn: [],
    lastContact: null,
  };
  private nextRun: Promise<boolean> | null = null;
  private timer: { wait: number; cancel: () => void } | null = null;
  private started = false;
  private failures = 0;
  private refusedTriedAt: number | null = null;

  constructor(
    private readonly store: SheetStore,
    private readonly ports: SenderPorts,
  ) {
    this.courier = new Courier(store, ports.transport);
    store.watchOverview(() => this.recount());
  }

  state(): SyncState {
    return this.syncState;
  }

  watch(listener: () => void): () => void {
    return this.listeners.add('state', listener);
  }

  /** Sends now and then by timer, until the returned function is called. */
  start(): () => void {
    this.started = true;
    const stopWatching = this.store.watchEverySheet(() => {
      if (this.failures === 0) this.runWithin(DRAFT_DELAY);
    });
    void this.send();
    return () => {
      this.started = false;
      stopWatching();
      this.clearTimer();
    };
  }

  /** Resolves, after a run that began no earlier than this call, to whether all went well. Never rejects. */
  send({ retryRefused = false } = {}): Promise<boolean> {
    if (retryRefused) this.refusedTriedAt = null;
    return (this.nextRun ??= this.inTurn(async () => {
      this.nextRun = null;
      this.clearTimer();
      const succeeded = await this.run().catch(() => false);
      this.update({ sending: false });
      this.failures = succeeded ? 0 : this.failures + 1;
      if (!succeeded) this.clearTimer();
      this.runWithin(succeeded ? LONGEST_WAIT : Math.min(LONGEST_WAIT, FIRST_RETRY * 2 ** (this.failures - 1)));
      return succeeded;
    }));
  }

  private async run(): Promise<boolean> {
    const { store } = this;
    if (!(await store.open())) return false;
    // Most people never judge, and their phones have no reason to call.
    if (store.downloads.values().length + store.records.values().length === 0) return true;
    const heard = await hear(Health, this.ports.transport.health());
    if (heard.kind !== 'reply') {
      this.update({ online: false });
      return false;
    }
    const server = heard.body;
    this.update({ online: true, lastContact: server.now });
    voidOldReceipts(store, server);
    const succeeded = await this.deliverAll(server);
    await store.flush();
    finishMoves(store);
    await pruneSent(store, server);
    return succeeded;
  }

  private async deliverAll(server: Health): Promise<boolean> {
    const now = Date.parse(server.now);
    const retryRefused = this.refusedTriedAt === null || Math.abs(now - this.refusedTriedAt) >= RETRY_REFUSED_EVERY;
    if (retryRefused) this.refusedTriedAt = now;
    const parcels = waitingParcels(this.store, server.serverId, retryRefused);
    const sessions = parcels.length > 0 ? await this.ports.sessions() : [];
    const needSignIn: string[] = [];
    let succeeded = true;

    for (const folderId of new Set(parcels.map((parcel) => parcel.folderId))) {
      const own = parcels.filter((parcel) => parcel.folderId === folderId);
      let delivery: Delivery = 'unauthorised';
      for await (const token of tokensFor(folderId, sessions, { store: this.store, transport: this.ports.transport })) {
        this.update({ sending: true });
        delivery = await this.courier.deliver(server, token, own);
        if (delivery !== 'unauthorised') break;
      }
      if (delivery === 'unauthorised') needSignIn.push(folderId);
      if (delivery === 'offline') this.update({ online: false });
      if (delivery === 'offline' || delivery === 'troubled') succeeded = false;
    }
    // Refused sheets have had their turn only if the server was there to hear them.
    if (retryRefused && !succeeded) this.refusedTriedAt = null;
    this.update({ needSignIn });
    return succeeded;
  }

  private runWithin(wait: number): void {
    if (!this.started || (this.timer && this.timer.wait <= wait)) return;
    this.clearTimer();
    this.timer = { wait, cancel: this.store.device.clock.after(wait, () => void this.send()) };
  }

  private clearTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }

  private recount(): void {
    if (this.store.state().phase !== 'ready') return;
    const records = this.store.records.values().filter(({ folderId }) => scopeOf(folderId));
    const statuses = records.map((record) => this.store.sheet(record)?.status);
    const count = (wanted: string): number => statuses.filter((status) => status === wanted).length;
    this.update({ waiting: count('waiting'), refused: count('refused') });
  }

  private update(change: Partial<SyncState>): void {
    const state = { ...this.syncState, ...change };
    if (JSON.stringify(state) === JSON.stringify(this.syncState)) return;
    this.syncState = state;
    this.listeners.tell('state');
  }
}
