import { oneLine, plainWords, quoted, shortened, type Row } from '../table/rows';

/** Each column's headers, without spaces or punctuation. Where a file has several, the earlier pattern wins. */
const HEADERS = {
  class: [
    /^class(name|title)$/,
    /^class(es|entered)?$/,
    /^(competition|comp)(name)?$/,
    /^(dressage)?test(name)?$/,
    /^(section|division|level|event)(name)?$/,
  ],
  rider: [/^riders?(full)?(names?)?$|^nameofrider$/, /^(competitor|athlete|entrant|exhibitor|participant)s?(name)?$/],
  firstName: [/^(riders?|competitor|athlete)?((first|given|christian)names?|forename|first)$/],
  lastName: [/^(riders?|competitor|athlete)?((last|family)name|surname|last)$/],
  name: [/^(full)?name$/],
  horse: [
    /^(horses?|pony|horse(or)?pony|ponyhorse)(full|registered|competition)?(names?)?$|^nameof(horse|pony)$/,
    /^(mount|equine)(name)?$/,
  ],
  bridleNo: [
    /^bridle(no|number|num|nr)?$|^bn(o)?$/,
    /^(back|bib|head|horse|competitor|comp|saddlecloth|start)(no|number|num|nr)$|^bib$/,
    /^(no|number|num|nr)$/,
  ],
  time: [/^(start|starting|ride|test|dressage|draw|scheduled)times?$/, /^(date(and)?)?times?$/, /^starts?(at)?$/],
  date: [/^(ride|start|class)?(date|day)$/],
  email: [/^riders?email(address)?$/, /^(contact)?email(address)?$/],
  status: [/^(entry|ride)?status$/],
} satisfies Record<string, RegExp[]>;

export type Field = keyof typeof HEADERS;
const FIELDS = Object.keys(HEADERS) as Field[];

export interface Columns {
  indexOf: Partial<Record<Field, number>>;
  /** The columns that are kept as they are. */
  extras: [index: number, header: string][];
  width: number;
  /** Why the header cannot be used, if it can't. */
  fault: string | null;
}

// "Time (AEST)" is a time, "Bridle #" a bridle number, and "#" alone only counts the rows.
const headerKey = (cell: string): string =>
  plainWords(
    cell
      .slice(0, 80)
      .replace(/\(.*\)/s, '')
      .replace(/(?<=\w)\s*#/, ' no'),
  ).replaceAll(' ', '');

function bestColumns(keys: string[], field: Field): number[] {
  for (const pattern of HEADERS[field]) {
    const found = keys.flatMap((key, index) => (pattern.test(key) ? index : []));
    if (found.length > 0) return found;
  }
  return [];
}

function extraColumns(cells: string[], used: (number | undefined)[]): Columns['extras'] {
  const taken = new Set<string>();
  return cells.flatMap((cell, index): Columns['extras'] => {
    if (used.includes(index)) return [];
    const header = shortened(oneLine(cell), 100) || `Column ${index + 1}`;
    const unique = taken.has(header) ? `${header} (column ${index + 1})` : header;
    taken.add(unique);
    return [[index, unique]];
  });
}

/** The row's columns, if it is a header: one that names the horse and the rider. */
export function columnsOf({ cells }: Row): Columns | null {
  if (!cells.some((cell) => /horse|pony|mount|equine/i.test(cell))) return null;
  const keys = cells.map(headerKey);
  const found = new Map(FIELDS.map((field) => [field, bestColumns(keys, field)]));
  const has = (field: Field): boolean => Boolean(found.get(field)?.length);
  if (!has('horse') || !(has('rider') || has('name') || has('lastName'))) return null;

  // The rider is "Rider", else a first name and a surname, else "Name". "Rider" or "Name" beside a lone surname is the first name.
  if (has('lastName') && !has('firstName'))
    found.set('firstName', found.get(has('rider') ? 'rider' : 'name') ?? []).delete('rider');
  if (!has('rider') && !has('lastName')) found.set('rider', found.get('name') ?? []);
  if (has('rider')) for (const part of ['firstName', 'lastName'] as const) found.delete(part);
  found.delete('name');

  const indexOf: Columns['indexOf'] = Object.fromEntries([...found].map(([field, [index]]) => [field, index]));
  const { date, status, ...read } = indexOf;
  const twins = [...found.values()].find((indexes) => indexes.length > 1);
  const fault = twins
    ? `The columns ${twins.map((index) => quoted(cells[index] ?? '')).join(' and ')} mean the same thing. Rename or delete one.`
    : null;
  return { indexOf, extras: extraColumns(cells, Object.values(read)), width: cells.length, fault };
}
