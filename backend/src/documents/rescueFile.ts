import { RescuedEvent, RescuedSheet, RescueFile, RESCUE_KIND } from '@equestrian/core/api/rescue';
import { Signature } from '@equestrian/core/api/sheets';
import * as z from 'zod';
import { invalid } from '../refusal';

const AGAIN = 'Export it from the tablet again, and do not open or edit it.';

// Sheets and signatures are checked one at a time, as in a sync, so that a damaged one cannot hold up the rest.
const Unchecked = z.array(z.unknown());
const LooseFile = RescueFile.omit({ createdAt: true }).extend({
  events: z.array(
    RescuedEvent.extend({
      sheets: z.array(RescuedSheet.extend({ uploads: Unchecked, otherVersions: Unchecked })),
      signatures: Unchecked.transform((all) => all.flatMap((each) => Signature.safeParse(each).data ?? [])),
    }),
  ),
});

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readRescueFile(bytes: Uint8Array): z.infer<typeof LooseFile> {
  const text = new TextDecoder().decode(bytes);
  if (!text.includes(RESCUE_KIND)) throw invalid('file', `That is not a rescue file as a tablet saves it. ${AGAIN}`);
  const json = jsonIn(text);
  if (json === undefined) throw invalid('file', `That rescue file is damaged or cut short. ${AGAIN}`);
  const { data, error } = LooseFile.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  const place = issue?.path.join('.') || 'its start';
  throw invalid(
    'file',
    issue && place === 'version' ? issue.message : `That rescue file is damaged at ${place}. ${AGAIN}`,
  );
}
