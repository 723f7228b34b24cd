import type { DressageTest } from '@equestrian/core/api/tests';
import { scoreSheet, type Score } from '@equestrian/core/scoring/score';
import { openDesk, type Desk } from '@equestrian/core/sheets/desk';
import { asksToSubmit, isSheetKey, pressKey, type Key } from '@equestrian/core/sheets/keyboard';
import { learnPhrases } from '@equestrian/core/sheets/phrases';
import { createStore, type StoreApi } from 'zustand';
import type { Problem } from '../../offline/actions';
import type { SheetView } from '../../offline/sheets/view';
import type { SheetRef } from '../../offline/storage/keys';
import { habitsOf, rememberHabits } from '../../store/judgeHabits';
import { judging } from '../judging/engine';
import { trail } from './trail';

export type SheetDialog = 'review' | 'options' | 'outcome' | 'move' | 'shift' | 'versions' | 'rides' | 'keys';

export type MarkableSheet = SheetView & { test: DressageTest };

export interface SheetState {
  sheet: MarkableSheet;
  desk: Desk;
  score: Score;
  dialog: SheetDialog | null;
}

const isSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Joins the pen and the undo history to the engine, which alone owns the marks. Parts of the screen select from `state`. */
export class OpenSheet {
  readonly ref: SheetRef;
  readonly state: StoreApi<SheetState>;
  /** `state` once it is painted and saved. Most of the screen follows this, so nothing holds up a mark or its write. */
  readonly settled: StoreApi<SheetState>;
  private isEditing = false;

  constructor(
    sheet: MarkableSheet,
    readonly judgeName: string,
  ) {
    this.ref = { folderId: sheet.folderId, sheetId: sheet.sheetId };
    const desk = openDesk(sheet.test, sheet.content, habitsOf(judgeName).order);
    this.state = createStore<SheetState>(() => ({
      sheet,
      desk,
      score: scoreSheet(sheet.test, sheet.content),
      dialog: null,
    }));
    this.settled = createStore(this.state.getState);
  }

  watch(): () => void {
    const stops = [
      trail(this.state, this.settled, ({ sheet }) => sheet.saveState === 'saving'),
      judging.store.watchSheet(this.ref, () => this.isEditing || this.follow()),
    ];
    this.follow();
    return () => stops.forEach((stop) => stop());
  }

  act(step: (desk: Desk) => Desk): void {
    const before = this.state.getState().desk;
    const desk = step(before);
    this.isEditing = true;
    const problem = desk.content === before.content ? null : judging.actions.edit(this.ref, desk.content);
    this.isEditing = false;
    this.follow(problem ? { ...before, notice: problem } : desk);
    if (desk.habit !== before.habit) rememberHabits(this.judgeName, { order: desk.habit });
  }

  /** Says whether the key meant anything here. */
  press(key: Key): boolean {
    const { desk, dialog } = this.state.getState();
    if (dialog || !isSheetKey(key)) return false;
    if (asksToSubmit(desk, key)) this.show('review');
    else this.act((now) => pressKey(now, key));
    return true;
  }

  show(dialog: SheetDialog | null): void {
    this.state.setState({ dialog });
  }

  submit(amendmentReason: string): Problem {
    const { content, amending, kind } = this.state.getState().sheet;
    const problem = judging.actions.submit(this.ref, amendmentReason);
    if (problem) return problem;
    if (!amending && kind !== 'practice')
      rememberHabits(this.judgeName, { phrases: learnPhrases(habitsOf(this.judgeName).phrases, content) });
    return null;
  }

  /** When the marks changed under the pen (another tab, a move, a submission), undoing would write over them. */
  private follow(desk = this.state.getState().desk): void {
    const before = this.state.getState();
    const view = judging.store.sheet(this.ref);
    if (!view?.test) return;
    const test = view.test.id === before.sheet.test.id ? before.sheet.test : view.test;
    const isOurs = test === desk.test && view.locked === before.sheet.locked && isSame(view.content, desk.content);
    const next = isOurs ? desk : openDesk(test, view.content, desk.habit);
    const isUnchanged = next.content === before.desk.content && test === before.sheet.test;
    const ride = isSame(view.ride, before.sheet.ride) ? before.sheet.ride : view.ride;
    const score = isUnchanged ? before.score : scoreSheet(test, next.content);
    const isDialogMoot = view.locked !== before.sheet.locked || (before.dialog === 'versions' && !view.hasSetAside);
    this.state.setState({
      sheet: { ...view, test, ride },
      desk: next,
      score,
      dialog: isDialogMoot ? null : before.dialog,
    });
  }
}
