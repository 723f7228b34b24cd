import { useEffect, type ReactNode } from 'react';
import { checkDevice } from '../../hooks/judging/checkDevice';
import { downloadFinding, type Finding } from '../../hooks/judging/findings';
import type { JudgeEvent } from '../../hooks/judging/useJudgeEvents';
import { useDeviceFindings } from '../../hooks/judging/useReadiness';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Icon, type IconName } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { Colour } from '../theme/palette';

/** Worst first: the worst finding gives the verdict. */
const LEVELS: Record<Finding['level'], { verdict: string; icon: IconName; colour: Colour }> = {
  failed: { verdict: 'Not ready for the day', icon: 'cancel', colour: 'error' },
  pending: { verdict: 'Getting ready for the day', icon: 'hourglass-top', colour: 'info' },
  caution: { verdict: 'Ready, with a caution', icon: 'warning-amber', colour: 'warning' },
  passed: { verdict: 'Ready for the day', icon: 'check-circle', colour: 'green' },
};

export function ReadyCheck({ events }: { events: JudgeEvent[] }): ReactNode {
  const device = useDeviceFindings();
  const check = useDeviceWrite(checkDevice);
  useEffect(() => void checkDevice(), []);
  const findings = [...events.map(downloadFinding), ...device];
  const levels: string[] = findings.map(({ level }) => level);
  const [, { verdict } = LEVELS.passed] = Object.entries(LEVELS).find(([level]) => levels.includes(level)) ?? [];
  return (
    <Card role="group" aria-label="Ready for the day check">
      <Text variant="heading" level={2}>
        {verdict}
      </Text>
      {findings.map(({ id, level, title, advice }) => (
        <Row key={id} gap="sm" align="flex-start">
          <Icon name={LEVELS[level].icon} colour={LEVELS[level].colour} />
          <Column gap="none" grow>
            <Text variant={level === 'passed' ? 'small' : 'label'}>{title}</Text>
            {advice && (
              <Text variant="small" colour="muted">
                {advice}
              </Text>
            )}
          </Column>
        </Row>
      ))}
      <Button label="Check again" variant="tinted" size="small" busy={check.busy} onPress={() => check.send()} />
    </Card>
  );
}

/** The check's failures alone, for screens where the judge is at work. */
export function DeviceTrouble(): ReactNode {
  return useDeviceFindings()
    .filter(({ level }) => level === 'failed')
    .map(({ id, title, advice }) => <Banner key={id} tone="error" title={title} message={advice} />);
}
