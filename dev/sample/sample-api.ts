import { toHttpRequest } from '@/contract/route';
import { type RouteInput, type RouteName, type RouteOutput, routes } from '@/contract/routes';
import type { Instant } from '@/contract/rules/time';
import { phoneSchema } from '@/contract/schemas';
import type { Database } from '@/server/db/database';
import { createSession } from '@/server/modules/people/sessions';
import { findOrCreateUser } from '@/server/modules/people/users';
import { type AxiosRequestConfig, create as createHttpClient } from 'axios';
import { startIsolatedApi } from './isolated-api';
import type { Person } from './people';

export interface SampleUser extends Person {
  id: string;
  call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteOutput<Name>>;
  /** Returns the image's URL. */
  uploadImage(jpeg: Buffer): Promise<string>;
}

export interface SampleApi {
  database: Database;
  setTime(instant: Instant): void;
  /** Creates the user unless the phone is known. */
  signIn(person: Person): Promise<SampleUser>;
  stop(): Promise<void>;
}

/** An interrupted load is discarded, so its many commits need not wait for the disk. */
function addLoadOptions(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c jit=off -c synchronous_commit=off');
  return url.toString();
}

/** A client of the real API, with a clock that the loader sets. */
export async function startSampleApi(databaseUrl: string, startTime: Date): Promise<SampleApi> {
  let now = startTime;
  const server = await startIsolatedApi(addLoadOptions(databaseUrl), () => now);
  const { database } = server.services;
  const httpClient = createHttpClient({
    baseURL: server.url,
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function sendRequest<Output>(token: string, request: AxiosRequestConfig): Promise<Output> {
    const headers = { Authorization: `Bearer ${token}`, 'X-Signature': 'unchecked' };
    const { status, data } = await httpClient.request<Output>({ ...request, headers });
    if (status < 400) return data;
    throw new Error(
      `${request.method} ${request.url} at ${now.toISOString()} answered ${status}: ${JSON.stringify(data)}`,
    );
  }

  async function signIn({ phone, name }: Person): Promise<SampleUser> {
    const { id, token } = await database.runTransaction(async (tx) => {
      const user = await findOrCreateUser(tx, { phone: phoneSchema.parse(phone), name });
      return { id: user.id, token: await createSession(tx, user.id) };
    });
    // The clock jumps by more than the idle timeout of a session.
    await database.pool.query(`update sessions set last_used_at = '2999-01-01' where user_id = $1`, [id]);
    return {
      id,
      name,
      phone,
      call: (routeName, input) => sendRequest(token, toHttpRequest(routes[routeName], input)),
      async uploadImage(jpeg) {
        const data = new FormData();
        data.append('file', new Blob([new Uint8Array(jpeg)]), 'picture.jpg');
        const request = { ...toHttpRequest(routes.uploadMedia), data };
        return (await sendRequest<RouteOutput<'uploadMedia'>>(token, request)).url;
      },
    };
  }

  return {
    database,
    signIn,
    setTime(instant) {
      now = new Date(instant);
    },
    async stop() {
      await database.pool.query('delete from sessions');
      await server.stop();
    },
  };
}
