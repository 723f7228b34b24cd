import type { JudgedSheet, MarkedMovement } from '@equestrian/core/api/scoreSheets';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../feedback/Banner';
import { Card } from '../primitives/Card';
import { List } from '../primitives/ListRow';
import { Pill } from '../primitives/Pill';
import { Section } from '../primitives/Section';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { SignaturePad } from '../sheet/dialogs/SignaturePad';
import { WorkingRow } from '../sheet/Working';
import { space } from '../theme/scales';

/** One judge's sheet, as the rider reads it. */
export function JudgedSheetView({ sheet }: { sheet: JudgedSheet }): ReactNode {
  const { position, judgeName, movements, remarks, working, notes, signature } = sheet;
  return (
    <>
      {notes.map((note) => (
        <Banner key={note} icon="info-outline" message={note} />
      ))}
      <Marks title="Movements" movements={movements.filter(({ collective }) => !collective)} />
      <Marks title="Collective marks" movements={movements.filter(({ collective }) => collective)} />
      {!!remarks.trim() && (
        <Section title="Judge's remarks">
          <Card>
            <Text colour="info">{remarks}</Text>
          </Card>
        </Section>
      )}
      <Card role="group" aria-label="Working" style={{ gap: 6 }}>
        {working.map((line, index) => (
          <WorkingRow key={line.label} {...line} isLast={index === working.length - 1} />
        ))}
      </Card>
      <Card>
        <Row wrap justify="space-between">
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Text variant="small" colour="muted">{`Judge at ${position}`}</Text>
            {!!judgeName && <Text variant="strong">{judgeName}</Text>}
          </Column>
          {!!signature && <SignaturePad path={signature} />}
        </Row>
      </Card>
    </>
  );
}

function Marks({ title, movements }: { title: string; movements: MarkedMovement[] }): ReactNode {
  if (movements.length === 0) return null;
  return (
    <Section title={title}>
      <List>
        {movements.map(({ no, text, collective, coefficient, mark, comment, penalties }) => (
          <Row key={no} testID={`marked-${no}`} align="flex-start" style={styles.row}>
            <Text variant="label" colour="muted" tabular style={styles.number}>
              {no}
            </Text>
            <Column gap="xs" grow>
              <Text variant="small">{text || `${collective ? 'Collective' : 'Movement'} ${no}`}</Text>
              {!!comment && (
                <Text variant="label" colour="info">
                  {comment}
                </Text>
              )}
              {penalties.map((penalty) => (
                <Pill key={penalty} label={penalty} icon="flag" tone="error" />
              ))}
            </Column>
            <Column gap="none" align="flex-end" style={styles.mark}>
              <Text variant="heading" tabular>
                {mark ?? '–'}
              </Text>
              {coefficient > 1 && <Text variant="small" colour="muted">{`×${coefficient}`}</Text>}
            </Column>
          </Row>
        ))}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  number: { minWidth: 20 },
  mark: { minWidth: 36 },
});
