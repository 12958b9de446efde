import { randomInt } from 'node:crypto';
import { ApiError } from '@/contract/api-error';
import {
  CODE_LENGTH,
  CODE_MAX_ATTEMPTS,
  CODE_RESEND_SECONDS,
  CODE_VALIDITY_MINUTES,
} from '@/contract/rules/sign-in';
import { addMinutes } from '@/contract/rules/time';
import type { Handlers } from '../handler';
import { createSession, findOrCreateUser } from './people';

export const signInHandlers: Handlers = {
  requestCode({ store, input }) {
    store.signInCodesByPhone.set(input.phone, {
      code: Array.from({ length: CODE_LENGTH }, () => randomInt(10)).join(''),
      expiresAt: addMinutes(store.now, CODE_VALIDITY_MINUTES),
      attemptsLeft: CODE_MAX_ATTEMPTS,
    });
    return { resendAfterSeconds: CODE_RESEND_SECONDS };
  },

  verifyCode({ store, input }) {
    const issued = store.signInCodesByPhone.get(input.phone);
    if (!issued || issued.attemptsLeft === 0 || issued.expiresAt <= store.now)
      throw new ApiError('code_expired');
    if (issued.code !== input.code) {
      issued.attemptsLeft -= 1;
      throw new ApiError('wrong_code', { attemptsLeft: issued.attemptsLeft });
    }
    const user = findOrCreateUser(store, input);
    store.signInCodesByPhone.delete(input.phone);
    return { token: createSession(store, user.id), user, roles: user.roles };
  },

  signOut({ store, scope }) {
    store.userIdsByToken.delete(scope.sessionId);
    return {};
  },
};
