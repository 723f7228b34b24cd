import * as z from 'zod';
import { NewTest, type DressageTest, type Movement, type PenaltyRules } from '../api/tests';
import { PENALTY_PRESETS, POINTS_ONLY } from '../scoring/presets';
import { maxPointsOf } from '../scoring/score';
import { describePenalties } from '../scoring/wording';

export type PresetName = keyof typeof PENALTY_PRESETS;

export interface MovementRow {
  text: string;
  coefficient: number | null;
  collective: boolean;
}

export interface TestValues {
  name: string;
  /** Numbered by their order. */
  movements: MovementRow[];
  printedMax: number | null;
  /** Null until chosen: the wrong penalties would give wrong scores. */
  preset: PresetName | null;
  /** The rules under "Points only", whose amounts can be edited. The steps are typed as "2, 4". */
  own: Omit<PenaltyRules, 'errorPenalties' | 'technicalStep'> & { errorSteps: string; technicalStep: number | null };
}

export const blankRow = (collective = false): MovementRow => ({ text: '', coefficient: 1, collective });

export const rowsOf = (movements: readonly Movement[]): MovementRow[] =>
  movements.map(({ text, coefficient, collective }) => ({ text, coefficient, collective }));

export const maxPointsOfRows = (rows: readonly MovementRow[]): number =>
  maxPointsOf(rows.map(({ coefficient }) => ({ coefficient: coefficient || 0 })));

/** The preset with exactly these rules, if any has. */
export function presetOf(rules: PenaltyRules): PresetName | undefined {
  const names = Object.keys(PENALTY_PRESETS) as PresetName[];
  return names.find((name) => describePenalties(PENALTY_PRESETS[name].rules) === describePenalties(rules));
}

export function testValues(test?: DressageTest): TestValues {
  const preset = test ? (presetOf(test) ?? 'pointsOnly') : null;
  const { errorPenalties, errorUnit, technicalStep, technicalUnit } =
    test && preset === 'pointsOnly' ? test : POINTS_ONLY;
  return {
    name: test?.name ?? '',
    movements: test ? rowsOf(test.movements) : [],
    printedMax: test?.maxPoints ?? null,
    preset,
    own: { errorSteps: errorPenalties.join(', '), errorUnit, technicalStep, technicalUnit },
  };
}

const FIELD_FOR: Record<string, { path: string[]; message?: string }> = {
  errorPenalties: { path: ['own', 'errorSteps'], message: 'Enter each error’s penalty in order, such as 2, 4.' },
  technicalStep: { path: ['own', 'technicalStep'] },
};

/** Checks the editor's values with the API's own schema, and puts each fault on the editor's field. */
export const TestForm = z.custom<TestValues>().transform(({ name, movements, printedMax, preset, own }, context) => {
  const { errorSteps, ...ownRules } = own;
  const errorPenalties = errorSteps
    .trim()
    .split(/[\s,;]+/)
    .map(Number);
  const { data, error } = NewTest.safeParse({
    name,
    movements: movements.map((row, index) => ({ ...row, no: index + 1 })),
    printedMax: printedMax ?? undefined,
    ...(preset === 'pointsOnly' ? { ...ownRules, errorPenalties } : preset && PENALTY_PRESETS[preset].rules),
  });
  for (const { path, message } of error?.issues ?? []) {
    // A coefficient's box is too narrow for a sentence.
    const words = path.at(-1) === 'coefficient' ? 'Use 1–10.' : message;
    context.addIssue({ code: 'custom', path, message: words, ...FIELD_FOR[String(path[0])] });
  }
  if (!preset)
    context.addIssue({ code: 'custom', path: ['preset'], message: 'Choose the penalties that this test uses.' });
  return data ?? z.NEVER;
});
