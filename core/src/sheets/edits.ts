import type { Incident, MarkRow, SheetContent } from '../api/sheets';
import type { PenaltyRules } from '../api/tests';
import { fromThousandths, toThousandths } from '../scoring/fraction';

/** Where words go: a movement's comment, or the closing remarks. */
export type Note = number | 'remarks';

export function rowOf(content: SheetContent, no: number): MarkRow {
  return content.marks.find((row) => row.no === no) ?? { no, mark: null, comment: '' };
}

export const isEmptyRow = ({ mark, comment }: MarkRow): boolean => mark === null && comment === '';

export function withRow(content: SheetContent, no: number, change: Partial<Omit<MarkRow, 'no'>>): SheetContent {
  const rows = [...content.marks.filter((row) => row.no !== no), { ...rowOf(content, no), ...change }];
  return { ...content, marks: rows.filter((row) => !isEmptyRow(row)).sort((a, b) => a.no - b.no) };
}

export function textOf(content: SheetContent, note: Note): string {
  return note === 'remarks' ? content.remarks : rowOf(content, note).comment;
}

export function withText(content: SheetContent, note: Note, text: string): SheetContent {
  return note === 'remarks' ? { ...content, remarks: text } : withRow(content, note, { comment: text });
}

/** The one place where the list and its totals change, which keeps them in step. */
function withIncidents(
  rules: PenaltyRules,
  content: SheetContent,
  kind: Incident['kind'],
  by: 1 | -1,
  incidents: Incident[],
): SheetContent {
  if (kind === 'error') return { ...content, incidents, errors: Math.max(0, content.errors + by) };
  const penalty = toThousandths(content.technicalPenalty) + by * toThousandths(rules.technicalStep);
  return { ...content, incidents, technicalPenalty: fromThousandths(Math.max(0, penalty)) };
}

export function addIncident(rules: PenaltyRules, content: SheetContent, incident: Incident): SheetContent {
  return withIncidents(rules, content, incident.kind, 1, [...content.incidents, incident]);
}

/** An incident to take back. A sheet from elsewhere may count a penalty without naming its movement. */
export interface Penalty {
  kind: Incident['kind'];
  no: number | null;
}

export function penaltiesOn(rules: PenaltyRules, content: SheetContent): Penalty[] {
  const faults = Math.ceil(toThousandths(content.technicalPenalty) / toThousandths(rules.technicalStep));
  const untied = (kind: Penalty['kind'], count: number): Penalty[] => {
    const tied = content.incidents.filter((incident) => incident.kind === kind).length;
    return Array.from({ length: count - tied }, () => ({ kind, no: null }));
  };
  return [...content.incidents, ...untied('error', content.errors), ...untied('fault', faults)];
}

export function removePenalty(rules: PenaltyRules, content: SheetContent, { kind, no }: Penalty): SheetContent {
  const index = penaltiesOn(rules, content).findIndex((each) => each.kind === kind && each.no === no);
  if (index < 0) return content;
  const kept = content.incidents.filter((_, each) => each !== index);
  return withIncidents(rules, content, kind, -1, kept);
}
