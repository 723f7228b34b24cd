import type { OwnEntry } from '@equestrian/core/api/entries';
import { formatPercent, formatPlace } from '@equestrian/core/scoring/wording';
import { formatDay, formatDays, labelledDateTime } from '@equestrian/core/time/zones';
import type { VNode } from 'preact';
import type { ComingEvent, EventWithResults } from '../../services/clubSites/happenings';
import { useScene } from '../scene';
import { Tag, type Headed } from './small';

function DateTile({ day }: { day: string }): VNode {
  const [, date, month] = formatDay(day).split(' ');
  return (
    <div class="date" aria-hidden="true">
      <b>{date}</b>
      {month}
    </div>
  );
}

function entryNote({ status, closesAt, isTakingEntries, timezone }: ComingEvent): string | null {
  if (status === 'running') return 'Under way';
  if (isTakingEntries) return closesAt && `Entries close ${labelledDateTime(closesAt, timezone)}`;
  return closesAt || status === 'closed' ? 'Entries closed' : 'Classes to come';
}

export function EventList({ events, heading: Heading }: Headed & { events: ComingEvent[] }): VNode {
  const { links } = useScene();
  if (events.length === 0) return <p class="empty">No events are on the calendar just now. Check back soon.</p>;
  return (
    <ul class="rows">
      {events.map((event) => (
        <li class="event">
          <DateTile day={event.startDate} />
          <div class="grow">
            <Heading class="item-title">
              <a href={links.app(`/event/${event.id}`)}>{event.name}</a>
            </Heading>
            <p class="muted">
              {formatDays(event.startDate, event.endDate)} · {event.venue}
            </p>
            <p class="note">{entryNote(event)}</p>
          </div>
          {event.isTakingEntries && (
            <a
              class="button"
              href={event.entryUrl || links.app(`/event/${event.id}`)}
              aria-label={`Enter ${event.name}`}
            >
              Enter
            </a>
          )}
        </li>
      ))}
    </ul>
  );
}

export function ResultsList({ events, heading: Heading }: Headed & { events: EventWithResults[] }): VNode {
  const { links } = useScene();
  if (events.length === 0) return <p class="empty">Results appear here as soon as they are published.</p>;
  return (
    <ul class="rows">
      {events.map(({ name, startDate, endDate, classes }) => (
        <li>
          <div class="grow">
            <Heading class="item-title">{name}</Heading>
            <p class="muted">{formatDays(startDate, endDate)}</p>
            <div class="chips">
              {classes.map((each) => (
                <a href={links.site(`/results/${each.id}`)}>
                  {each.provisional ? `${each.name} (provisional)` : each.name}
                </a>
              ))}
            </div>
          </div>
        </li>
      ))}
    </ul>
  );
}

const UNCONFIRMED = {
  pending_payment: 'Awaiting payment',
  waitlisted: 'Waitlisted',
  withdrawn: 'Withdrawn',
  scratched: 'Scratched',
  released: 'Released',
};

function standingOf({ status, result, startTime, event }: OwnEntry): VNode {
  if (status !== 'confirmed') return <Tag>{UNCONFIRMED[status]}</Tag>;
  if (result && result.percent !== null) {
    const parts = [
      result.place && formatPlace(result.place),
      formatPercent(result.percent),
      result.provisional && 'provisional',
    ];
    return <b>{parts.filter(Boolean).join(' · ')}</b>;
  }
  return <b>{startTime ? labelledDateTime(startTime, event.timezone) : 'Time to come'}</b>;
}

export function OwnEntries({ entries, heading: Heading }: Headed & { entries: OwnEntry[] }): VNode {
  const { links } = useScene();
  return (
    <ul class="rows">
      {entries.map((entry) => (
        <li>
          <div class="grow">
            <Heading class="item-title">
              <a href={links.app(`/entry/${entry.id}`)}>
                {entry.className} on {entry.horseName}
              </a>
            </Heading>
            <p class="muted">
              {[entry.event.name, entry.arena, entry.bridleNo && `Bridle\u00a0no.\u00a0${entry.bridleNo}`]
                .filter(Boolean)
                .join(' · ')}
            </p>
          </div>
          {standingOf(entry)}
        </li>
      ))}
    </ul>
  );
}
