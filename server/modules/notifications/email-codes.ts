import { ApiError } from '@/contract/api-error';
import { CODE_VALIDITY_MINUTES } from '@/contract/rules/sign-in';
import type { Language } from '@/contract/schemas';
import type { MailMessage } from '@/server/adapters/mail';
import type { Transaction } from '@/server/db/database';
import type { Services } from '@/server/services';
import { consumeCode, issueCode } from '../people/sign-in-codes';
import { getUser } from '../people/users';

interface EmailClaim {
  userId: string;
  email: string;
}

const CODE_MESSAGES: Record<Language, (code: string) => Omit<MailMessage, 'to'>> = {
  vi: (code) => ({
    subject: 'Xác nhận địa chỉ e-mail với Senlam',
    text: `Mã xác nhận của bạn là ${code}, có hiệu lực ${CODE_VALIDITY_MINUTES} phút.\n\nNếu bạn không yêu cầu mã này, hãy bỏ qua e-mail này.`,
  }),
  en: (code) => ({
    subject: 'Confirm your e-mail address for Senlam',
    text: `Your confirmation code is ${code}. It lasts ${CODE_VALIDITY_MINUTES} minutes.\n\nIf you did not ask for it, ignore this e-mail.`,
  }),
};

/** E-mail codes share the store and the limits of sign-in codes, under a per-user key in place of a phone. */
function getCodeKey(claim: EmailClaim): string {
  return `email:${claim.userId}`;
}

/** The address is part of the hash key, so a code confirms only the address that it was sent to. */
function getHashKey(claim: EmailClaim, services: Services): string {
  return `${services.settings.AUTH_SECRET}:${claim.email}`;
}

/** Bypasses the job queue and the idempotency store, both of which would persist the plain code. */
export async function sendEmailCode(claim: EmailClaim, services: Services): Promise<void> {
  const { database, mail, logger } = services;
  if (!mail) throw new ApiError('email_unavailable');
  const { language } = await getUser(database.getReader(), claim.userId);
  const code = await database.runTransaction((tx) =>
    issueCode(tx, getCodeKey(claim), getHashKey(claim, services)),
  );
  try {
    await mail.sendMail({ to: claim.email, ...CODE_MESSAGES[language](code) });
  } catch (error) {
    logger.error({ error }, 'sending an e-mail confirmation code failed');
    throw new ApiError('email_unavailable');
  }
}

/** Returns the refusal instead of throwing it, so that the failed attempt commits. */
export function consumeEmailCode(
  tx: Transaction,
  claim: EmailClaim & { code: string },
  services: Services,
): Promise<ApiError | null> {
  return consumeCode(tx, { phone: getCodeKey(claim), code: claim.code }, getHashKey(claim, services));
}
