/** Markdown being typed, with the caret or selection in it. */
export interface Typing {
  text: string;
  start: number;
  end: number;
}

export type Emphasis = 'bold' | 'italic';
export type Block = 'heading' | 'bullets' | 'numbers';

/** Three stars are both, so these work as bits. */
const STARS: Record<Emphasis, number> = { italic: 1, bold: 2 };
const BLOCK_MARKS: Record<Block, RegExp> = { heading: /^#{1,6} /, bullets: /^[-*+] /, numbers: /^\d+[.)] / };
const ANY_BLOCK_MARK = /^(#{1,6}|[-*+]|\d+[.)]) /;
const EMPHASISED = /(\*{1,3})[^*\s][^*\n]*\1/g;
const WORD = /[\p{L}\p{N}'’]/u;

/** Puts `middle` in place of the selection, and selects it. */
function replace({ text, start, end }: Typing, middle: string, before = '', after = ''): Typing {
  const from = start + before.length;
  return {
    text: text.slice(0, start) + before + middle + after + text.slice(end),
    start: from,
    end: from + middle.length,
  };
}

const selected = ({ text, start, end }: Typing): string => text.slice(start, end);
const caretAt = ({ text }: Typing, at: number): Typing => ({ text, start: at, end: at });

function widen({ text, start, end }: Typing, over: RegExp): Typing {
  while (over.test(text.charAt(start - 1))) start -= 1;
  while (over.test(text.charAt(end))) end += 1;
  return { text, start, end };
}

/** A line's list or heading mark and its outer spaces stay outside the stars, or Markdown would ignore them. */
function partsOf(line: string): { lead: string; stars: number; words: string; tail: string } {
  const inner = line.replace(ANY_BLOCK_MARK, '').trim();
  const at = line.trimEnd().length - inner.length;
  const [, stars = '', words = inner] = /^(\*{1,3})([^*]+)\1$/.exec(inner) ?? [];
  return { lead: line.slice(0, at), stars: stars.length, words, tail: line.slice(at + inner.length) };
}

/** A selection inside words that already have this emphasis takes in all of them. */
function wholeRun(typing: Typing, size: number): Typing {
  const run = [...typing.text.matchAll(EMPHASISED)].find(
    ({ index, 0: all, 1: stars = '' }) =>
      stars.length & size && index < typing.start && typing.end < index + all.length,
  );
  return run ? { ...typing, start: run.index, end: run.index + run[0].length } : typing;
}

/** Switches bold or italic on or off for the selection, or for the word at the caret. */
export function emphasise(typing: Typing, emphasis: Emphasis): Typing {
  const size = STARS[emphasis];
  const target = wholeRun(widen(typing.start === typing.end ? widen(typing, WORD) : typing, /\*/), size);
  const lines = selected(target).split('\n').map(partsOf);
  const worded = lines.filter(({ words }) => words);
  const mark = '*'.repeat(size);
  if (worded.length === 0) return replace(caretAt(typing, typing.end), `${emphasis} words`, mark, mark);

  const isOn = worded.every(({ stars }) => stars & size);
  const changed = lines.map(({ lead, stars, words, tail }) => {
    const marks = '*'.repeat(isOn ? stars - size : stars | size);
    // The same emphasis inside would cancel the new one.
    const plain = words.replace(EMPHASISED, (all, inner: string) =>
      inner.length & size ? all.slice(size, -size) : all,
    );
    return { before: lead + (words && marks), words: plain, after: (words && marks) + tail };
  });
  const [only] = changed;
  if (only && changed.length === 1) return replace(target, only.words, only.before, only.after);
  return replace(target, changed.map(({ before, words, after }) => before + words + after).join('\n'));
}

/** Puts `block` in place of the selection with a blank line on each side, so that it joins no neighbour. */
function standAlone(typing: Typing, block: string): Typing {
  const gap = (edge: string): string => (edge === '' ? '' : '\n\n'.slice(/^\n{0,2}/.exec(edge)?.[0].length));
  const above = [...typing.text.slice(0, typing.start).slice(-2)].reverse().join('');
  return replace(typing, block, gap(above), gap(typing.text.slice(typing.end)));
}

/** Makes the selected lines a heading or a list, or plain again if they already are. */
export function toggleBlock(typing: Typing, block: Block): Typing {
  const end = selected(typing).endsWith('\n') ? typing.end - 1 : typing.end;
  const target = widen({ ...typing, end }, /[^\n]/);
  const lines = selected(target).split('\n');
  const worded = lines.filter((line) => line.trim());
  const bare = (line: string): string => line.replace(ANY_BLOCK_MARK, '');
  const marked = (line: string, index: number): string =>
    `${{ heading: '##', bullets: '-', numbers: `${index + 1}.` }[block]} ${bare(line)}`;

  const isOn = worded.length > 0 && worded.every((line) => BLOCK_MARKS[block].test(line));
  const result = isOn
    ? replace(target, lines.map(bare).join('\n'))
    : standAlone(target, (worded.length > 0 ? worded : ['']).map(marked).join('\n'));
  return lines.length === 1 ? caretAt(result, result.end) : result;
}

/** Enter at the end of a list item starts the next, and on an empty item ends the list. Null for any other typing. */
export function continueList(before: Typing, text: string): Typing | null {
  const { start, end } = before;
  if (start !== end || text !== replace(before, '\n').text) return null;
  const line = widen(before, /[^\n]/);
  const [, number, words] = /^(?:-|(\d+)\.) (.*)$/.exec(selected(line)) ?? [];
  if (words === undefined || line.end !== end) return null;
  const result = words ? replace(before, `\n${number ? `${Number(number) + 1}.` : '-'} `) : replace(line, '\n');
  return caretAt(result, result.end);
}

function reference(words: string, address: string): string {
  const label = words.replace(/\s+/g, ' ').replace(/[\\[\]]/g, '\\$&');
  return `[${label}](${address.replace(/[\s<>]/g, encodeURIComponent).replace(/[\\()]/g, '\\$&')})`;
}

export const selectedWords = (typing: Typing): string => selected(typing).trim();

export function insertLink(typing: Typing, words: string, address: string): Typing {
  const [before, after] = selectedWords(typing) ? selected(typing).split(selectedWords(typing)) : [selected(typing)];
  const result = replace(typing, reference(words, address), before, after);
  return caretAt(result, result.end);
}

/** Goes after the present line, so that no selected words are lost. */
export function insertPicture(typing: Typing, description: string, address: string): Typing {
  const result = standAlone(caretAt(typing, widen(typing, /[^\n]/).end), `!${reference(description, address)}`);
  const withRoom = result.end === result.text.length ? { ...result, text: `${result.text}\n\n` } : result;
  return caretAt(withRoom, result.end + 2);
}
