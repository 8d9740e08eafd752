import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ErrorResponse, ServerErrorCode } from '@certame/contract';

import { AppError } from '../appError';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpClientOptions = {
  baseUrl: string;
  /** Fixed for the client's lifetime, so one user's data is never sent with another's token. */
  token?: string;
  /** Once aborted, the client sends no request and delivers no response. */
  signal?: AbortSignal;
  onUnauthorized?: (errorCode: ServerErrorCode) => void;
  /** Called after each request that was not cancelled. A captive portal is not the API. */
  onRequestSettled?: (isApiReachable: boolean) => void;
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

function isSuccess({ status, data, config }: AxiosResponse<unknown>): boolean {
  if (status === 304) return Boolean(config.headers.get('If-None-Match'));
  return status < 300 && isObject(data);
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
      if (isCancel(error)) throw new AppError('request_cancelled', `Cancelled: ${config.url}`);
      options.onRequestSettled?.(false);
      throw new AppError('network_unavailable', `No response for ${config.url}: ${String(error)}`);
    });
    assertClientOpen(config);
    options.onRequestSettled?.(isSuccess(response) || isErrorResponse(response.data));
    if (!isSuccess(response)) throwResponseError(response);
    return response;
  }

  function throwResponseError({ status, data, config }: AxiosResponse<unknown>): never {
    // A captive portal or proxy can answer with any status; only the API's own errors count.
    if (!isErrorResponse(data)) {
      throw new AppError('invalid_response', `Non-API body with status ${status}: ${config.url}`);
    }
    if (status === 401) options.onUnauthorized?.(data.code);
    throw new AppError(data.code, data.message, { status });
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return (await fetchResponse(config)).data as Body;
  }

  async function getIfChanged<Body>(url: string, etag?: string): Promise<Tagged<Body> | null> {
    const response = await fetchResponse({ url, headers: { 'If-None-Match': etag } });
    if (response.status === 304) return null;
    return { body: response.data as Body, etag: String(response.headers.etag) };
  }

  return { sendRequest, getIfChanged };
}
