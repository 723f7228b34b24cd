import type { EventWithClasses } from '@equestrian/core/api/events';
import type { StepName } from '@equestrian/core/events/setUp';
import type { ReactNode } from 'react';
import { useSetUp } from '../../../hooks/organiser/useSetUp';
import { useGo } from '../../../navigation/useGo';
import { Banner } from '../../feedback/Banner';
import { Loaded } from '../../feedback/Loaded';
import { Button } from '../../primitives/Button';
import type { IconName } from '../../primitives/Icon';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Section } from '../../primitives/Section';

const STEPS: Record<StepName, { title: string; advice: string; icon: IconName }> = {
  test: {
    title: 'Add a dressage test',
    advice: 'Type it, paste it or import it. Later events reuse it.',
    icon: 'description',
  },
  classes: {
    title: 'Add the classes',
    advice: 'Each has a test, an arena and a start time.',
    icon: 'format-list-bulleted',
  },
  'start-list': {
    title: 'Import the start list',
    advice: 'Use the spreadsheet that you already have.',
    icon: 'upload-file',
  },
  judges: {
    title: 'Assign the judges',
    advice: 'Give each their classes, then a code for their tablet.',
    icon: 'rate-review',
  },
  results: {
    title: 'Publish the results',
    advice: 'Sheets arrive as tablets find signal. Check each class, then publish.',
    icon: 'emoji-events',
  },
};

function useOpenStep(): (name: StepName) => void {
  const go = useGo();
  return (name) => (name === 'test' ? go.path('/tests') : go.setParams({ part: name }));
}

export function Checklist({ event }: { event: EventWithClasses }): ReactNode {
  const open = useOpenStep();
  const { steps, next, waitingOn } = useSetUp(event);
  if (waitingOn) return <Loaded read={waitingOn}>{() => null}</Loaded>;
  return (
    <Section title={next ? `${steps.filter(({ done }) => done).length} of ${steps.length} steps done` : 'All done'}>
      <List>
        {steps.map(({ name, done, standing }) => (
          <ListRow
            key={name}
            title={STEPS[name].title}
            subtitle={name === next?.name ? `${standing}. ${STEPS[name].advice}` : standing}
            icon={done ? 'check' : STEPS[name].icon}
            tone={done ? 'success' : name === next?.name ? 'info' : 'neutral'}
            trailing={
              done ? <Pill label="Done" tone="success" /> : name === next?.name && <Pill label="Next" tone="info" />
            }
            onPress={() => open(name)}
          />
        ))}
      </List>
    </Section>
  );
}

/** Leads on from a part whose own step is done, until only the results are left. */
export function NextStep({ event, part }: { event: EventWithClasses; part: StepName }): ReactNode {
  const open = useOpenStep();
  const { steps, next } = useSetUp(event);
  if (!next || next.name === 'results' || !steps.some(({ name, done }) => name === part && done)) return null;
  return (
    <Banner icon="checklist" title="Next step" message={`${STEPS[next.name].title}. ${STEPS[next.name].advice}`}>
      <Button
        label="Continue"
        aria-label={`Continue: ${STEPS[next.name].title}`}
        variant="outlined"
        size="small"
        onPress={() => open(next.name)}
      />
    </Banner>
  );
}
