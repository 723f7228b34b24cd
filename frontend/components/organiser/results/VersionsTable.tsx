import type { SheetVersion } from '@equestrian/core/api/flags';
import { compareVersions } from '@equestrian/core/sheets/compare';
import { plural } from '@equestrian/core/text/plural';
import { labelledDateTime, type Zone } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { Card } from '../../primitives/Card';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Toggle } from '../../primitives/Toggle';
import { space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

interface VersionsTableProps {
  versions: (Pick<SheetVersion, 'content' | 'test' | 'judgeName'> & { title: string; receivedAt?: string })[];
  zone: Zone;
}

/** Versions of a sheet side by side. Two start with only their result and their differences showing. */
export function VersionsTable({ versions, zone }: VersionsTableProps): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const isPair = versions.length > 1;
  const lines = compareVersions(versions);
  const shown = lines.filter(({ differs }, index) => showsAll || !isPair || differs || index === 0);
  return (
    <>
      <Card variant="list" role="table" aria-label="Versions of the sheet">
        <Row role="row" align="flex-start" style={[styles.row, styles.heading]}>
          <Text role="columnheader" variant="label" style={styles.label}>
            {isPair ? plural(lines.slice(1).filter(({ differs }) => differs).length, 'difference') : 'Line'}
          </Text>
          {versions.map(({ title, judgeName, receivedAt }, index) => (
            <Column key={index} role="columnheader" gap="none" grow>
              <Text variant="label">{title}</Text>
              {!!judgeName && (
                <Text variant="caption" colour="muted">
                  {judgeName}
                </Text>
              )}
              {!!receivedAt && (
                <Text variant="caption" colour="muted">
                  {labelledDateTime(receivedAt, zone)}
                </Text>
              )}
            </Column>
          ))}
        </Row>
        {shown.map(({ label, readings, differs }) => (
          <Row key={label} role="row" align="flex-start" style={[styles.row, differs && styles.differs]}>
            <Column role="rowheader" gap="none" style={styles.label}>
              <Text variant="small">{label}</Text>
              {differs && (
                <Text variant="tag" colour="warning">
                  Differs
                </Text>
              )}
            </Column>
            {readings.map(({ value, comment }, index) => (
              <Column key={index} role="cell" gap="none" grow>
                {!!value && (
                  <Text variant={differs ? 'strong' : 'body'} tabular>
                    {value}
                  </Text>
                )}
                {!!comment && <Text variant="small">{comment}</Text>}
              </Column>
            ))}
          </Row>
        ))}
      </Card>
      {isPair && <Toggle kind="checkbox" label="Show the whole sheet" value={showsAll} onChange={setShowsAll} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, borderTopWidth: 1, borderColor: colours.border },
  heading: { borderTopWidth: 0, backgroundColor: colours.inset },
  differs: { backgroundColor: colours.warningTint },
  label: { flex: 1 },
}));
