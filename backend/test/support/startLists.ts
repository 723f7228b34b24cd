import writeWorkbook from 'write-excel-file/node';
import { atVenue, createShow } from './show';

/** A form holding `content` (text, bytes or a list of lines) as its file. */
export function fileForm(content, fields = {}) {
  const form = new FormData();
  form.set('file', new Blob([Array.isArray(content) ? content.join('\n') : content]), 'list.csv');
  for (const [name, value] of Object.entries(fields)) form.set(name, JSON.stringify(value));
  return form;
}

/** An .xlsx from { sheet name: rows }. */
export const workbook = (sheets) =>
  writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

/** A show with a morning class, "Preliminary 1B", and an afternoon one, "Novice 2C". */
export async function showToImportInto(origin) {
  const show = await createShow(origin);
  const morning = await show.addClass({ name: 'Preliminary 1B' });
  const afternoon = await show.addClass({ name: 'Novice 2C', startTime: atVenue('14:00') });
  const send = (query) => (content, answers?) =>
    show.organiser.send('POST', `${show.path}/entries/import${query}`, fileForm(content, answers && { answers }));
  return { ...show, morning, afternoon, preview: send('?preview=true'), import: send('') };
}
