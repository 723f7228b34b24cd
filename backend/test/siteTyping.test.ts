import { expect, it } from 'vitest';
import { markdownToHtml } from '../src/sites/markdown';

const shown = (text) => markdownToHtml(text, { links: {}, files: new Map() }).trim();

it('links a www address, without the full stop after it', () => {
  expect(shown('See www.example.org.au/rules.')).toBe(
    '<p>See <a href="https://www.example.org.au/rules">www.example.org.au/rules</a>.</p>',
  );
});

it('does not make a heading of the line above a rule', () => {
  expect(shown('Thanks\n---')).toBe('<p>Thanks</p>\n<hr>');
});
