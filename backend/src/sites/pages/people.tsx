import type { VNode } from 'preact';
import { ownEntriesAt } from '../../services/clubSites/happenings';
import type { Context } from '../../services/context';
import type { View } from '../document';
import { OwnEntries } from '../parts/events';
import { Inner, PostButton } from '../parts/small';
import { useScene, type Scene } from '../scene';

export function contactPage({ club }: Scene): View {
  const { contacts } = club.theme;
  const address = club.theme.address.trim();
  const content = (
    <Inner title="Contact">
      {contacts.length === 0 && !address && <p class="empty">The club has not listed its contacts yet.</p>}
      <div class="cards">
        {contacts.map(({ role, name, email, phone }) => (
          <div>
            <p class="note">{role}</p>
            <h2 class="item-title">{name}</h2>
            {phone && <a href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{phone}</a>}
            {email && <a href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}>{email}</a>}
          </div>
        ))}
        {address && (
          <div>
            <p class="note">Our grounds</p>
            <h2 class="item-title">Where to find us</h2>
            <p class="typed">{address}</p>
          </div>
        )}
      </div>
    </Inner>
  );
  return { title: 'Contact', content };
}

/** The next step towards membership, for whoever is reading. */
function Joining(): VNode {
  const { club, visitor, links } = useScene();
  if (visitor?.standing === 'member') return <p>You are a member of {club.name}, so you can see all of this site.</p>;
  if (visitor?.standing === 'asked') return <p>You have asked to join. We will tell you when the club approves it.</p>;
  return (
    <>
      <p>
        Members of {club.name} see its members' pages, news and documents. When you ask to join, the club is given your
        name and email address.
      </p>
      {visitor ? (
        <PostButton to="/join" label="Ask to join" />
      ) : (
        <a class="button" href={links.signIn} rel="nofollow">
          Sign in to carry on
        </a>
      )}
    </>
  );
}

export function notice(title: string, message: VNode): View {
  const content = (
    <Inner narrow title={title}>
      <div class="notice">{message}</div>
    </Inner>
  );
  return { title, content };
}

export const joinPage = (): View => notice('Membership', <Joining />);
export const membersOnlyPage = (): View => notice('For members only', <Joining />);

export function signInPage({ links }: Scene, title: string, reason: string): View {
  return notice(
    title,
    <>
      <p>{reason}</p>
      <a class="button" href={links.signIn} rel="nofollow">
        Sign in to carry on
      </a>
    </>,
  );
}

export async function ownPage(context: Context, scene: Scene): Promise<View> {
  const { visitor, club } = scene;
  if (!visitor) return signInPage(scene, 'Your entries', 'Sign in to see your entries and times at this club.');
  const entries = await ownEntriesAt(context, visitor, club);
  const content = (
    <Inner title="Your entries" above={visitor.name}>
      {entries.length > 0 ? (
        <OwnEntries entries={entries} heading="h2" />
      ) : (
        <p class="empty">You have no entries coming up at this club.</p>
      )}
    </Inner>
  );
  return { title: 'Your entries', content };
}
