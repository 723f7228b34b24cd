import type { ClassEditions, RescoreReport } from '@equestrian/core/api/sheetHistory';
import { scoringChanges, whyNotRescorable } from '@equestrian/core/tests/editions';
import { plural } from '@equestrian/core/text/plural';
import type { ReactNode } from 'react';
import { useEditions, useRescore } from '../../../hooks/organiser/useDesk';
import { useGo } from '../../../navigation/useGo';
import { showToast } from '../../../store/toast';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Loaded } from '../../feedback/Loaded';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Text } from '../../primitives/Text';

function explanation({ test, latest }: ClassEditions): ReactNode {
  if (!test) return <Text>This class has no test, so there is nothing to rescore.</Text>;
  const present = `This class is scored on ${test.name}, edition ${test.edition}.`;
  if (!latest)
    return <Text>{present} If a coefficient or a penalty is wrong, correct the test, then come back here.</Text>;
  const problem = whyNotRescorable(test, latest);
  if (problem) return <Banner tone="warning" title="This class cannot be rescored" message={problem} />;
  const changes = scoringChanges(test, latest);
  return (
    <>
      <Text>{`${present} Edition ${latest.edition} changes:`}</Text>
      <Card variant="inset">
        {(changes.length > 0 ? changes : ['Wording only']).map((change) => (
          <Text key={change} variant="label">
            {change}
          </Text>
        ))}
      </Card>
      <Text variant="small" colour="muted">
        Every mark is kept, and sheets still on tablets are rescored as they arrive. Riders see the change when you next
        publish.
      </Text>
    </>
  );
}

export function RescoreDialog({ classId, onClose }: { classId: string; onClose: () => void }): ReactNode {
  const go = useGo();
  const read = useEditions(classId);
  const write = useRescore(classId);
  const { test, latest } = read.data ?? {};

  function report({ rescored, typedPercents }: RescoreReport): void {
    const typed = typedPercents > 0 ? ` Check ${plural(typedPercents, 'typed percentage')} by hand.` : '';
    showToast(`${plural(rescored, 'sheet')} rescored.${typed}`);
    onClose();
  }
  function correct(id: string): void {
    onClose();
    go.to('TestEditor', { id });
  }
  const footer = test && (
    <>
      <Button
        label="Correct the test"
        variant={latest ? 'tinted' : 'filled'}
        onPress={() => correct((latest ?? test).id)}
      />
      {latest && !whyNotRescorable(test, latest) && (
        <Button
          label={`Rescore on edition ${latest.edition}`}
          busy={write.busy}
          disabled={write.disabled}
          onPress={() => write.send(latest.id, report)}
        />
      )}
    </>
  );
  return (
    <Dialog title="Rescore this class" footer={footer} onClose={onClose}>
      <Loaded read={read}>{explanation}</Loaded>
    </Dialog>
  );
}
