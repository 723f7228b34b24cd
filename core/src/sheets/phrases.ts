import type { SheetContent } from '../api/sheets';
import type { Movement } from '../api/tests';

const OWN_KEPT = 100;
const OWN_OFFERED = 6;
const OFFERED = 16;
const LONGEST_PHRASE = 40;

const GENERAL = [
  'Accurate',
  'Active',
  'Balanced',
  'Fluent',
  'Tense',
  'Hurried',
  'More energy',
  'More bend',
  'Above the bit',
  'On the forehand',
  'Behind the vertical',
  'Unsteady contact',
  'Good rhythm',
  'Hollow',
  'Resisting',
  'Quarters in',
];
const FOR_COLLECTIVES = [
  'Regular',
  'Willing',
  'Attentive',
  'Well ridden',
  'More suppleness',
  'More from behind',
  'Quieter hands',
  'Sit taller',
];
const FOR_REMARKS = [
  'A pleasing test',
  'Accurately ridden',
  'A willing partner',
  'Shows promise',
  'Needs to relax',
  'Work on suppleness',
  'Prepare transitions',
  'Use the corners',
];

/** The first topic that a movement's wording names supplies its phrases. */
const TOPICS: [RegExp, string[]][] = [
  [/rein.?back/i, ['Clear steps', 'Straight', 'Dragging', 'Crooked']],
  [/halt/i, ['Straight', 'Square', 'Not square', 'Not immobile', 'Off the line']],
  [/stretch|long rein/i, ['Good stretch', 'Relaxed', 'More stretch', 'Lost rhythm']],
  [
    /yield|half.?pass|shoulder|travers|renvers/i,
    ['Good crossing', 'More angle', 'Quarters leading', 'Quarters trailing'],
  ],
  [/flying|simple change|change of leg/i, ['Clean', 'Straight', 'Late behind', 'Not at the marker']],
  [/pirouette|haunches/i, ['Well centred', 'Too large', 'Stuck behind', 'Lost bend']],
  [/piaffe|passage/i, ['Regular', 'Travelling', 'Uneven steps', 'More lift']],
  [/walk/i, ['Marching', 'Good overtrack', 'Short steps', 'Jogged']],
  [/lengthen|medium|extended/i, ['Covers ground', 'Show more', 'Running', 'Unclear transitions']],
  [/circle|loop|serpentine/i, ['Good shape', 'Too large', 'Too small', 'Falling in', 'Falling out']],
  [/canter/i, ['Prompt', 'Late', 'Wrong lead', 'Broke', 'More jump']],
];

const STARTING_SET = new Set([
  ...GENERAL,
  ...FOR_COLLECTIVES,
  ...FOR_REMARKS,
  ...TOPICS.flatMap(([, phrases]) => phrases),
]);

/** A judge's own phrases, the most used first. */
export type OwnPhrases = { text: string; uses: number }[];

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** With no movement, phrases for the closing remarks. */
export function phrasesFor(movement: Pick<Movement, 'text' | 'collective'> | undefined, own: OwnPhrases): string[] {
  const topic = TOPICS.find(([wording]) => wording.test(movement?.text ?? ''))?.[1] ?? [];
  const fitting = !movement ? FOR_REMARKS : movement.collective ? FOR_COLLECTIVES : topic;
  const favourites = own.slice(0, OWN_OFFERED).map(({ text }) => text);
  return [...new Set([...fitting, ...favourites, ...GENERAL])].slice(0, OFFERED);
}

export function joinPhrase(text: string, phrase: string): string {
  const start = text.trimEnd();
  if (!start) return phrase;
  if (/[.!?]$/.test(start)) return `${start} ${phrase}`;
  // "X" and "HXF" are arena letters, and keep their capitals.
  const midSentence = phrase.replace(/^\p{Lu}(?=\p{Ll})|^A(?= [a-z])/u, (letter) => letter.toLowerCase());
  return `${start}${/[,;:]$/.test(start) ? '' : ','} ${midSentence}`;
}

/** Counts each short phrase in a submitted sheet's comments. Among equals the latest comes first. */
export function learnPhrases(own: OwnPhrases, content: SheetContent): OwnPhrases {
  const used = content.marks
    .flatMap(({ comment }) => comment.split(/[,;\n]|\.(?!\d)/))
    .map((part) => capitalised(part.trim().replace(/\s+/g, ' ')))
    .filter((text) => text.length > 2 && text.length <= LONGEST_PHRASE && !STARTING_SET.has(text));
  let learnt = own;
  for (const text of used) {
    const known = learnt.find((each) => each.text.toLowerCase() === text.toLowerCase());
    learnt = [{ text: known?.text ?? text, uses: (known?.uses ?? 0) + 1 }, ...learnt.filter((each) => each !== known)];
  }
  return [...learnt].sort((a, b) => b.uses - a.uses).slice(0, OWN_KEPT);
}
