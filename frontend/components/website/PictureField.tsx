import type { ReactNode } from 'react';
import { usePictureUpload } from '../../hooks/website/useSiteFiles';
import { Button } from '../primitives/Button';
import { Field, type FieldProps } from '../primitives/Field';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { Picture, type PictureProps } from './Picture';

interface PictureFieldProps extends FieldProps, PictureProps {
  onChange: (id: string | null) => void;
}

export function PictureField({ orgId, id, shape, onChange, ...field }: PictureFieldProps): ReactNode {
  const { choose, busy, disabled } = usePictureUpload(orgId);
  const noun = field.label.toLowerCase();
  return (
    <Field {...field}>
      <Row wrap gap="sm">
        <Picture orgId={orgId} id={id} shape={shape} />
        <Button
          label={id ? 'Change' : `Choose ${noun}`}
          aria-label={`${id ? 'Change' : 'Choose'} ${noun}`}
          icon="add-photo-alternate"
          variant="tinted"
          size="small"
          busy={busy}
          disabled={disabled}
          onPress={() => choose((picture) => onChange(picture.id))}
        />
        {!!id && <IconButton icon="delete-outline" label={`Remove ${noun}`} onPress={() => onChange(null)} />}
      </Row>
    </Field>
  );
}
