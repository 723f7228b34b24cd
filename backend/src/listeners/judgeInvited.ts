import { formatDays } from '@equestrian/core/time/zones';
import type { EventRow } from '../policies/organisers';
import type { Work } from '../services/context';
import { queueEmails } from '../services/notifications/deliveries';

export function inviteJudge(work: Work, event: EventRow, judge: { name: string; email: string }): Promise<void> {
  const body = [
    `Hello ${judge.name},`,
    `You are judging at ${event.name}, ${event.venue}, ${formatDays(event.startDate, event.endDate)}.`,
    'Sign in with this email address (ask for a sign-in link if you have no password), then tap "Download event" while you have signal.',
  ].join('\n\n');
  return queueEmails(work, [
    { to: judge.email, subject: `Judging at ${event.name}`, body, linkLabel: 'Open Judge home', path: '/judge' },
  ]);
}
