import type { ReactNode } from 'react';
import { useDeleteFile, useSiteFiles } from '../../hooks/website/useSiteFiles';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Gradually } from './Gradually';
import { Picture } from './Picture';
import { RemoveButton } from './RemoveButton';

export function PictureList({ orgId }: { orgId: string }): ReactNode {
  const pictures = useSiteFiles(orgId, 'picture').data ?? [];
  const remove = useDeleteFile();
  if (pictures.length === 0) return null;
  return (
    <Section title="Uploaded pictures">
      <Gradually
        items={pictures}
        row={({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            leading={<Picture orgId={orgId} id={id} shape="photo" />}
            trailing={
              <RemoveButton
                id={id}
                name={title}
                verb="Delete"
                message="A picture can be deleted once nothing on the site uses it."
                write={remove}
              />
            }
          />
        )}
      />
    </Section>
  );
}
