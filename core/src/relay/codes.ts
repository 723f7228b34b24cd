import { sha256 } from '@noble/hashes/sha2.js';
import { base32nopad, hex, utf8 } from '@scure/base';
import { SheetContent } from '../api/sheets';
import { fromThousandths, toThousandths } from '../scoring/fraction';
import { OUTCOMES, POSITIONS, TOP_MARK } from '../scoring/vocabulary';
import { spareSheetId } from '../sheets/identity';
import { ByteReader, listBytes, numberBytes } from './bytes';
import { TAG_BYTES, type RelayedJudge, type RelayedSheet, type RelayedVersion } from './relayedSheet';

const FORMAT = 1;
const CHECK_BYTES = 4;
const UUID_BYTES = 16;
const HALF_MARKS = TOP_MARK * 2 + 1;
/** About 85 modules across, which a phone reads off a tablet at arm's length. */
const CODE_BYTES = 420;
/** Keeps even a much-amended sheet of 100 movements within what a QR code can hold. */
const VERSIONS_TOGETHER = 4;

export const DAMAGED_CODE = 'That code was not read properly. Scan it again.';

export interface MarksCode {
  /** From `eventTag`. */
  event: string;
  sheets: RelayedSheet[];
}

const checkOf = (bytes: Uint8Array): Uint8Array => sha256(bytes).slice(0, CHECK_BYTES);

/** The UUID that `id` ends with, if there is one. */
const uuidBytes = (id: string | null): number[] => (id ? [1, ...hex.decode(id.slice(-36).replaceAll('-', ''))] : [0]);

const readUuid = (reader: ByteReader): string | null =>
  reader.number() ? hex.encode(reader.take(UUID_BYTES)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') : null;

const judgeKey = ({ id, name }: RelayedJudge): string => `${id} ${name}`;

function versionBytes({ amendment, judge, content }: RelayedVersion, judgeKeys: string[]): number[] {
  const { marks, errors, technicalPenalty, outcome } = content;
  // Each mark shares a number with the count of movements skipped before it, so it is nearly always one byte.
  const steps = marks.map(
    ({ no, mark }, index) => (no - (marks[index - 1]?.no ?? 0) - 1) * HALF_MARKS + (mark ?? 0) * 2,
  );
  const penalties = [errors, toThousandths(technicalPenalty)];
  const head = [amendment, judgeKeys.indexOf(judgeKey(judge)), OUTCOMES.indexOf(outcome), ...penalties];
  return [...head.flatMap(numberBytes), ...listBytes(steps, numberBytes)];
}

function readVersion(reader: ByteReader, judges: RelayedJudge[]): RelayedVersion {
  const [amendment, judge, outcome] = [reader.number(), reader.oneOf(judges), reader.oneOf(OUTCOMES)];
  const [errors, technicalPenalty] = [reader.number(), fromThousandths(reader.number())];
  let no = 0;
  const marks = reader.list(() => {
    const step = reader.number();
    no += Math.floor(step / HALF_MARKS) + 1;
    return { no, mark: (step % HALF_MARKS) / 2 };
  });
  return { amendment, judge, content: SheetContent.parse({ marks, errors, technicalPenalty, outcome }) };
}

function codeBytes({ event, sheets }: MarksCode): number[] {
  const judges = new Map(sheets.flatMap(({ versions }) => versions.map(({ judge }) => [judgeKey(judge), judge])));
  return [
    ...hex.decode(event),
    ...listBytes([...judges.values()], ({ id, name }) => [
      ...uuidBytes(id),
      ...listBytes([...utf8.decode(name)], (byte) => [byte]),
    ]),
    ...listBytes(sheets, ({ tag, spareId, position, bridleNo, versions }) => [
      ...hex.decode(tag),
      ...uuidBytes(spareId),
      ...[POSITIONS.indexOf(position), bridleNo ?? 0].flatMap(numberBytes),
      ...listBytes(versions, (version) => versionBytes(version, [...judges.keys()])),
    ]),
  ];
}

function readBytes(reader: ByteReader): MarksCode {
  const event = hex.encode(reader.take(TAG_BYTES));
  const judges = reader.list(() => ({ id: readUuid(reader), name: utf8.encode(reader.take(reader.number())) }));
  const sheets = reader.list((): RelayedSheet => {
    const [tag, spare] = [hex.encode(reader.take(TAG_BYTES)), readUuid(reader)];
    const [position, bridleNo] = [reader.oneOf(POSITIONS), reader.number() || null];
    const versions = reader.list(() => readVersion(reader, judges));
    return { tag, spareId: spare && spareSheetId(spare), position, bridleNo, versions };
  });
  return { event, sheets };
}

function inParts(sheet: RelayedSheet): RelayedSheet[] {
  const [versions, later] = [sheet.versions.slice(0, VERSIONS_TOGETHER), sheet.versions.slice(VERSIONS_TOGETHER)];
  return [{ ...sheet, versions }, ...(later.length > 0 ? inParts({ ...sheet, versions: later }) : [])];
}

/** The text of each QR code, with the sheets in it. Every code stands alone. */
export function writeCodes({ event, sheets }: MarksCode): { text: string; sheets: RelayedSheet[] }[] {
  const groups: RelayedSheet[][] = [];
  for (const sheet of sheets.flatMap(inParts)) {
    const last = groups.at(-1);
    if (last && codeBytes({ event, sheets: [...last, sheet] }).length <= CODE_BYTES) last.push(sheet);
    else groups.push([sheet]);
  }
  return groups.map((group) => {
    const bytes = Uint8Array.from(codeBytes({ event, sheets: group }));
    return { text: `EQM${FORMAT}:${base32nopad.encode(Uint8Array.of(...bytes, ...checkOf(bytes)))}`, sheets: group };
  });
}

/** What a scanned code holds, or why it is of no use. */
export function readCode(text: string): MarksCode | string {
  const [, format, body = ''] = /^EQM(\d+):(.*)$/.exec(text) ?? [];
  if (!format) return 'That QR code does not hold marks. On the judge’s tablet, choose Show marks to the desk.';
  if (Number(format) !== FORMAT) return 'That code comes from another version of the app. Type its sheets in instead.';
  try {
    const all = base32nopad.decode(body);
    const bytes = all.slice(0, -CHECK_BYTES);
    const isWhole = hex.encode(checkOf(bytes)) === hex.encode(all.slice(-CHECK_BYTES));
    return isWhole ? readBytes(new ByteReader(bytes)) : DAMAGED_CODE;
  } catch {
    return DAMAGED_CODE;
  }
}
