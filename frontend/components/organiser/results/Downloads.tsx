import type { PaperFile } from '@equestrian/core/api/papers';
import type { ReactNode } from 'react';
import { usePaper, type PaperScope } from '../../../hooks/organiser/usePaper';
import { Button } from '../../primitives/Button';
import { List, ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';
import type { IconName } from '../../primitives/Icon';

interface Offer {
  title: string;
  subtitle: string;
  icon: IconName;
  files: [PaperFile, format: string][];
}

const OFFERS: Offer[] = [
  {
    title: 'Results',
    subtitle: 'As they stand now. The spreadsheets add the extra columns of your start list.',
    icon: 'emoji-events',
    files: [
      ['results.pdf', 'PDF'],
      ['results.xlsx', 'Excel'],
      ['results.csv', 'CSV'],
    ],
  },
  {
    title: 'Score sheets',
    subtitle: "Every rider's marks and comments, once published.",
    icon: 'description',
    files: [['score-sheets.pdf', 'PDF']],
  },
  {
    title: 'Blank sheets',
    subtitle: 'One for each ride and judge, with names filled in, in case a tablet fails.',
    icon: 'edit-note',
    files: [['blank-sheets.pdf', 'PDF']],
  },
];

/** Everything that can be printed or exported for a class or a whole event. */
export function Downloads(scope: PaperScope): ReactNode {
  return (
    <Section title="Print and export">
      <List>
        {OFFERS.map(({ files, ...offer }) => (
          <ListRow key={offer.title} {...offer}>
            <Row wrap gap="sm">
              {files.map(([file, format]) => (
                <Download key={file} scope={scope} file={file} format={format} title={offer.title} />
              ))}
            </Row>
          </ListRow>
        ))}
      </List>
    </Section>
  );
}

function Download({
  scope,
  file,
  format,
  title,
}: {
  scope: PaperScope;
  file: PaperFile;
  format: string;
  title: string;
}): ReactNode {
  const { send, busy, disabled } = usePaper(scope, file);
  return (
    <Button
      label={format}
      aria-label={`Save ${title.toLowerCase()} as ${format}`}
      icon="download"
      variant="tinted"
      size="small"
      busy={busy}
      disabled={disabled}
      onPress={() => send()}
    />
  );
}
