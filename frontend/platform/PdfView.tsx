import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import { openOutside } from './outsideLinks';
import { writePrivateFile } from './privateFiles';

export interface PdfViewProps {
  bytes: Uint8Array<ArrayBuffer>;
  /** 1 fits the page's width. */
  zoom: number;
  ground: string;
  onPage: (page: number, of: number) => void;
  onError: () => void;
}

/** Shows a local copy, because the library's own downloader would need the session's token. */
export function PdfView({ bytes, zoom, ground, onPage, onError }: PdfViewProps): ReactNode {
  const [uri, setUri] = useState<string>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const copy = Promise.resolve().then(() => writePrivateFile('document.pdf', bytes));
    copy.then((file) => setUri(file.uri), fail);
    return () => void copy.then((file) => file.erase()).catch(() => undefined);
  }, [bytes]);

  if (!uri) return null;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      scale={zoom}
      onLoadComplete={(count) => onPage(1, count)}
      onPageChanged={onPage}
      onPressLink={openOutside}
      onError={onError}
      style={{ flex: 1, backgroundColor: ground }}
    />
  );
}
