import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { saveToDevice } from '../../hooks/saveToDevice';
import { usePdf } from '../../hooks/usePdf';
import { PdfView } from '../../platform/PdfView';
import { EmptyState, ErrorState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { Page } from '../layout/Page';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { space } from '../theme/scales';
import { useColours } from '../theme/useTheme';

const ZOOM = { least: 1, most: 3, step: 0.5 };
const EDGE_TO_EDGE = { flex: 1, marginHorizontal: -space.gutter, marginTop: -space.lg };

/** One of our own PDFs, fetched with the session. */
export function DocumentViewer({ path, title }: { path: string; title: string }): ReactNode {
  const { data: bytes, problem, retry } = usePdf(path);
  const ground = useColours().border;
  const [place, setPlace] = useState<string>();
  const [zoom, setZoom] = useState(ZOOM.least);
  const [isUnreadable, setUnreadable] = useState(false);

  const footer = bytes && (
    <>
      <Row gap="sm" grow>
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          disabled={zoom <= ZOOM.least}
          onPress={() => setZoom(zoom - ZOOM.step)}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          disabled={zoom >= ZOOM.most}
          onPress={() => setZoom(zoom + ZOOM.step)}
        />
      </Row>
      <Button
        label="Save to device"
        icon="download"
        onPress={() =>
          saveToDevice({ name: `${title.replace(/\.pdf$/i, '')}.pdf`, type: 'application/pdf', content: bytes })
        }
      />
    </>
  );
  return (
    <Page title={title} subtitle={place} scroll={false} footer={footer}>
      {problem ? (
        <ErrorState title="This document did not open" message={problem} onRetry={retry} />
      ) : !bytes ? (
        <Skeleton rows={1} />
      ) : isUnreadable ? (
        <EmptyState
          icon="picture-as-pdf"
          tone="warning"
          title="This PDF cannot be shown here"
          message="It may be damaged or have a password. You can still save it and open it in another app."
        />
      ) : (
        <View style={EDGE_TO_EDGE}>
          <PdfView
            bytes={bytes}
            zoom={zoom}
            ground={ground}
            onPage={(page, of) => setPlace(`Page ${page} of ${of}`)}
            onError={() => setUnreadable(true)}
          />
        </View>
      )}
    </Page>
  );
}
