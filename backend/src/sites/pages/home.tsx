import { comingEvents, eventsWithResults, ownEntriesAt } from '../../services/clubSites/happenings';
import { latestNews } from '../../services/clubSites/published';
import type { Context } from '../../services/context';
import type { View } from '../document';
import { EventList, OwnEntries, ResultsList } from '../parts/events';
import { NewsList } from '../parts/news';
import { Section } from '../parts/small';
import { audienceOf, type Scene } from '../scene';

const OWN_ENTRIES_SHOWN = 4;

export async function homePage(context: Context, scene: Scene): Promise<View> {
  const { club, visitor } = scene;
  const [events, results, news, entries] = await Promise.all([
    comingEvents(context, club, { limit: 4 }),
    eventsWithResults(context, club.id, { limit: 2 }),
    latestNews(context, audienceOf(scene), { limit: 3 }),
    visitor ? ownEntriesAt(context, visitor, club) : [],
  ]);
  const welcome = club.theme.welcome.trim();
  const content = (
    <div class="wrap home">
      {entries.length > 0 && (
        <Section
          name="own"
          title="Your entries"
          more={entries.length > OWN_ENTRIES_SHOWN ? ['/me', 'All your entries'] : undefined}
        >
          <OwnEntries entries={entries.slice(0, OWN_ENTRIES_SHOWN)} heading="h3" />
        </Section>
      )}
      {welcome && <p class="welcome typed">{welcome}</p>}
      <div class="columns">
        <div>
          <Section name="coming" title="Coming up" more={['/events', 'All events']}>
            <EventList events={events.items} heading="h3" />
          </Section>
          {results.items.length > 0 && (
            <Section name="results" title="Latest results" more={['/results', 'All results']}>
              <ResultsList events={results.items} heading="h3" />
            </Section>
          )}
        </div>
        {news.items.length > 0 && (
          <Section name="news" title="News" more={['/news', 'All news']}>
            <NewsList news={news.items} heading="h3" />
          </Section>
        )}
      </div>
    </div>
  );
  return { content };
}
