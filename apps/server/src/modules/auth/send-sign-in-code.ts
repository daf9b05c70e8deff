import type { Language } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { addMilliseconds, HOUR_MS, SECOND_MS, SIGN_IN_CODE_TTL_MS } from '@superapp/domain/timeouts.ts';
import pLimit from 'p-limit';
import type { ServerContext, Transaction } from '../../context.ts';
import { generateNumericCode } from '../../random-codes.ts';
import { acquireNamedLock, runTransaction } from '../../transaction.ts';
import { createKeyedHash, type Destination } from './destinations.ts';
import { hashSignInCode, lockChallenge } from './sign-in-challenges.ts';

/** The Spanish text fits one 70-character UCS-2 SMS segment. */
const MESSAGE_TEXTS: Record<Language, { subject: string; createText(code: string): string }> = {
  es: {
    subject: 'Tu código de Superapp',
    createText: (code) => `${code} es tu código de Superapp. No lo compartas con nadie.`,
  },
  en: {
    subject: 'Your Superapp code',
    createText: (code) => `${code} is your Superapp code. Don't share it with anyone.`,
  },
};

const limitConcurrency = pLimit(2);

/** Sends share one lock. Queueing them here keeps a burst of sign-ins from occupying every pooled connection. */
function runSendTransaction<Result>(
  context: ServerContext,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return limitConcurrency(() => runTransaction<Result>(context, execute));
}

async function assertWithinSendLimits(
  { context, db, now }: Transaction,
  destinationHash: string,
  ipHash: string,
): Promise<void> {
  const limits = context.config.signInLimits;
  const rules = [
    {
      name: 'resendInterval',
      filter: { destinationHash },
      maxCount: 1,
      windowMs: limits.resendIntervalSeconds * SECOND_MS,
    },
    {
      name: 'sendsPerDestination',
      filter: { destinationHash },
      maxCount: limits.sendsPerDestinationPerHour,
      windowMs: HOUR_MS,
    },
    { name: 'sendsPerIp', filter: { ipHash }, maxCount: limits.sendsPerIpPerHour, windowMs: HOUR_MS },
    { name: 'totalSends', filter: {}, maxCount: limits.sendsPerHour, windowMs: HOUR_MS },
  ];
  for (const { name, filter, maxCount, windowMs } of rules.filter((rule) => rule.windowMs > 0)) {
    const blockingSend = await db
      .selectFrom('signInSends')
      .select('createdAt')
      .where(({ and }) => and(filter))
      .where('createdAt', '>', addMilliseconds(now, -windowMs))
      .orderBy('createdAt', 'desc')
      .offset(maxCount - 1)
      .limit(1)
      .executeTakeFirst();
    if (!blockingSend) continue;
    const retryAfterSeconds = Math.ceil((blockingSend.createdAt.getTime() + windowMs - now.getTime()) / SECOND_MS);
    throw new DomainError('rate_limited', `Sign-in limit ${name} of ${maxCount} per ${windowMs} ms is reached`, {
      retryAfterSeconds,
    });
  }
}

export async function sendSignInCode(
  context: ServerContext,
  destination: Destination,
  ip: string,
  language: Language = 'es',
): Promise<void> {
  const { smsSender, emailSender } = context;
  if (destination.kind === 'phone' && !smsSender) {
    throw new DomainError('feature_unavailable', 'This deployment has no SMS provider', { field: 'phone' });
  }
  const code = generateNumericCode(LIMITS.signInCodeLength);
  const destinationHash = createKeyedHash(context, 'destination', destination.address);
  const ipHash = createKeyedHash(context, 'ip', ip);

  const send = await runSendTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockChallenge(transaction, destinationHash);
    const challenge = {
      codeHash: hashSignInCode(context, destination, code),
      expiresAt: addMilliseconds(now, SIGN_IN_CODE_TTL_MS),
    };
    await db
      .insertInto('signInChallenges')
      .values({ destinationHash, ...challenge })
      .onConflict((conflict) => conflict.column('destinationHash').doUpdateSet(challenge))
      .execute();
    await acquireNamedLock(transaction, 'sign-in-sends');
    await assertWithinSendLimits(transaction, destinationHash, ipHash);
    return db
      .insertInto('signInSends')
      .values({ destinationHash, ipHash, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  const { subject, createText } = MESSAGE_TEXTS[language];
  const message = { to: destination.address, text: createText(code) };
  try {
    await (destination.kind === 'phone' ? smsSender?.sendSms(message) : emailSender.sendEmail({ ...message, subject }));
  } catch (error) {
    context.logger.error({ err: error }, `Sending a sign-in code by ${destination.kind} failed`);
    // The attempt still counts toward the IP and total limits, but the user can retry at once.
    await context.db.updateTable('signInSends').set({ destinationHash: '' }).where('id', '=', send.id).execute();
    throw new DomainError('message_not_sent', `The ${destination.kind} provider did not accept the message`);
  }
}
