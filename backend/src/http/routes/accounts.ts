import {
  EmailedSecret,
  EmailRequest,
  Me,
  PasswordChange,
  PasswordReset,
  PasswordSignIn,
  Registration,
  SignedIn,
  User,
} from '@equestrian/core/api/accounts';
import { requestAccountEmail, requestProof } from '../../services/accounts/accountEmails';
import { proveEmail, resetPassword, signInByEmail } from '../../services/accounts/emailProof';
import { changePassword, register, signInWithPassword } from '../../services/accounts/passwords';
import { signOut } from '../../services/accounts/sessions';
import { describeAccount } from '../../services/accounts/users';
import type { Context } from '../../services/context';
import { ACCOUNT, ACCOUNT_OR_TABLET, SIGNING_IN, type Api } from '../api';
import { accountOf, actorOf } from '../guard';

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/register',
    { config: SIGNING_IN, schema: { summary: 'Create an account', body: Registration, response: { 200: SignedIn } } },
    (request) => register(context, request.body),
  );
  api.post(
    '/auth/login',
    {
      config: SIGNING_IN,
      schema: { summary: 'Sign in with a password', body: PasswordSignIn, response: { 200: SignedIn } },
    },
    (request) => signInWithPassword(context, request.body),
  );
  api.post(
    '/auth/magic',
    { config: SIGNING_IN, schema: { summary: 'Email a sign-in link and code', body: EmailRequest } },
    async (request, reply) =>
      reply.code(202).send(await requestAccountEmail(context, { ...request.body, purpose: 'sign-in' })),
  );
  api.post(
    '/auth/magic/confirm',
    {
      config: SIGNING_IN,
      schema: { summary: 'Sign in with an emailed link or code', body: EmailedSecret, response: { 200: SignedIn } },
    },
    (request) => signInByEmail(context, request.body),
  );
  api.post(
    '/auth/reset',
    { config: SIGNING_IN, schema: { summary: 'Email a password reset link and code', body: EmailRequest } },
    async (request, reply) =>
      reply.code(202).send(await requestAccountEmail(context, { ...request.body, purpose: 'reset' })),
  );
  api.post(
    '/auth/reset/confirm',
    {
      config: SIGNING_IN,
      schema: {
        summary: 'Choose a new password, ending every session',
        body: PasswordReset,
        response: { 200: SignedIn },
      },
    },
    (request) => resetPassword(context, request.body),
  );
  api.post(
    '/auth/proof',
    { config: ACCOUNT, schema: { summary: 'Send the confirmation email again' } },
    async (request, reply) => reply.code(202).send(await requestProof(context, accountOf(request))),
  );
  api.post(
    '/auth/proof/confirm',
    { config: ACCOUNT, schema: { summary: 'Prove the email address', body: EmailedSecret, response: { 200: User } } },
    (request) => proveEmail(context, accountOf(request), request.body),
  );
  api.post(
    '/auth/password',
    { config: ACCOUNT, schema: { summary: 'Change the password, ending other sessions', body: PasswordChange } },
    async (request, reply) => reply.code(204).send(await changePassword(context, accountOf(request), request.body)),
  );
  api.post(
    '/auth/logout',
    { config: ACCOUNT_OR_TABLET, schema: { summary: 'End this session' } },
    async (request, reply) => reply.code(204).send(await signOut(context, actorOf(request))),
  );
  api.get(
    '/me',
    { config: ACCOUNT, schema: { summary: 'The account and its memberships', response: { 200: Me } } },
    (request) => describeAccount(context, accountOf(request)),
  );
}
