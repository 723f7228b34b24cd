// A class with long words and accented names, and the means to read back what is printed from it.
import { randomUUID } from 'node:crypto';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PENALTY_PRESETS } from '../../../core/src/scoring/presets';
import { createShow } from './show';

export async function fetchFile({ origin, token }, path) {
  const response = await fetch(`${origin}/api${path}`, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The text of each page. */
export async function pagesOf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  await pdf.destroy();
  return pages;
}

export const printed = async (account, path) => pagesOf(await fetchFile(account, path));

export const LONG_COMMENT = 'Fluent at first, then falling onto the inside shoulder and losing the bend. '
  .repeat(6)
  .trim();
const LONG_WORDING = 'Circle left 20 metres in rising trot, letting the horse stretch forward and down. '.repeat(4);
export const SIGNATURE = 'M40 150L90 30L120 160L170 60L210 140L260 90M300 130L380 70L420 140L560 80';

/** 27 rows, two of them collectives at coefficient 2, so 290 points. Errors cost points and faults cost percent. */
const TEST = {
  name: 'Novice practice test',
  ...PENALTY_PRESETS.national.rules,
  movements: Array.from({ length: 27 }, (_, index) => ({
    no: index + 1,
    text:
      index === 2 ? LONG_WORDING : index > 24 ? 'Paces: freedom and regularity' : `Working trot, figure ${index + 1}`,
    coefficient: index > 24 ? 2 : 1,
    collective: index > 24,
  })),
};

/**
 * Judged at C and E. The first ride has 190 points from C with an error and a fault (64.328%), and 203 from E, who saw
 * neither (68.810% with C's penalties). The second retired. The third has no sheets.
 */
export async function judgedPanel(origin, email = '') {
  const show = await createShow(origin);
  const theClass = await show.addClass({ name: 'Novice 2A', test: TEST });
  const entries = await show.addRides(theClass, [
    { rider: 'Thảo Nguyễn', horse: 'Tāwhiri Moonrise', email },
    { rider: 'Zoë O’Rourke', horse: 'Ironbark Jack' },
    { rider: 'Łucja Wiśniewska', horse: 'Waratah Lark' },
  ]);
  const c = await (await show.addJudge([theClass], { name: 'Māia Parata' })).newTablet();
  const e = await (await show.addJudge([theClass], { name: 'Renée Dubois', position: 'E' })).newTablet();
  const signature = { id: randomUUID(), path: SIGNATURE };

  const first = c.upload(entries[0], 6.5, {
    errors: 1,
    technicalPenalty: 0.5,
    incidents: [
      { kind: 'error', no: 2 },
      { kind: 'fault', no: 4 },
    ],
    remarks: 'A willing partnership. Keep the hind legs active.',
    signatureId: signature.id,
  });
  Object.assign(first.marks[0], { mark: 8, comment: 'Straight entry' });
  first.marks[2].comment = LONG_COMMENT;
  const retired = c.upload(entries[1], [6, 4], {
    outcome: 'retired',
    outcomeReason: 'Lost a shoe',
    signatureId: signature.id,
  });
  await c.send([first, retired], { signatures: [signature] });
  await e.sync(e.upload(entries[0], 7, { remarks: 'Pleasing picture from the side.' }));

  /** Types over, or into, a sheet at the desk. */
  async function type(entry, position, content, reason = '') {
    const path = `/sheets/${entry.id}-${position}`;
    const seen = (await show.organiser.get(path)).countedId;
    const whole = { marks: [], errors: 0, technicalPenalty: 0, ...content };
    await show.organiser.post(`${path}/changes`, { kind: 'type', seen, content: whole, reason });
  }
  return { show, theClass, entries, c, e, type, publish: () => show.publish(theClass, { provisional: true }) };
}
