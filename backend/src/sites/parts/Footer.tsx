import type { Sponsor } from '@equestrian/core/api/sites';
import type { VNode } from 'preact';
import { useScene } from '../scene';
import { Section } from './small';

function SponsorTile({ sponsor: { name, url, logoId } }: { sponsor: Sponsor }): VNode {
  const { links } = useScene();
  const face = (
    <>
      {logoId && <img src={links.file(logoId, 'small')} alt="" loading="lazy" />}
      {name}
    </>
  );
  return (
    <li>
      {url ? (
        <a href={url} rel="sponsored">
          {face}
        </a>
      ) : (
        <span>{face}</span>
      )}
    </li>
  );
}

export function Sponsors(): VNode | null {
  const { sponsors } = useScene().club.theme;
  if (sponsors.length === 0) return null;
  return (
    <div class="wrap">
      <Section name="sponsors" title="Our sponsors">
        <ul>
          {sponsors.map((sponsor) => (
            <SponsorTile sponsor={sponsor} />
          ))}
        </ul>
      </Section>
    </div>
  );
}

export function Footer(): VNode {
  const { club, links, menu } = useScene();
  return (
    <footer>
      <div class="wrap">
        <div>
          <p class="club-name">{club.name}</p>
          <p class="typed">{club.theme.address}</p>
        </div>
        <ul>
          {menu.slice(1).map(({ path, title }) => (
            <li>
              <a href={links.site(path)}>{title}</a>
            </li>
          ))}
        </ul>
      </div>
    </footer>
  );
}
