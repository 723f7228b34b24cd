import type { PenaltyRules } from '../api/tests';
import { plural } from '../text/plural';
import type { PenaltyUnit } from './vocabulary';

export const PENALTY_NAMES = { error: 'Error of course', fault: 'Technical fault' };

export const TIE_RULES = { collectives: 'Tie split on collectives', median: 'Tie split on the median judge' };

export const formatPercent = (percent: number): string => `${percent.toFixed(3)}%`;

export function formatPenalty(amount: number, unit: PenaltyUnit): string {
  return unit === 'percent' ? `${amount}%` : plural(amount, 'point');
}

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

export function formatPlace(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ORDINAL_ENDINGS[place % 10]) || 'th'}`;
}

export function describePenalties({ errorPenalties, errorUnit, technicalStep, technicalUnit }: PenaltyRules): string {
  const steps = [...errorPenalties.map((step) => formatPenalty(step, errorUnit)), 'eliminated'].join(', then ');
  return `Errors of course: ${steps}. Each technical fault: ${formatPenalty(technicalStep, technicalUnit)}.`;
}
