import { describe, expect, it } from 'vitest';
import { continueList, emphasise, insertLink, insertPicture, toggleBlock } from './formatting';

/** « and » mark the selection, and | the caret. */
function typed(marked) {
  const [before, middle, after] = marked.replace('|', '«»').split(/[«»]/);
  return { text: before + middle + after, start: before.length, end: before.length + middle.length };
}
const shown = ({ text, start, end }) =>
  `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`.replace('«»', '|');

describe('bold and italic', () => {
  it.each([
    ['Gates «open» at 7', 'bold', 'Gates **«open»** at 7'],
    ['Gates« open »at 7', 'bold', 'Gates **«open»** at 7'],
    ['Gates op|en at 7', 'italic', 'Gates *«open»* at 7'],
    ['Gates **«open»** at 7', 'bold', 'Gates «open» at 7'],
    ['Gates **«open»** at 7', 'italic', 'Gates ***«open»*** at 7'],
    ['Gates «***open***» at 7', 'bold', 'Gates *«open»* at 7'],
    ['Gates |', 'bold', 'Gates **«bold words»**'],
    ['«- Hay\n\n- Water»', 'bold', '«- **Hay**\n\n- **Water**»'],
    ['«Bring **hay** today»', 'bold', '**«Bring hay today»**'],
    ['**Gates «open» early**', 'bold', '«Gates open early»'],
  ])('%j with %s', (before, emphasis, after) => expect(shown(emphasise(typed(before), emphasis))).toBe(after));
});

describe('headings and lists', () => {
  it.each([
    ['Fe|es', 'heading', '## Fees|'],
    ['## Fe|es', 'heading', 'Fees|'],
    ['|', 'bullets', '- |'],
    ['Bring:\nH«ay\nWat»er\nThanks', 'bullets', 'Bring:\n\n«- Hay\n- Water»\n\nThanks'],
    ['«- Hay\n- Water\n»\nThanks', 'numbers', '«1. Hay\n2. Water»\n\nThanks'],
    ['«1. Hay\n2. Water»', 'numbers', '«Hay\nWater»'],
  ])('%j with %s', (before, block, after) => expect(shown(toggleBlock(typed(before), block))).toBe(after));

  it('Enter starts the next item, and ends the list on an empty one', () => {
    expect(shown(continueList(typed('9. Hay|'), '9. Hay\n'))).toBe('9. Hay\n10. |');
    expect(shown(continueList(typed('- Hay\n- |'), '- Hay\n- \n'))).toBe('- Hay\n\n|');
  });

  it('leaves other typing alone', () => {
    expect(continueList(typed('Hay|'), 'Hay\n')).toBeNull();
    expect(continueList(typed('- Hay|'), '- Hay\nand water')).toBeNull();
    expect(continueList(typed('- H|ay'), '- H\nay')).toBeNull();
  });
});

describe('links and pictures', () => {
  it('a link takes the place of the selected words, and keeps the spaces round them', () => {
    expect(insertLink(typed('See« the map »here'), 'the map', 'https://example.org').text).toBe(
      'See [the map](https://example.org) here',
    );
  });

  it('brackets in the words or the address do not end the link early', () => {
    expect(insertLink(typed('|'), 'Rules [2027]', 'https://example.org/a_(b)').text).toBe(
      '[Rules \\[2027\\]](https://example.org/a_\\(b\\))',
    );
  });

  it('a picture goes below the present line and replaces nothing', () => {
    expect(shown(insertPicture(typed('A «grand» day\nMore'), 'A grey', 'upload:1'))).toBe(
      'A grand day\n\n![A grey](upload:1)\n\n|More',
    );
  });
});
