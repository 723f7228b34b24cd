import type { ClassResults, PublishRequest } from '@equestrian/core/api/results';
import { gapsIn, hasAnyResult } from '@equestrian/core/events/publishing';
import { eq } from 'drizzle-orm';
import { publications } from '../../database/schema/results';
import { tellRiders } from '../../listeners/resultsChanged';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { managedClass, type ClassInEvent } from '../../policies/organisers';
import { conflict } from '../../refusal';
import { timestamp, transact, type Context, type Work } from '../context';
import { collateLive, type LiveResults } from './collation';
import { currentPublications, type Publication } from './publications';
import { organiserResults } from './readResults';

function checkPublishable(live: LiveResults, { provisional, fingerprint }: PublishRequest): void {
  if (fingerprint && fingerprint !== live.fingerprint) {
    throw conflict(
      'results-changed',
      'The results changed while you were looking at them. Check them, then publish again.',
    );
  }
  if (!hasAnyResult(live.rows)) throw conflict('no-results', 'There are no results to publish yet.');
  const gaps = gapsIn(live);
  if (!provisional && gaps) {
    throw conflict('results-incomplete', `This class has ${gaps}. Sort that out, or publish as provisional.`);
  }
}

async function retire({ db }: Work, { id }: Publication): Promise<void> {
  await db.update(publications).set({ current: false }).where(eq(publications.id, id));
}

const entryIdsOf = ({ rows }: Pick<Publication, 'rows'>): string[] => rows.map(({ entryId }) => entryId);

async function publish(
  work: Work,
  account: Account,
  inEvent: ClassInEvent,
  request: PublishRequest,
  previous?: Publication,
): Promise<void> {
  const { classId, provisional } = request;
  const live = await collateLive(work, inEvent.theClass);
  checkPublishable(live, request);
  // A retried request must not notify everyone twice.
  if (previous?.fingerprint === live.fingerprint && previous.provisional === provisional) return;

  if (previous) await retire(work, previous);
  const { positions, rows, fingerprint } = live;
  const stamp = { publishedBy: account.userId, publishedAt: timestamp(work) };
  await work.db.insert(publications).values({ classId, provisional, positions, rows, fingerprint, ...stamp });
  const finalNews = previous && !previous.provisional ? 'updated' : 'final';
  await tellRiders(work, inEvent, provisional ? 'provisional' : finalNews, entryIdsOf(live));
}

export function setPublished(context: Context, account: Account, request: PublishRequest): Promise<ClassResults> {
  return transact(context, async (work) => {
    const inEvent = await managedClass(work.db, account, request.classId, { lock: true });
    const [previous] = await currentPublications(work, [request.classId]);
    if (request.published) {
      await publish(work, account, inEvent, request, previous);
    } else if (previous) {
      await retire(work, previous);
      await tellRiders(work, inEvent, 'withdrawn', entryIdsOf(previous));
    }
    await tellOrganisers(work, inEvent.event);
    return organiserResults(work, inEvent);
  });
}
