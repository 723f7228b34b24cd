import type { TestReading } from '@equestrian/core/api/imports';
import { readTest } from '../../documents/dressageTest/readTest';
import { isTestHeader } from '../../documents/dressageTest/tableLines';
import { readDelimited, readLines } from '../../documents/table/delimited';
import { readTable } from '../../documents/table/readTable';
import type { Row } from '../../documents/table/rows';
import type { Account } from '../../policies/actor';
import { requireAdmin } from '../../policies/organisers';
import type { Context } from '../context';

/** Commas are part of the wording, unless a header shows that they separate columns. */
function pastedRows(text: string): Row[] {
  if (text.includes('\t')) return readDelimited(text, '\t');
  const lines = readLines(text);
  const isTable = lines.some((line) =>
    isTestHeader({
      ...line,
      cells: line.cells
        .join()
        .split(/[,;|]/)
        .map((cell) => cell.trim()),
    }),
  );
  return isTable ? readDelimited(text) : lines;
}

/** `source` is pasted text, or a file. */
export async function readTestSource(
  { db }: Context,
  account: Account,
  orgId: string,
  source: string | Buffer,
): Promise<TestReading> {
  await requireAdmin(db, account, orgId);
  return readTest(typeof source === 'string' ? [{ name: '', rows: pastedRows(source) }] : await readTable(source));
}
