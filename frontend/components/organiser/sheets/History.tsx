import type { PastVersion, SheetHistory } from '@equestrian/core/api/sheetHistory';
import { resultOf } from '@equestrian/core/sheets/compare';
import { FLAG_REASONS } from '@equestrian/core/sheets/flagReasons';
import { VERSION_SOURCES } from '@equestrian/core/sheets/sources';
import { labelledDateTime } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../feedback/Dialog';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { VersionsTable } from '../results/VersionsTable';

function titleOf(version: PastVersion): string {
  if (version.onlyAddsWords) return "Judge's comments and signature added";
  if (version.source === 'voided') return VERSION_SOURCES.voided;
  return `${VERSION_SOURCES[version.source]}: ${resultOf(version).value}`;
}

function authorOf({ source, judgeName, addedByName }: PastVersion): string | null {
  if (source !== 'judge') return addedByName ?? (source === 'relayed' ? judgeName : null);
  return addedByName ? `${judgeName}, from a rescue file imported by ${addedByName}` : judgeName;
}

/** Every version, newest first. Each opens beside the one that counts. */
export function History({ sheet: { versions, countedId, timezone } }: { sheet: SheetHistory }): ReactNode {
  const [open, setOpen] = useState<PastVersion | null>(null);
  const counted = versions.find(({ id }) => id === countedId);

  function standingOf({ id, flag }: PastVersion): ReactNode {
    const settled =
      flag?.settledAt &&
      `${flag.decision === 'accepted' ? 'Accepted' : 'Declined'} by ${flag.settledByName}, ${labelledDateTime(flag.settledAt, timezone)}.`;
    return (
      <>
        {flag && (
          <Text variant="small" colour="muted">
            {[FLAG_REASONS[flag.reason], settled].filter(Boolean).join(' ')}
          </Text>
        )}
        <Row>
          {id === countedId && <Pill label="Counts now" icon="check-circle" tone="success" />}
          {flag && !settled && <Pill label="Flagged" icon="flag" tone="warning" />}
        </Row>
      </>
    );
  }

  return (
    <Section title="History">
      <View role="group" aria-label="History">
        <List>
          {[...versions].reverse().map((version) => (
            <ListRow
              key={version.id}
              title={titleOf(version)}
              subtitle={[authorOf(version), labelledDateTime(version.receivedAt, timezone)].filter(Boolean).join(' · ')}
              onPress={() => setOpen(version)}
            >
              {!!version.reason && <Text variant="small">{version.reason}</Text>}
              {standingOf(version)}
            </ListRow>
          ))}
        </List>
      </View>
      {open && (
        <Dialog title={titleOf(open)} maxWidth={760} onClose={() => setOpen(null)}>
          <VersionsTable
            zone={timezone}
            versions={[
              { ...open, title: 'This version' },
              ...(counted && counted.id !== open.id ? [{ ...counted, title: 'Counts now' }] : []),
            ]}
          />
        </Dialog>
      )}
    </Section>
  );
}
