import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { QrCode } from '../../components/judge/QrCode';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { Select } from '../../components/primitives/Select';
import { Column, Row } from '../../components/primitives/Stack';
import { Text } from '../../components/primitives/Text';
import { space } from '../../components/theme/scales';
import { useStorageState } from '../../hooks/judging/useFolders';
import { useMarksCodes } from '../../hooks/judging/useMarksCodes';
import { useOwnFolder } from '../../hooks/judging/useOwnFolders';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import type { OwnFolder } from '../../offline/sheets/runningOrder';

const TITLE = 'Marks for the desk';
/** The header, the Offline banner and the buttons. */
const HEIGHT_TAKEN = 290;

const NOTHING_YET = (
  <EmptyState
    icon="qr-code-2"
    title="No marks to show"
    message="Sheets that you submit on this device appear here as codes for the desk to scan."
  />
);

export function MarksCodesScreen({ params }: ScreenProps<'MarksCodes'>): ReactNode {
  const folder = useOwnFolder(params.folderId);
  const { phase } = useStorageState();
  if (folder) return <MarksCodes folder={folder} wantedClassId={params.classId} />;
  return <Page title={TITLE}>{phase === 'ready' ? NOTHING_YET : <Skeleton />}</Page>;
}

function MarksCodes({ folder, wantedClassId }: { folder: OwnFolder; wantedClassId?: string }): ReactNode {
  const go = useGo();
  const { width, height } = useWindowDimensions();
  const [page, setPage] = useState(0);
  const { classes, classId, codes } = useMarksCodes(folder, wantedClassId);
  const index = Math.min(page, codes.length - 1);
  const code = codes[index];
  const label = `Code ${index + 1} of ${codes.length}`;
  const size = Math.min(width - 2 * space.gutter, Math.max(280, height - HEIGHT_TAKEN), 640);

  const turning = (
    <>
      <Button label="Previous" variant="outlined" disabled={index === 0} onPress={() => setPage(index - 1)} />
      {index < codes.length - 1 ? (
        <Button label="Next code" icon="arrow-forward" onPress={() => setPage(index + 1)} />
      ) : (
        <Button label="Done" onPress={() => go.back()} />
      )}
    </>
  );
  return (
    <Page title={TITLE} subtitle={classes.get(classId ?? '')} footer={code && turning}>
      <Row wrap gap="lg" align="flex-start" justify="center">
        {code && <QrCode text={code.text} size={size} label={label} />}
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
          {code && (
            <View aria-live="polite">
              <Text variant="heading" level={2}>
                {label}
              </Text>
              <Text>
                {plural(code.sheets.length, 'sheet')}: No.{' '}
                {code.sheets.map(({ bridleNo }) => bridleNo ?? '?').join(', ')}
              </Text>
            </View>
          )}
          {classes.size > 1 && (
            <Select
              label="Class"
              options={[...classes].map(([value, name]) => ({ value, label: name }))}
              value={classId}
              onChange={(chosen) => {
                setPage(0);
                go.setParams({ classId: chosen });
              }}
            />
          )}
          {code ? (
            <Text variant="small" colour="muted">
              Hold this up to the desk’s camera, out of the sun. Codes can be scanned in any order, and twice does no
              harm. Your comments and signature follow when this device finds signal.
            </Text>
          ) : (
            NOTHING_YET
          )}
        </Column>
      </Row>
    </Page>
  );
}
