import { expect } from '@playwright/test';
import { register } from '../../backend/test/support/client';

/** Waits for the newest email to an address whose subject matches, and picks out its link and code. */
export async function emailTo(origin, address, subject) {
  let mail;
  await expect
    .poll(
      async () => {
        const all = await (await fetch(`${origin}/mailbox.json`)).json();
        return (mail = all.find((each) => each.to === address && subject.test(each.subject)));
      },
      { timeout: 45_000 },
    )
    .toBeDefined();
  return {
    ...mail,
    link: mail.text.match(/https?:\/\/\S+/)?.[0],
    code: mail.text.match(/\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/)?.[0],
  };
}

/** An account that has confirmed its address, so that entries and invitations reach it. */
export async function provedAccount(origin, details = {}) {
  const account = await register(origin, details);
  const { code } = await emailTo(origin, account.email, /Confirm your email/);
  await account.post('/auth/proof/confirm', { email: account.email, code });
  return account;
}
