import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios';
import { ApiError, type Problem } from '@/contract/api-error';
import { type Endpoint, toHttpRequest } from '@/contract/route';
import type { RouteInput, RouteName, RouteOutput } from '@/contract/routes';
import { useSessionStore } from '@/stores/useSessionStore';
import endpoints from './endpoints.json';
import { ConnectionError, hasErrorCode } from './errors';

const TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

http.interceptors.request.use((config) => {
  const token = getToken();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl;
}

/** An axios error carries the token and the request body, so it never leaves this module. */
function toAppError(error: AxiosError<Partial<Problem> | undefined>): Error {
  const problem = error.response?.data;
  if (problem?.code) return new ApiError(problem.code, problem);
  return new ConnectionError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

export async function callApi<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: AxiosRequestConfig,
): Promise<RouteOutput<Name>> {
  if (!onlineManager.isOnline()) throw new ConnectionError('offline');
  const token = getToken();
  try {
    const response = await http.request<RouteOutput<Name>>({
      ...toHttpRequest(endpoints[name] as Endpoint, input),
      ...options,
    });
    // A reply that outlives its session must not reach the next person's screens.
    if (getToken() !== token) throw new ApiError('unauthenticated');
    return response.data;
  } catch (cause) {
    const error = isAxiosError(cause) ? toAppError(cause) : cause;
    if (hasErrorCode(error, 'unauthenticated') && getToken() === token)
      useSessionStore.getState().endSession();
    throw error;
  }
}
