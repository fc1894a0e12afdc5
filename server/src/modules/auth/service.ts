import { randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@dayleaf/core';
import { httpErrors } from '@fastify/sensible';
import type { AppContext } from '../../context';
import type { Executor } from '../../db/database';
import { findOrCreateAccount } from '../account/repository';
import { enforceHourlyLimit } from '../rate-limits/service';
import {
  CODE_LIFETIME_MINUTES,
  consumeSignInCode,
  MAX_CODE_ATTEMPTS,
  saveSession,
  saveSignInCode,
} from './repository';
import type { Session } from './schemas';

const TOKEN_BYTE_COUNT = 32;

const CODES_PER_EMAIL_LIMIT = { name: 'codes per email', maxCount: 10 };

function enforceIpLimit(
  { database, config }: AppContext,
  name: string,
  ipAddress: string,
): Promise<void> {
  return enforceHourlyLimit(database, {
    name,
    maxCount: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    subject: ipAddress,
  });
}

export async function sendSignInCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await enforceIpLimit(context, 'codes per IP address', ipAddress);
  await enforceHourlyLimit(context.database, { ...CODES_PER_EMAIL_LIMIT, subject: email });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await saveSignInCode(context.database, email, code);
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Dayleaf code`,
      text: `Your Dayleaf sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
    });
  } catch (err) {
    context.logger.error({ err }, 'The SMTP server did not accept a sign-in code');
    throw httpErrors.serviceUnavailable('The mail server did not accept the message');
  }
}

/** Creates a session for `email`, whose ownership the caller has verified, and its account if it is new. */
export async function createSession(executor: Executor, email: string): Promise<Session> {
  const account = await findOrCreateAccount(executor, email);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await saveSession(executor, account.id, token);
  return { token, account };
}

export async function signInWithCode(
  context: AppContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<Session> {
  await enforceIpLimit(context, 'sign-in attempts per IP address', ipAddress);
  if (!(await consumeSignInCode(context.database, email, code))) {
    throw httpErrors.unauthorized(
      `code is wrong, used, older than ${CODE_LIFETIME_MINUTES} minutes or past the limit of ${MAX_CODE_ATTEMPTS} attempts`,
    );
  }
  return createSession(context.database, email);
}
