import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { describeError } from '../describeError';
import { Refusal } from '../Refusal';

const USER_AGENT = 'SortePerto/1.0 (independent app for lottery results and retailers)';
const RETRIES = 3;
const MAX_REDIRECTS = 5;
const MEGABYTE = 1024 * 1024;

export interface PoliteClientOptions {
  /** The largest reply, after decompression. */
  maxBytes?: number;
  /** For a whole request: connecting, the last byte of the reply and every retry. */
  timeoutMs?: number;
  /** The pause before the first retry. It doubles each time. */
  retryDelayMs?: number;
}

export interface Reply {
  bytes: Buffer;
  /** Empty when the server names none. */
  contentType: string;
}

export interface PoliteClient {
  get: (url: string) => Promise<Reply>;
  /** `form` is an encoded body such as `a=1&b=2`, or its fields. */
  post: (url: string, form: string | Record<string, string>) => Promise<Reply>;
}

const isTooLarge = (error: AxiosError): boolean => error.message.includes('maxContentLength');
const isOutOfTime = (error: AxiosError): boolean => error.code === 'ERR_CANCELED';

/** The status of a refusal. A reply that began well and then broke off has none. */
const refusalStatus = ({ response }: AxiosError): number | undefined =>
  response && response.status >= 300 ? response.status : undefined;

function mayPass(error: AxiosError): boolean {
  const status = refusalStatus(error);
  if (status) return status === 429 || status >= 500;
  return !isTooLarge(error) && !isOutOfTime(error);
}

/** Sends one request at a time, however many are asked for. A failure is a `Refusal`. */
export function createPoliteClient({
  maxBytes = 2 * MEGABYTE,
  timeoutMs = 20_000,
  retryDelayMs = 250,
}: PoliteClientOptions = {}): PoliteClient {
  const http = axios.create({
    headers: { 'User-Agent': USER_AGENT, Accept: '*/*' },
    responseType: 'arraybuffer',
    maxContentLength: maxBytes,
    maxRedirects: MAX_REDIRECTS,
  });
  axiosRetry(http, {
    retries: RETRIES,
    retryCondition: mayPass,
    retryDelay: (retry, error) => exponentialDelay(retry - 1, error, retryDelayMs),
  });

  function explain(error: AxiosError): string {
    const status = refusalStatus(error);
    if (status) return `answered with status ${status}`;
    if (isOutOfTime(error)) return `took longer than ${timeoutMs / 1000} seconds`;
    if (isTooLarge(error)) return `sent more than the limit of ${maxBytes / MEGABYTE} MB`;
    if (error.response) return 'broke off its reply';
    return `could not be reached: ${describeError(error.cause ?? error)}`;
  }

  async function send(url: string, request: AxiosRequestConfig): Promise<Reply> {
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      const { data, headers } = await http.request<Buffer>({ ...request, url, signal });
      return { bytes: data, contentType: String(headers['content-type'] ?? '') };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // Messages are logged and stored, so they leave out a password or token in the address.
      const { origin, pathname } = new URL(url);
      throw new Refusal(`${origin}${pathname} ${explain(error)}`);
    }
  }

  let lastRequest: Promise<unknown> = Promise.resolve();
  function inTurn(url: string, request: AxiosRequestConfig): Promise<Reply> {
    const reply = lastRequest.then(() => send(url, request));
    lastRequest = Promise.allSettled([reply]);
    return reply;
  }

  return {
    get: (url) => inTurn(url, { method: 'GET' }),
    post: (url, form) =>
      inTurn(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: form,
      }),
  };
}
