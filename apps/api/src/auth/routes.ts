import {
  appleSignInSchema,
  codeSchema,
  emailSchema,
  emailSignInSchema,
  kidStartSchema,
} from '@ksg/core';

import { ANY_ROLE } from '../access/policy';
import { limitWrongGuesses, spendAttempt } from '../access/throttle';
import { invalid } from '../errors';
import { route } from '../route';
import { admit, decideAdmission, findByEmail } from './admit';
import { signInWithApple } from './appleSignIn';
import { checkEmailCode, sendEmailCode, spendEmailCode } from './emailCodes';
import { spendFamilyCode } from './familyCodes';
import { inboxLimits, newcomerLimit, wrongCodeLimits } from './limits';
import { signInAs } from './users';

const options = route({
  method: 'GET',
  url: '/auth/options',
  summary: 'Which optional ways to sign in are set up',
  policy: 'public',
  handle: async ({ ctx }) => ({ apple: ctx.config.apple !== null }),
});

const sendCode = route({
  method: 'POST',
  url: '/auth/code',
  summary: 'Mail a 6-digit sign-in code',
  policy: 'public',
  body: emailSchema,
  status: 202,
  handle: async ({ ctx, body: { email }, request }) => {
    await spendAttempt(ctx, [...inboxLimits(email), newcomerLimit(ctx.config, request.ip)]);
    await sendEmailCode(ctx, email);
    return {};
  },
});

const verify = route({
  method: 'POST',
  url: '/auth/verify',
  summary: 'Sign in with an e-mail code; a new address needs a profile',
  policy: 'public',
  body: emailSignInSchema,
  handle: async ({ ctx, body, now, request }) => {
    const { email, code } = body;
    await limitWrongGuesses(ctx, wrongCodeLimits('e-mail code', request.ip, email), () =>
      checkEmailCode(ctx, email, code),
    );
    // A refusal from here on rolls back, so the code stays good.
    return ctx.db.write(async (tx) => {
      await spendEmailCode(tx, email, code);
      const admission = decideAdmission(await findByEmail(tx, email), body, now);
      return admit(tx, { auth_subject: `email:${email}`, email }, admission, now);
    });
  },
});

const apple = route({
  method: 'POST',
  url: '/auth/apple',
  summary: 'Sign in with Apple; someone new needs a profile',
  policy: 'public',
  body: appleSignInSchema,
  handle: ({ ctx, body, now }) => signInWithApple(ctx, body, now),
});

const kidStart = route({
  method: 'POST',
  url: '/auth/kid-start',
  summary: 'Start an account with no e-mail for a kid under 13, who then waits for a parent',
  policy: 'public',
  body: kidStartSchema,
  status: 201,
  handle: async ({ ctx, body, now, request }) => {
    await spendAttempt(ctx, [newcomerLimit(ctx.config, request.ip)]);
    return ctx.db.write((tx) =>
      admit(tx, { auth_subject: null, email: null }, { ...body, role: 'kid' }, now),
    );
  },
});

const kidCode = route({
  method: 'POST',
  url: '/auth/kid-code',
  summary: 'Sign a kid in with the one-time code that a parent issued',
  policy: 'public',
  body: codeSchema,
  handle: ({ ctx, body, now, request }) =>
    limitWrongGuesses(ctx, wrongCodeLimits('sign-in code', request.ip), () =>
      ctx.db.write(async (tx) => {
        const kid = await spendFamilyCode(tx, 'kid_sign_in', body.code, now);
        if (kid) return signInAs(tx, kid.id, now);
        throw invalid(
          'code',
          'That code didn’t work. Check it, or ask for a new one.',
          'wrong_code',
        );
      }),
    ),
});

const signOut = route({
  method: 'POST',
  url: '/auth/sign-out',
  summary: 'End this token',
  policy: { roles: ANY_ROLE, allowPending: true },
  status: 204,
  handle: async ({ ctx, caller }) => {
    await ctx.db.write((tx) =>
      tx.deleteFrom('sessions').where('token_hash', '=', caller.token_hash).execute(),
    );
  },
});

export const signInRoutes = [options, sendCode, verify, apple, kidStart, kidCode, signOut];
