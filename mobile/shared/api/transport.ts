import { refusalSchema } from '@daily-wisdom/core/contracts/refusal';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { sessionToken, suspendSession } from '../account/session';
import { Failure } from './failure';

export type Transport = (request: AxiosRequestConfig) => Promise<unknown>;

const TIME_LIMIT_MS = 15_000;

function asFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return new Failure('unexpected');
  if (!error.response) {
    const late = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new Failure(late ? 'timeout' : 'offline');
  }
  const refusal = refusalSchema.safeParse(error.response.data).data;
  return refusal ? new Failure(refusal.reason, refusal) : new Failure('unavailable');
}

/** Sends a request as the signed-in person, and rejects only with a `Failure`. */
export function httpTransport(baseURL: string): Transport {
  const client = axios.create({ baseURL, timeout: TIME_LIMIT_MS });
  return async (request) => {
    const token = sessionToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return (await client.request<unknown>({ ...request, headers })).data;
    } catch (error) {
      const failure = asFailure(error);
      const expired = failure.code === 'unauthorized' && token === sessionToken();
      if (expired) suspendSession();
      throw failure;
    }
  };
}
