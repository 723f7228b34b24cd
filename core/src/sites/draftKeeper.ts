import { isSame, merge, type Tidy } from './drafts';

export interface Revision {
  revision: number;
  changedBy: string | null;
}

/** What the device stores while the server lacks something that was typed. */
export interface Kept<Saved, Fields> {
  saved: Saved;
  mine: Fields;
  sent: Fields | null;
  /** Another editor's copy that clashes with mine. Nothing is sent until the clash is settled. */
  theirs: Saved | null;
}

export interface DraftState<Saved, Fields> extends Kept<Saved, Fields> {
  isSaving: boolean;
  /** Why the server refused the last save. */
  refusal: string | null;
  /** False when the device could not store the last change. */
  isOnDevice: boolean;
}

export type SaveAnswer<Saved> =
  { kind: 'saved' | 'behind'; record: Saved } | { kind: 'refused'; message: string } | { kind: 'unreachable' };

export interface DraftPorts<Saved, Fields> {
  fieldsOf: (record: Saved) => Fields;
  tidy: Tidy<Fields>;
  send: (revision: number, fields: Fields) => Promise<SaveAnswer<Saved>>;
  keep: (kept: Kept<Saved, Fields> | null) => Promise<void>;
  onChange: (state: DraftState<Saved, Fields>) => void;
}

/** Holds what one editor has typed until the server has it, and never saves over another editor's work. */
export class DraftKeeper<Saved extends Revision, Fields extends object> {
  state: DraftState<Saved, Fields>;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: DraftPorts<Saved, Fields>,
    kept: Kept<Saved, Fields>,
  ) {
    this.state = { ...kept, isSaving: false, refusal: null, isOnDevice: true };
  }

  isUnsaved({ saved, mine, sent, theirs }: Kept<Saved, Fields> = this.state): boolean {
    return !!sent || !!theirs || !isSame(this.ports.tidy(mine), this.ports.fieldsOf(saved));
  }

  /** The fields that both editors changed. */
  clashes(state: Kept<Saved, Fields> = this.state): (keyof Fields)[] {
    return state.theirs ? this.mergeWith(state.theirs, state).clashes : [];
  }

  edit(change: Partial<Fields>): void {
    this.set({ mine: { ...this.state.mine, ...change }, refusal: null });
    if (this.state.theirs) this.takeIn(this.state.theirs);
  }

  /** Takes news of the server's copy, from any source. News older than what is known is ignored. */
  hear(record: Saved): void {
    const known = this.state.theirs ?? this.state.saved;
    if (record.revision >= known.revision && !isSame(record, known)) this.takeIn(record);
  }

  /** Ends a clash, taking the other editor's value for the fields named and keeping mine for the rest. */
  settle(taken: (keyof Fields)[]): void {
    const { theirs } = this.state;
    if (!theirs) return;
    const { merged } = this.mergeWith(theirs);
    for (const name of taken) merged[name] = this.ports.fieldsOf(theirs)[name];
    this.set({ saved: theirs, mine: merged, sent: null, theirs: null });
  }

  discard(): void {
    const saved = this.state.theirs ?? this.state.saved;
    this.set({ saved, mine: this.ports.fieldsOf(saved), sent: null, theirs: null, refusal: null });
  }

  /** One save at a time. Resolves with whether the server then has everything. */
  save(): Promise<boolean> {
    const done = this.turn.then(() => this.sendLatest()).then(() => !this.isUnsaved());
    this.turn = done;
    return done;
  }

  private async sendLatest(): Promise<void> {
    if (this.state.theirs || !this.isUnsaved()) return;
    // An unanswered save goes again first, so that it is never mistaken for another editor's.
    const isRepeat = !!this.state.sent;
    const sent = this.state.sent ?? this.ports.tidy(this.state.mine);
    const { revision } = this.state.saved;
    this.set({ sent, isSaving: true, refusal: null });
    const answer = await this.ports.send(revision, sent);
    this.set({ isSaving: false });

    if (answer.kind === 'unreachable') return;
    if (answer.kind === 'refused') {
      this.set({ sent: null, refusal: answer.message });
      return isRepeat ? this.sendLatest() : undefined;
    }
    const { record } = answer;
    if (answer.kind === 'behind') this.takeIn(record);
    else if (this.state.saved.revision <= record.revision) this.accept(record, sent);
    this.set({ sent: null });
    if (isRepeat || (answer.kind === 'behind' && record.revision !== revision)) await this.sendLatest();
  }

  private accept(record: Saved, sent: Fields): void {
    const { fieldsOf, tidy } = this.ports;
    const { mine, theirs } = this.state;
    this.set({ saved: record, mine: merge({ base: sent, mine, sent }, fieldsOf(record), tidy).merged });
    if (theirs) this.takeIn(theirs);
  }

  private mergeWith(
    record: Saved,
    { saved, mine, sent }: Kept<Saved, Fields> = this.state,
  ): ReturnType<typeof merge<Fields>> {
    const { fieldsOf, tidy } = this.ports;
    return merge({ base: fieldsOf(saved), mine, sent }, fieldsOf(record), tidy);
  }

  private takeIn(record: Saved): void {
    const { merged, clashes } = this.mergeWith(record);
    if (clashes.length > 0) return this.set({ theirs: record });
    const sent = record.revision === this.state.saved.revision ? this.state.sent : null;
    this.set({ saved: record, mine: merged, sent, theirs: null });
  }

  private set(change: Partial<DraftState<Saved, Fields>>): void {
    this.show(change);
    const { saved, mine, sent, theirs } = this.state;
    const note = (isOnDevice: boolean) => (): void => {
      if (isOnDevice !== this.state.isOnDevice) this.show({ isOnDevice });
    };
    this.ports.keep(this.isUnsaved() ? { saved, mine, sent, theirs } : null).then(note(true), note(false));
  }

  private show(change: Partial<DraftState<Saved, Fields>>): void {
    this.state = { ...this.state, ...change };
    this.ports.onChange(this.state);
  }
}
