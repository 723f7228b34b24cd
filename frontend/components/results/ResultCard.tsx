import type { OwnEntry } from '@equestrian/core/api/entries';
import type { ReactNode } from 'react';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PlaceBadge } from './PlaceBadge';
import { judgePercent, ProvisionalPill, remarksOn, Score } from './scoreParts';

/** One ride's published result, with what each judge gave. */
export function ResultCard({ result }: { result: NonNullable<OwnEntry['result']> }): ReactNode {
  return (
    <Card variant="detail">
      <Row wrap>
        {result.place !== null && <PlaceBadge place={result.place} />}
        <Score row={result} variant="display" />
        {result.provisional && <ProvisionalPill />}
        {remarksOn(result)}
      </Row>
      {result.judges.map(({ position, judgeName, total }) => (
        <Card key={position} variant="inset">
          <Row>
            <Column gap="none" grow>
              <Text variant="label">Judge at {position}</Text>
              {!!judgeName && (
                <Text variant="small" colour="muted">
                  {judgeName}
                </Text>
              )}
            </Column>
            <Column gap="none" align="flex-end">
              <Text variant="strong" tabular>
                {judgePercent(result, position)}
              </Text>
              {total !== null && (
                <Text variant="small" colour="muted" tabular>
                  {total} points
                </Text>
              )}
            </Column>
          </Row>
        </Card>
      ))}
    </Card>
  );
}
