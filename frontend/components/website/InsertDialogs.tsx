import { Email, line, optionalLine, WebAddress } from '@equestrian/core/api/common';
import { UPLOAD_SCHEME } from '@equestrian/core/sites/addresses';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import { useSiteFiles } from '../../hooks/website/useSiteFiles';
import { FormChoice, FormText } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';

const NEEDS_ADDRESS = 'Enter a web address such as www.example.org, or an email address.';
const Address = z.union([WebAddress, Email.transform((email) => `mailto:${email}`)], NEEDS_ADDRESS);

const Link = z
  .object({ words: line('the words to show', 300), address: z.string(), documentId: z.string() })
  .transform(({ words, address, documentId }, context) => {
    const target = documentId ? UPLOAD_SCHEME + documentId : Address.safeParse(address).data;
    if (!target) context.addIssue({ code: 'custom', path: ['address'], message: NEEDS_ADDRESS });
    return { words, address: target ?? '' };
  });

const Description = z.object({ description: optionalLine(200) });

interface InsertProps<Inserted> {
  onInsert: (inserted: Inserted) => void;
  onClose: () => void;
}

export function LinkDialog({
  orgId,
  words,
  onInsert,
  onClose,
}: InsertProps<z.output<typeof Link>> & { orgId: string; words: string }): ReactNode {
  const documents = (useSiteFiles(orgId, 'document').data ?? []).map(({ id, title }) => ({ value: id, label: title }));
  const write = useDeviceWrite(async (link: z.output<typeof Link>) => onInsert(link));
  const form = useWriteForm({
    schema: Link,
    defaultValues: { words, address: '', documentId: '' },
    write,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title="Insert a link" submitLabel="Insert" onClose={onClose}>
      <FormText form={form} name="words" label="Words to show" />
      <FormText
        form={form}
        name="address"
        label="Web or email address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {documents.length > 0 && (
        <FormChoice
          form={form}
          name="documentId"
          layout="select"
          label="Or one of your documents"
          options={[{ value: '', label: 'None' }, ...documents]}
        />
      )}
    </FormDialog>
  );
}

export function DescriptionDialog({ onInsert, onClose }: InsertProps<z.output<typeof Description>>): ReactNode {
  const write = useDeviceWrite(async (picture: z.output<typeof Description>) => onInsert(picture));
  const form = useWriteForm({ schema: Description, defaultValues: { description: '' }, write, onDone: onClose });
  return (
    <FormDialog form={form} title="Insert a picture" submitLabel="Insert" onClose={onClose}>
      <FormText
        form={form}
        name="description"
        label="What does it show?"
        hint="Read aloud to people who cannot see it."
      />
    </FormDialog>
  );
}
