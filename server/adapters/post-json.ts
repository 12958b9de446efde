import { request } from 'undici';

const TIMEOUT_MS = 8_000;

/**
 * Returns the body of a 2xx reply, and throws on any other. A redirect is not followed: the POST could become
 * a GET, whose success would be taken for the gateway's.
 */
export async function postJson(url: string, body: string, headers: Record<string, string>): Promise<string> {
  const response = await request(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'User-Agent': 'Senlam', ...headers },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { statusCode } = response;
  const text = await response.body.text();
  if (statusCode >= 300)
    throw new Error(`the gateway at ${new URL(url).host} answered with status ${statusCode}`);
  return text;
}
