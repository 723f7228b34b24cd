import { WebAddress } from '@equestrian/core/api/common';
import { UPLOAD_SCHEME } from '@equestrian/core/sites/addresses';
import MarkdownIt, { type Token } from 'markdown-it';
import type { FileFacts } from '../services/clubSites/fileAccess';
import type { Links } from './scene';

// People indent, rule lines off and write www addresses without meaning any Markdown by it.
const markdown = new MarkdownIt({ html: false, breaks: true, linkify: true }).disable(['code', 'lheading']);
markdown.linkify.add('www.', {
  validate: (text, start) => /^[\w-]+(\.[\w-]+)+(\/\S*[\w/])?/.exec(text.slice(start))?.[0].length ?? 0,
  normalize: (match) => void (match.url = `https://${match.url}`),
});
const escape = markdown.utils.escapeHtml;

const OTHER_TARGETS = new RegExp(`^(mailto:|tel:|${UPLOAD_SCHEME}|/(?!/))`, 'i');
const encode = markdown.normalizeLink.bind(markdown);

// A link to anything else stays as the text that was typed.
markdown.normalizeLink = (typed) =>
  OTHER_TARGETS.test(typed) ? encode(typed) : (WebAddress.safeParse(encode(typed)).data ?? '');
markdown.validateLink = (target) => target !== '';

interface Surroundings {
  links: Links;
  /** The club's own files among those that the text names. */
  files: Map<string, FileFacts>;
}

function uploadNamed(target: string, { files }: Surroundings): FileFacts | undefined {
  return target.startsWith(UPLOAD_SCHEME) ? files.get(target.slice(UPLOAD_SCHEME.length)) : undefined;
}

/** Only the club's own uploads are shown: a picture from elsewhere would tell that site who is reading. */
function placePicture(token: Token, around: Surroundings): void {
  const file = uploadNamed(String(token.attrGet('src')), around);
  const words = escape(token.content);
  token.type = 'html_inline';
  token.content =
    file?.kind === 'picture'
      ? `<img src="${escape(around.links.file(file.id))}" alt="${words}" width="${file.width}" height="${file.height}" loading="lazy">`
      : words;
}

function aimLink(token: Token, around: Surroundings): void {
  const target = String(token.attrGet('href'));
  const file = uploadNamed(target, around);
  if (target.toLowerCase().startsWith(UPLOAD_SCHEME))
    token.attrs = file?.kind === 'document' ? [['href', around.links.file(file.id)]] : null;
  else if (target.startsWith('/')) token.attrSet('href', around.links.app(target));
}

export function markdownToHtml(text: string, around: Surroundings): string {
  const tokens = markdown.parse(text, {});
  let level = 1;
  for (const token of tokens) {
    // The title is the page's one h1, and a skipped level misleads a screen reader.
    if (token.type === 'heading_open') level = Math.max(2, Math.min(Number(token.tag[1]), level + 1));
    if (token.type.startsWith('heading_')) token.tag = `h${level}`;
    // A column's alignment would be a style attribute, which the policy forbids.
    if (token.tag === 'th' || token.tag === 'td') token.attrs = null;
    for (const child of token.children ?? []) {
      if (child.type === 'image') placePicture(child, around);
      if (child.type === 'link_open') aimLink(child, around);
    }
  }
  return markdown.renderer.render(tokens, markdown.options, {});
}

const SUMMARY_LENGTH = 170;

/** The opening words of a post's paragraphs, with no formatting. */
export function summarise(text: string): string {
  const words = markdown
    .parse(text.slice(0, 2000), {})
    .filter((_token, index, all) => all[index - 1]?.type === 'paragraph_open')
    .map(({ children }) =>
      children?.map(({ type, content }) => (type === 'softbreak' ? ' ' : type === 'image' ? '' : content)).join(''),
    )
    .join(' ')
    .trim();
  return words.length <= SUMMARY_LENGTH ? words : `${words.slice(0, SUMMARY_LENGTH).replace(/[\s,.;:]+\S*$/, '')}…`;
}
