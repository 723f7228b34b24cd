import { DressageTest } from '@equestrian/core/api/tests';
import { maxPointsOf } from '@equestrian/core/scoring/score';
import { PRACTICE_TESTS } from '@equestrian/core/tests/practiceTests';
import type { SheetRef } from '../../offline/storage/keys';
import { randomId } from '../../platform/randomId';
import { judging } from './engine';

/** The test comes with the app, so a penciller can practise before any event is downloaded. */
export function startPractice(): SheetRef {
  const test = PRACTICE_TESTS.preliminary;
  const maxPoints = maxPointsOf(test.movements);
  return judging.actions.startPractice(DressageTest.parse({ ...test, id: randomId(), edition: 1, maxPoints }));
}
