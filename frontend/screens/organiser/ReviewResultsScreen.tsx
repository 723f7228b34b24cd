import type { ReactNode } from 'react';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { NotYours } from '../../components/organiser/NotYours';
import { PublishBar } from '../../components/organiser/results/PublishBar';
import { Review } from '../../components/organiser/results/Review';
import { useLiveResults } from '../../hooks/organiser/useReview';
import type { ScreenProps } from '../../navigation/routes/types';

export function ReviewResultsScreen({ params }: ScreenProps<'ReviewResults'>): ReactNode {
  const read = useLiveResults(params.classId);
  const { data } = read;
  return (
    <Page
      title={data?.className ?? 'Results'}
      subtitle={data?.event.name}
      footer={data?.review && <PublishBar results={data} review={data.review} />}
    >
      <Loaded read={read} missing={<NotYours />}>
        {(results) => (results.review ? <Review results={results} review={results.review} /> : <NotYours />)}
      </Loaded>
    </Page>
  );
}
