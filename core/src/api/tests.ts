import * as z from 'zod';
import { POINTS_ONLY } from '../scoring/presets';
import { maxPointsOf } from '../scoring/score';
import { PENALTY_UNITS } from '../scoring/vocabulary';
import { freeText, Id, line, wholeNumber } from './common';

export const MOVEMENT_LIMIT = 100;

export const MovementNo = wholeNumber(1, 999);
export const PenaltyAmount = z.number('Enter a number.').min(0).max(1000).multipleOf(0.001, 'Use at most 3 decimals.');
const PenaltyStep = PenaltyAmount.max(100, 'Enter at most 100.').positive('Enter more than 0.');

export const Movement = z.object({
  no: MovementNo,
  text: freeText(600).trim(),
  coefficient: wholeNumber(1, 10),
  collective: z.boolean().default(false),
});
export type Movement = z.infer<typeof Movement>;

export const PenaltyRules = z.object({
  errorPenalties: z.array(PenaltyStep).max(9).default(POINTS_ONLY.errorPenalties),
  errorUnit: z.enum(PENALTY_UNITS).default(POINTS_ONLY.errorUnit),
  technicalStep: PenaltyStep.default(POINTS_ONLY.technicalStep),
  technicalUnit: z.enum(PENALTY_UNITS).default(POINTS_ONLY.technicalUnit),
});
export type PenaltyRules = z.infer<typeof PenaltyRules>;

export const NewTest = PenaltyRules.extend({
  name: line('a name'),
  movements: z
    .array(Movement)
    .min(1, 'Add at least one movement.')
    .max(MOVEMENT_LIMIT, `A test holds at most ${MOVEMENT_LIMIT} movements.`)
    .refine(
      (movements) => new Set(movements.map(({ no }) => no)).size === movements.length,
      'Two movements share a number.',
    ),
  /** The maximum printed on the paper test, which catches a wrong coefficient before anyone rides. */
  printedMax: wholeNumber(1, 10_000).optional(),
}).superRefine(({ movements, printedMax }, context) => {
  const maxPoints = maxPointsOf(movements);
  if (printedMax === undefined || printedMax === maxPoints) return;
  const message = `These movements add up to ${maxPoints}, not ${printedMax}. Look for a missing row or a wrong coefficient.`;
  context.addIssue({ code: 'custom', path: ['printedMax'], message });
});
export type NewTest = z.infer<typeof NewTest>;

export const DressageTest = PenaltyRules.extend({
  id: Id,
  name: z.string(),
  /** A test is frozen once a class uses it; an edit then makes the next edition, with a new id. */
  edition: z.int(),
  movements: z.array(Movement),
  maxPoints: z.int(),
});
export type DressageTest = z.infer<typeof DressageTest>;

export const ListedTest = DressageTest.extend({ inUse: z.boolean() });
export type ListedTest = z.infer<typeof ListedTest>;
