import type { ResultsReview } from '../api/results';
import { plural } from '../text/plural';

/** What stands in the way of final results, such as "2 missing sheets and 1 open flag". Empty when nothing does. */
export function gapsIn({ missingSheets, openFlags }: Pick<ResultsReview, 'missingSheets' | 'openFlags'>): string {
  return [missingSheets && plural(missingSheets, 'missing sheet'), openFlags && plural(openFlags, 'open flag')]
    .filter(Boolean)
    .join(' and ');
}

export const hasAnyResult = (rows: { outcome: string | null }[]): boolean =>
  rows.some(({ outcome }) => outcome !== null);
