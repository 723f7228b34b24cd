import { initialsOf } from '@equestrian/core/text/initials';
import type { ComponentChildren, VNode } from 'preact';
import { DRAWN_BANNERS } from '../art/banners';
import { useScene } from '../scene';
import { Footer, Sponsors } from './Footer';
import { PostButton } from './small';

function Account(): VNode {
  const { visitor, links } = useScene();
  return (
    <div class="account">
      {visitor?.standing !== 'member' && (
        <a href={links.site('/join')}>{visitor?.standing === 'asked' ? 'Asked to join' : 'Join'}</a>
      )}
      {visitor ? (
        <>
          <a href={links.site('/me')}>{visitor.name}</a>
          {visitor.standing === 'member' && <span class="standing">Member</span>}
          <span class="browser-only">
            <PostButton to="/sign-out" label="Sign out" />
          </span>
        </>
      ) : (
        <a href={links.signIn} rel="nofollow">
          Sign in
        </a>
      )}
    </div>
  );
}

/** Listed twice, as a phone's menu must open and close without a script. Only one is ever displayed. */
function Menu(): VNode {
  const { menu, links, path } = useScene();
  const section = /^\/[^/?]*/.exec(path)?.[0];
  const items = (): VNode => (
    <ul>
      {menu.map((item) => (
        <li>
          <a href={links.site(item.path)} aria-current={item.path === section ? 'page' : undefined}>
            {item.title}
          </a>
        </li>
      ))}
    </ul>
  );
  return (
    <nav aria-label="Site" class="menu">
      <details>
        <summary>Menu</summary>
        {items()}
      </details>
      {items()}
    </nav>
  );
}

function Hero(): VNode {
  const { club, links, palette } = useScene();
  const { layout, bannerId, tagline } = club.theme;
  const Drawn = DRAWN_BANNERS[layout];
  return (
    <div class="hero">
      <div class="hero-words">
        <h1>{club.name}</h1>
        {tagline && <p>{tagline}</p>}
      </div>
      <div class="banner">{bannerId ? <img src={links.file(bannerId)} alt="" /> : <Drawn palette={palette} />}</div>
    </div>
  );
}

export function Frame({ isHome, children }: { isHome: boolean; children: ComponentChildren }): VNode {
  const { club, links, previewing } = useScene();
  const { logoId } = club.theme;
  return (
    <body class={previewing && 'preview'}>
      <a class="skip" href="#content">
        Skip to content
      </a>
      <header>
        <Account />
        <div class="masthead">
          <a class="identity" href={links.site('/')}>
            {logoId ? (
              <img class="logo" src={links.file(logoId, 'small')} alt="" />
            ) : (
              <span class="monogram" aria-hidden="true">
                {initialsOf(club.name)}
              </span>
            )}
            <span class="club-name">{club.name}</span>
          </a>
          <Menu />
        </div>
      </header>
      <main id="content">
        {isHome && <Hero />}
        {children}
        {isHome && <Sponsors />}
      </main>
      <Footer />
    </body>
  );
}
