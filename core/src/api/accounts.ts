import * as z from 'zod';
import { AppPath, Email, Id, line } from './common';
import { Membership } from './organisations';

const NewPassword = z.string('Choose a password.').min(8, 'Use at least 8 characters.').max(200);
const LinkToken = z.string().min(1).max(100);
const TypedCode = z.string('Enter the code.').trim().min(1, 'Enter the code.').max(40);

export const User = z.object({
  id: Id,
  name: z.string(),
  email: z.string(),
  emailProved: z.boolean(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof User>;

export const SignedIn = z.object({
  token: z.string(),
  user: User,
  /** Where the emailed link was meant to lead. */
  next: z.string().optional(),
});
export type SignedIn = z.infer<typeof SignedIn>;

export const Me = z.object({ user: User, memberships: z.array(Membership) });
export type Me = z.infer<typeof Me>;

export const Registration = z.object({ name: line('your name'), email: Email, password: NewPassword });
export type Registration = z.infer<typeof Registration>;

export const PasswordSignIn = z.object({
  email: Email,
  password: z.string('Enter your password.').min(1, 'Enter your password.').max(200),
});
export type PasswordSignIn = z.infer<typeof PasswordSignIn>;

export const EmailRequest = z.object({ email: Email, next: AppPath.optional() });
export type EmailRequest = z.infer<typeof EmailRequest>;

export const EmailedLink = z.object({ token: LinkToken });
export const EmailedCode = z.object({ email: Email, code: TypedCode });

/** Every account email holds both a link and a code to type; either will do. */
export const EmailedSecret = z.union([EmailedLink, EmailedCode]);
export type EmailedSecret = z.infer<typeof EmailedSecret>;

export const PasswordReset = z.object({ secret: EmailedSecret, password: NewPassword });
export type PasswordReset = z.infer<typeof PasswordReset>;

export const PasswordChange = z.object({ current: z.string().max(200).optional(), password: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const TabletSignIn = z.object({ code: TypedCode });
export type TabletSignIn = z.infer<typeof TabletSignIn>;

export const TabletSession = z.object({
  token: z.string(),
  event: z.object({ id: Id, name: z.string() }),
  /** Null on a tablet that holds the whole event, to be handed to any judge. */
  judge: z.object({ id: Id, name: z.string() }).nullable(),
});
export type TabletSession = z.infer<typeof TabletSession>;
