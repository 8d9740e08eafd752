import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ErrorResponse, ServerErrorCode } from '@certame/contract';

import { AppError } from '../appError';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClientOptions = {
  baseUrl: string;
  /** Fixed for the client's lifetime, so one user's data is never sent with another's token. */
  token?: string;
  /** Once aborted, the client sends no request and delivers no response. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
};

export type Tagged<Body> = { body: Body; etag: string };

export type HttpClient = {
  sendRequest: <Body>(config: AxiosRequestConfig) => Promise<Body>;
  /** Resolves to null when the resource still matches `etag`. */
  getIfChanged: <Body>(url: string, etag?: string) => Promise<Tagged<Body> | null>;
};

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function isErrorResponse(body: unknown): body is ErrorResponse & { code: ServerErrorCode } {
  return isObject(body) && 'code' in body && 'message' in body;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const axiosInstance = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    signal: options.signal,
    validateStatus: null,
  });

  function assertClientOpen({ url }: AxiosRequestConfig): void {
    if (options.signal?.aborted) throw new AppError('request_cancelled', `Client aborted: ${url}`);
  }

  async function fetchResponse(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    // A request's own `signal` replaces the client's, so axios alone does not enforce the latter.
    assertClientOpen(config);
    const response = await axiosInstance.request<unknown>(config).catch((error: unknown) => {
      const code = isCancel(error) ? 'request_cancelled' : 'network_unavailable';
      throw new AppError(code, `No response for ${config.url}: ${String(error)}`);
    });
    assertClientOpen(config);
    return response;
  }

  function readBody({ status, data, config }: AxiosResponse<unknown>): object {
    if (status < 300 && isObject(data)) return data;
    // A captive portal or proxy can answer with any status; only the API's own errors count.
    if (!isErrorResponse(data)) {
      throw new AppError('invalid_response', `Non-API body with status ${status}: ${config.url}`);
    }
    if (status === 401) options.onUnauthorized?.();
    throw new AppError(data.code, data.message, { status });
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return readBody(await fetchResponse(config)) as Body;
  }

  async function getIfChanged<Body>(url: string, etag?: string): Promise<Tagged<Body> | null> {
    const response = await fetchResponse({ url, headers: { 'If-None-Match': etag } });
    if (response.status === 304) return null;
    return { body: readBody(response) as Body, etag: String(response.headers.etag) };
  }

  return { sendRequest, getIfChanged };
}
