import { clubPath } from '@equestrian/core/sites/addresses';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../database/schema/accounts';
import { memberships } from '../database/schema/organisations';
import type { Work } from '../services/context';
import { queueEmails } from '../services/notifications/deliveries';
import { addNotices } from '../services/notifications/notices';
import type { SiteOwner } from '../services/clubSites/clubs';

interface News {
  title: string;
  body: string;
  linkLabel: string;
  path: string;
}

async function tell(work: Work, who: SQL, { title, body, linkLabel, path }: News): Promise<void> {
  const people = await work.db.select().from(users).where(who);
  await addNotices(
    work,
    people.map(({ id }) => ({ userId: id, title, body, path })),
  );
  await queueEmails(
    work,
    people.map(({ email }) => ({ to: email, subject: title, body, linkLabel, path })),
  );
}

export function tellAdminsOfRequest(
  work: Work,
  club: SiteOwner,
  rider: { name: string; email: string },
): Promise<void> {
  const admins = work.db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.orgId, club.id), eq(memberships.role, 'admin')));
  return tell(work, inArray(users.id, admins), {
    title: `${rider.name} asks to join`,
    body: `${rider.name} (${rider.email}) has asked to join ${club.name}.`,
    linkLabel: 'Approve or decline',
    path: `/site/${club.id}/members`,
  });
}

export function welcomeMember(work: Work, club: SiteOwner, userId: string): Promise<void> {
  return tell(work, eq(users.id, userId), {
    title: `Welcome to ${club.name}`,
    body: "The club has approved your request. You can now see its members' pages and files.",
    linkLabel: "Open the club's site",
    path: clubPath(club.slug),
  });
}

export function inviteEditor(work: Work, club: SiteOwner, email: string): Promise<void> {
  const body = [
    `${club.name} has invited you to edit its website.`,
    'Sign in with this email address. If you have no account, or have not confirmed your address, ask for a sign-in link.',
  ].join('\n\n');
  return queueEmails(work, [
    {
      to: email,
      subject: `Edit the ${club.name} website`,
      body,
      linkLabel: 'Open the editor',
      path: `/site/${club.id}`,
    },
  ]);
}
