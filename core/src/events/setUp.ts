import type { ShowClass } from '../api/events';
import type { Judge } from '../api/judges';
import type { ClassProgress } from '../api/results';
import { plural } from '../text/plural';

export type StepName = 'test' | 'classes' | 'start-list' | 'judges' | 'results';

export interface SetUpStep {
  name: StepName;
  done: boolean;
  /** Where the step stands, in a few words. */
  standing: string;
}

interface SetUpFacts {
  tests: number;
  classes: Pick<ShowClass, 'id' | 'rides' | 'testId'>[];
  judges: Pick<Judge, 'assignments'>[];
  progress: ClassProgress[];
}

export const countClasses = (count: number): string => plural(count, 'class', 'classes');

export function classesWithoutJudge<Class extends { id: string }>(
  classes: Class[],
  judges: SetUpFacts['judges'],
): Class[] {
  const judged = new Set(judges.flatMap(({ assignments }) => assignments.map(({ classId }) => classId)));
  return classes.filter(({ id }) => !judged.has(id));
}

/** Riders have the class's final results, and nothing has changed or waits since. */
export function isFinished({ publication, changedSincePublished, openFlags }: ClassProgress): boolean {
  return publication?.provisional === false && !changedSincePublished && openFlags === 0;
}

/** The way from a new event to published results. A class with no rides holds no step back. */
export function setUpSteps({ tests, classes, judges, progress }: SetUpFacts): SetUpStep[] {
  const ridden = classes.filter(({ rides }) => rides > 0);
  const rides = ridden.reduce((sum, theClass) => sum + theClass.rides, 0);
  const untested = classes.filter(({ testId }) => testId === null).length;
  const unjudged = classesWithoutJudge(rides > 0 ? ridden : classes, judges).length;
  const finished = progress.filter((each) => isFinished(each) && ridden.some(({ id }) => id === each.classId)).length;
  return [
    { name: 'test', done: tests > 0, standing: plural(tests, 'test') },
    {
      name: 'classes',
      done: classes.length > 0,
      standing: countClasses(classes.length) + (untested > 0 ? `, ${untested} with no test` : ''),
    },
    { name: 'start-list', done: rides > 0, standing: plural(rides, 'ride') },
    {
      name: 'judges',
      done: judges.length > 0 && classes.length > 0 && unjudged === 0,
      standing: unjudged > 0 ? `${countClasses(unjudged)} with no judge` : plural(judges.length, 'judge'),
    },
    {
      name: 'results',
      done: rides > 0 && finished === ridden.length,
      standing: rides > 0 ? `${finished} of ${countClasses(ridden.length)} final` : 'None yet',
    },
  ];
}
