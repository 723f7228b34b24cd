import { plural } from '@equestrian/core/text/plural';
import { Refusal } from '../../refusal';
import type { Row } from './rows';

const ROWS_LISTED = 100;

/** Gathers everything wrong with a file, so that it can be fixed in one go. */
export class Problems {
  private readonly causes = new Map<string, string[]>();

  add({ place }: Pick<Row, 'place'>, cause: string): void {
    this.causes.set(place, [...(this.causes.get(place) ?? []), cause]);
  }

  /** The refusal's `fields` holds the causes by row. */
  refuseIfAny(): void {
    const byRow = new Intl.Collator('en', { numeric: true });
    const listed = [...this.causes]
      .sort(([a], [b]) => byRow.compare(a, b))
      .slice(0, ROWS_LISTED)
      .map(([place, causes]) => [place, causes.join(' ')] as const);
    if (!listed[0]) return;
    const others = this.causes.size - 1;
    const more = others > 0 ? ` ${plural(others, 'more row needs', 'more rows need')} fixing.` : '';
    throw new Refusal(422, 'bad-rows', listed[0].join(': ') + more, Object.fromEntries(listed));
  }
}
