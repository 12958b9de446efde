import { ApiError } from '@/contract/api-error';
import type { authRoutes } from '@/contract/routes/auth';
import { getPhoneCountry } from '@/contract/rules/phone';
import { CODE_RESEND_SECONDS, CODE_VALIDITY_MINUTES } from '@/contract/rules/sign-in';
import type { Language } from '@/contract/schemas';
import type { Handlers } from '@/server/http/handler';
import { consumeRateLimit } from '@/server/http/rate-limits';
import { listUserRoles } from './roles';
import { createSession, deleteSession } from './sessions';
import { consumeCode, issueCode } from './sign-in-codes';
import { findOrCreateUser, findUserByPhone, getUser } from './users';

const CODE_MESSAGES: Record<Language, (code: string) => string> = {
  vi: (code) => `${code} là mã đăng nhập Senlam, có hiệu lực ${CODE_VALIDITY_MINUTES} phút. Không chia sẻ.`,
  en: (code) =>
    `${code} is your Senlam sign-in code. It lasts ${CODE_VALIDITY_MINUTES} minutes. Do not share it.`,
};

export const authHandlers: Handlers<typeof authRoutes> = {
  requestCode: {
    async handleManually({ input: { phone, language }, db, request, runTransaction, services }) {
      const { settings } = services;
      if (!['VN', ...settings.OTP_EXTRA_COUNTRIES].includes(getPhoneCountry(phone) ?? '')) {
        throw new ApiError('country_not_supported');
      }
      await consumeRateLimit(services.rateLimiters.codesPerAddress, request.ip);

      const readerLanguage = language ?? (await findUserByPhone(db, phone))?.language ?? 'vi';
      const code = await runTransaction((tx) => issueCode(tx, phone, settings.AUTH_SECRET));
      try {
        await services.sms.sendSms({ to: phone, text: CODE_MESSAGES[readerLanguage](code) });
      } catch (error) {
        services.logger.error({ error }, 'sending a sign-in code failed');
        throw new ApiError('sms_unavailable');
      }
      return { resendAfterSeconds: CODE_RESEND_SECONDS };
    },
  },

  verifyCode: {
    async handleManually({ input, runTransaction, services }) {
      const result = await runTransaction(async (tx) => {
        const refusal = await consumeCode(tx, input, services.settings.AUTH_SECRET);
        if (refusal) return refusal;
        // `name_required` rolls the transaction back, which leaves the code valid.
        const { id } = await findOrCreateUser(tx, input);
        const token = await createSession(tx, id, input.language);
        const user = await getUser(tx, id);
        return { token, user, roles: await listUserRoles(tx, user) };
      });
      if (result instanceof ApiError) throw result;
      return result;
    },
  },

  async signOut({ tx, scope }) {
    await deleteSession(tx, scope.sessionId);
    return {};
  },
};
