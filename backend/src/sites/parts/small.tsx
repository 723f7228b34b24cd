import type { ComponentChildren, VNode } from 'preact';
import { useScene } from '../scene';

interface Titled {
  title: string;
  children?: ComponentChildren;
}

/** A part of the home page, with a link to the whole of it. */
export function Section({
  name,
  title,
  more,
  children,
}: Titled & { name: string; more?: [path: string, label: string] }): VNode {
  const { links } = useScene();
  return (
    <section class={name}>
      <div class="section-head">
        <h2>{title}</h2>
        {more && <a href={links.site(more[0])}>{more[1]}</a>}
      </div>
      {children}
    </section>
  );
}

/** Any page but the home page. */
export function Inner({
  title,
  above,
  narrow,
  children,
}: Titled & { above?: ComponentChildren; narrow?: boolean }): VNode {
  const wrap = narrow ? 'wrap narrow' : 'wrap';
  return (
    <>
      <div class="page-head">
        <div class={wrap}>
          {above && <p class="above">{above}</p>}
          <h1>{title}</h1>
        </div>
      </div>
      <div class={`${wrap} page-body`}>{children}</div>
    </>
  );
}

/** An item's title is an h3 under a section of the home page, and an h2 on a page of its own. */
export interface Headed {
  heading: 'h2' | 'h3';
}

export const Tag = ({ children }: { children: string }): VNode => <span class="tag">{children}</span>;

export const MembersTag = ({ of }: { of: { membersOnly: boolean } }): VNode | null =>
  of.membersOnly ? <Tag>Members only</Tag> : null;

/** Carries a token that only this visitor's pages hold, so another site cannot press it for them. */
export function PostButton({ to, label }: { to: string; label: string }): VNode {
  const { links, visitor } = useScene();
  return (
    <form method="post" action={links.site(to)}>
      <input type="hidden" name="token" value={visitor?.formToken} />
      <button class="button">{label}</button>
    </form>
  );
}

export function Pager({ at, number, hasMore }: { at: string; number: number; hasMore: boolean }): VNode | null {
  const { links } = useScene();
  if (number === 1 && !hasMore) return null;
  return (
    <nav class="pager" aria-label="Pages">
      {number > 1 && (
        <a rel="prev" href={links.site(number === 2 ? at : `${at}?page=${number - 1}`)}>
          Previous
        </a>
      )}
      <span>Page {number}</span>
      {hasMore && (
        <a rel="next" href={links.site(`${at}?page=${number + 1}`)}>
          Next
        </a>
      )}
    </nav>
  );
}
