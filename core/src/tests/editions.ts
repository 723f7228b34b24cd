import type { SheetContent } from '../api/sheets';
import type { DressageTest } from '../api/tests';
import { fromThousandths, toThousandths } from '../scoring/fraction';
import { describePenalties } from '../scoring/wording';

const numbersOf = ({ movements }: DressageTest): string => String(movements.map(({ no }) => no).sort());

/** Why marks given on one edition cannot be scored on another, or null when they can. */
export function whyNotRescorable(from: DressageTest, to: DressageTest): string | null {
  return numbersOf(from) === numbersOf(to)
    ? null
    : `Edition ${to.edition} adds, drops or renumbers movements, so the marks would no longer line up with them.`;
}

/** The same marks on another edition. Each technical fault then costs what that edition says. */
export function carriedOver(from: DressageTest, to: DressageTest, content: SheetContent): SheetContent {
  const faults = toThousandths(content.technicalPenalty) / toThousandths(from.technicalStep);
  return { ...content, technicalPenalty: fromThousandths(Math.round(faults * toThousandths(to.technicalStep))) };
}

/** The differences that can change a score or a placing. */
export function scoringChanges(from: DressageTest, to: DressageTest): string[] {
  const movements = to.movements.flatMap(({ no, coefficient, collective }) => {
    const was = from.movements.find((each) => each.no === no) ?? { coefficient, collective };
    return [
      was.coefficient !== coefficient && `Movement ${no}: coefficient ${was.coefficient} becomes ${coefficient}`,
      was.collective !== collective && `Movement ${no} is ${collective ? 'now' : 'no longer'} a collective`,
    ];
  });
  return [
    ...movements,
    from.maxPoints !== to.maxPoints && `Maximum: ${from.maxPoints} becomes ${to.maxPoints}`,
    describePenalties(from) !== describePenalties(to) && describePenalties(to),
  ].filter((change) => change !== false);
}
