import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIntake, type IntakeResult } from '../../../hooks/judging/useIntake';
import type { OfflineDesk } from '../../../hooks/judging/useOfflineDesk';
import { QrCamera } from '../../../platform/QrCamera';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { radius } from '../../theme/scales';
import { missingIn, progressOf, sheetName } from './wording';

const VIEWFINDER = { height: 260, borderRadius: radius.card, overflow: 'hidden', backgroundColor: 'black' } as const;

function Taken({ desk, outcome, isStored }: IntakeResult & { desk: OfflineDesk }): ReactNode {
  if (typeof outcome === 'string') return <Banner tone="error" title="Nothing was taken" message={outcome} />;
  const { taken, known, classIds, notes } = outcome;
  const counts = [
    taken > 0 && `${plural(taken, 'sheet')} taken`,
    known > 0 && `${plural(known, 'sheet')} already here`,
  ];
  const classes = desk.classes.filter(({ results }) => classIds.includes(results.classId));
  const lines = classes.map((each) => {
    const toDecide =
      each.undecided.length > 0 ? `\nTo decide: ${each.undecided.map(({ ride }) => sheetName(ride)).join('; ')}.` : '';
    return `${each.results.className}: ${progressOf(each)}. ${missingIn(each)}${toDecide}`;
  });
  return (
    <>
      {!isStored && (
        <Banner tone="error" title="Not saved yet" message="This device’s storage is failing. Keep the app open." />
      )}
      {taken + known > 0 && (
        <Banner
          tone={taken > 0 ? 'success' : 'info'}
          title={counts.filter(Boolean).join(', ')}
          message={lines.join('\n')}
        />
      )}
      {notes.map((note) => (
        <Banner key={note} tone="warning" message={note} />
      ))}
    </>
  );
}

/** Stays open from code to code, and says after each what the desk has and lacks. */
export function ScanDialog({ desk, onClose }: { desk: OfflineDesk; onClose: () => void }): ReactNode {
  const { latest, fromCamera, fromPicture, fromRescueFile } = useIntake(desk.folderId);
  const [hasCamera, setHasCamera] = useState(true);
  return (
    <Dialog title="Scan marks" maxWidth={560} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {hasCamera ? (
        <View style={VIEWFINDER}>
          <QrCamera onCode={fromCamera} onUnavailable={() => setHasCamera(false)} />
        </View>
      ) : (
        <Banner
          tone="warning"
          icon="no-photography"
          title="The camera cannot be used"
          message="Allow it in this device’s settings, or use a picture of the code or the tablet’s rescue file."
        >
          <Button label="Try again" variant="outlined" size="small" onPress={() => setHasCamera(true)} />
        </Banner>
      )}
      <Column aria-live="polite">
        {latest ? (
          <Taken key={latest.count} desk={desk} {...latest} />
        ) : (
          <Text colour="muted">
            On the judge’s running order, choose Show marks to the desk. Scan each code in turn.
          </Text>
        )}
      </Column>
      <Row wrap gap="sm">
        <Button label="From a picture" icon="image" variant="outlined" size="small" onPress={fromPicture} />
        <Button
          label="From a rescue file"
          icon="upload-file"
          variant="outlined"
          size="small"
          onPress={fromRescueFile}
        />
      </Row>
    </Dialog>
  );
}
