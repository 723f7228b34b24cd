import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { judging } from '../../hooks/judging/engine';
import { sendNow } from '../../hooks/judging/useSender';
import { useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import type { SheetStatus } from '../../offline/sheets/status';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/palette';
import { space } from '../theme/scales';
import { rideName, useNextRide, useTurnTo } from './folder';

const STANDINGS: Partial<Record<SheetStatus, { tone: Tone; title: string; message: string }>> = {
  waiting: { tone: 'info', title: 'Waiting to send', message: 'It sends itself when there is signal.' },
  sent: { tone: 'success', title: 'Sent', message: 'The organiser has this sheet.' },
  flagged: {
    tone: 'warning',
    title: 'Flagged for the organiser',
    message: 'They have it, and will decide what counts.',
  },
  refused: { tone: 'error', title: 'Refused by the server', message: 'It is kept on this device. Tell the organiser.' },
  practised: { tone: 'success', title: 'Practice finished', message: 'That is all there is to it. Nothing was sent.' },
};

/** Takes the pad's place once a sheet is submitted. */
export function LockedPanel(): ReactNode {
  const open = useThisSheet();
  const next = useNextRide();
  const turnTo = useTurnTo();
  const { status, message, kind, test, submissions } = useSheetState(({ sheet }) => sheet);
  const standing = STANDINGS[status];
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text variant="title" level={2}>
        Submitted and locked
      </Text>
      {standing && <Banner {...standing} message={[message, standing.message].filter(Boolean).join(' ')} />}
      {submissions.map(
        ({ amendmentReason }, index) =>
          !!amendmentReason && (
            <Banner key={index} tone="neutral" icon="history-edu" title="Amendment" message={amendmentReason} />
          ),
      )}
      {status === 'refused' && (
        <Button label="Send again" icon="sync" variant="outlined" onPress={() => void sendNow()} />
      )}
      {next && (
        <Button label={`Next: ${rideName(next.ride)}`} icon="arrow-forward" onPress={() => turnTo(next.sheetId)} />
      )}
      {kind === 'practice' ? (
        <Button label="Practise again" icon="replay" onPress={() => judging.actions.startPractice(test)} />
      ) : (
        <Button
          label="Amend this sheet"
          icon="edit"
          variant="outlined"
          onPress={() => judging.actions.beginAmendment(open.ref)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.md, padding: space.lg } });
