import type { Role } from '@/contract/access';
import { toHttpRequest } from '@/contract/route';
import { type RouteName, type RouteOutput, routes } from '@/contract/routes';
import { addMinutes } from '@/contract/rules/time';
import type { Language } from '@/contract/schemas';
import { createPhone, START_TIME } from '@/test/support/test-data';
import type { UploadedFile } from './handler';
import { createSession, findOrCreateUser, grantRole } from './handlers/people';
import { getRecord } from './records';
import { createRouter } from './router';
import { Store } from './store';

/**
 * The API in memory, with no socket and no database. Paths, access and validation come from the route table, and
 * decisions from contract/rules. It has the real test server's helpers, so the fixtures in test/support fit both.
 * It runs no sweeps or jobs and ignores idempotency keys.
 */
export function createFakeServer() {
  const store = new Store(START_TIME);
  const handleRequest = createRouter(store);

  function createClient(token?: string) {
    function send(name: RouteName, input?: object, options?: { file: UploadedFile }) {
      return handleRequest({ ...toHttpRequest(routes[name], input), ...options, token });
    }

    async function call<Name extends RouteName>(
      name: Name,
      input?: object,
      options?: { file: UploadedFile },
    ) {
      const { status, body } = await send(name, input, options);
      if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
      return body as RouteOutput<Name>;
    }
    return { send, call };
  }

  async function createUser({
    name = 'Nguyễn Thu Hà',
    phone = createPhone(),
    language = 'en' as Language,
    isAdmin = false,
  } = {}) {
    const user = findOrCreateUser(store, { name, phone, language });
    if (isAdmin) grantRole(store, user, { role: 'admin', branchId: null, job: null });
    const token = createSession(store, user.id);
    return { ...user, token, ...createClient(token) };
  }

  return {
    handleRequest,
    anonymous: createClient(),
    createUser,
    getLastCode: (phone: string) => store.signInCodesByPhone.get(phone)?.code,
    /** Sends no live update, so an open app keeps showing the role's screens. */
    revokeRole(userId: string, revokedRole: Role) {
      const user = getRecord(store.users, userId);
      user.roles = user.roles.filter(({ role }) => role !== revokedRole);
    },
    advanceMinutes(minutes: number) {
      store.now = addMinutes(store.now, minutes);
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
