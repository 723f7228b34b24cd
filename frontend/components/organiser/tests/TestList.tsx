import type { ListedTest } from '@equestrian/core/api/tests';
import { PENALTY_PRESETS } from '@equestrian/core/scoring/presets';
import { describePenalties } from '@equestrian/core/scoring/wording';
import { presetOf } from '@equestrian/core/tests/testForm';
import { plural } from '@equestrian/core/text/plural';
import type { ReactNode } from 'react';
import { useTests } from '../../../hooks/useTests';
import { useGo } from '../../../navigation/useGo';
import { EmptyState } from '../../feedback/EmptyState';
import { Loaded } from '../../feedback/Loaded';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';

function TestRow({ test }: { test: ListedTest }): ReactNode {
  const go = useGo();
  const preset = presetOf(test);
  const collectives = test.movements.filter(({ collective }) => collective).length;
  const facts = [
    plural(test.movements.length - collectives, 'movement'),
    plural(collectives, 'collective'),
    preset ? PENALTY_PRESETS[preset].name : describePenalties(test),
  ];
  return (
    <ListRow
      icon="assignment"
      title={test.name}
      subtitle={facts.join(' · ')}
      onPress={() => go.to('TestEditor', { id: test.id })}
    >
      <Row wrap gap="xs">
        <Pill label={`Maximum ${test.maxPoints}`} icon="functions" tone="success" />
        {test.inUse && <Pill label="In use" icon="event-available" tone="info" />}
        {test.edition > 1 && <Pill label={`Edition ${test.edition}`} icon="history" />}
      </Row>
    </ListRow>
  );
}

export function TestList({ orgId }: { orgId: string }): ReactNode {
  const go = useGo();
  const add = { label: 'New test', icon: 'add', variant: 'filled', onPress: () => go.to('TestEditor') } as const;
  return (
    <Loaded read={useTests(orgId)}>
      {(tests) =>
        tests.length === 0 ? (
          <EmptyState
            icon="assignment"
            title="No tests yet"
            message="A test becomes the judge's sheet. Type it, paste it, import a spreadsheet or start from an FEI outline."
            action={add}
          />
        ) : (
          <Section title={plural(tests.length, 'test')} action={add}>
            <List>
              {tests.map((test) => (
                <TestRow key={test.id} test={test} />
              ))}
            </List>
          </Section>
        )
      }
    </Loaded>
  );
}
