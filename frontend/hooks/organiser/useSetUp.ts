import type { EventWithClasses } from '@equestrian/core/api/events';
import { setUpSteps, type SetUpStep } from '@equestrian/core/events/setUp';
import type { Read } from '../useRead';
import { useTests } from '../useTests';
import { useJudges } from './useJudges';
import { useProgress } from './useReview';

interface SetUp {
  steps: SetUpStep[];
  next?: SetUpStep;
  /** A read that has not answered. There are no steps until it has. */
  waitingOn?: Read<unknown>;
}

export function useSetUp({ id, orgId, classes }: EventWithClasses): SetUp {
  const tests = useTests(orgId);
  const judges = useJudges(id);
  const progress = useProgress(id);
  if (!tests.data || !judges.data || !progress.data) {
    return { steps: [], waitingOn: [tests, judges, progress].find(({ data }) => !data) };
  }
  const steps = setUpSteps({ tests: tests.data.length, classes, judges: judges.data, progress: progress.data });
  return { steps, next: steps.find(({ done }) => !done) };
}
