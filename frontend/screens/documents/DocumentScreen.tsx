import type { ReactNode } from 'react';
import { DocumentViewer } from '../../components/documents/DocumentViewer';
import type { ScreenProps } from '../../navigation/routes/types';

export function DocumentScreen({ params }: ScreenProps<'Document'>): ReactNode {
  // An address typed by hand may have no query at all.
  const path = params?.path ?? '';
  return <DocumentViewer key={path} path={path} title={params?.title || 'Document'} />;
}
