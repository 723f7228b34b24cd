import type { EmailRequest } from '@equestrian/core/api/accounts';
import type { ReactNode } from 'react';
import { signInSchema } from '../../hooks/signInSchemas';
import { useSendsMail } from '../../hooks/useConnection';
import type { Write } from '../../hooks/useWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import { Banner } from '../feedback/Banner';
import { FormText } from '../forms/fields';
import { FormError, SubmitButton } from '../forms/submit';
import { EMAIL } from './fieldKinds';

/** Asks where to send a link and code. */
export function EmailStep({
  write,
  onSent,
}: {
  write: Write<EmailRequest>;
  onSent: (email: string) => void;
}): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('EmailRequest'),
    defaultValues: { email: '' },
    write,
    onDone: (_, { email }) => onSent(email),
  });
  if (!useSendsMail())
    return <Banner tone="warning" message="This server is not set up to send email. Ask whoever runs it for help." />;
  return (
    <>
      <FormText form={form} name="email" {...EMAIL} />
      <FormError form={form} />
      <SubmitButton form={form} label="Send the email" size="large" />
    </>
  );
}

/** The server never says whether an address has an account. */
export const sentTo = (email: string): string =>
  `If ${email} can be used here, a link and a code are on their way. Open the link, or type the code below.`;
