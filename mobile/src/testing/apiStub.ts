import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, Problem } from '../types';

/** A method and a path, such as `POST /tasks`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

interface RecordedRequest {
  route: string;
  body: unknown;
  params: Record<string, unknown>;
  token: string | undefined;
  idempotencyKey: string | undefined;
  language: string | undefined;
}

type Handler = (request: RecordedRequest, config: InternalAxiosRequestConfig) => unknown;

const handlers = new Map<string, Handler>();
let requests: RecordedRequest[] = [];

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  return { config, status, data, statusText: '', headers: {} };
}

/** The axios adapter of every test. A route without a handler fails as a network error, as does any while offline. */
export async function handleStubRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const request: RecordedRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params ?? {},
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
    language: config.headers.get('Accept-Language')?.toString(),
  };
  requests.push(request);
  const handler = handlers.get(request.route);
  if (!handler || !onlineManager.isOnline()) {
    throw new AxiosError(`No response to ${request.route}`, AxiosError.ERR_NETWORK, config);
  }
  return buildResponse(config, 200, await handler(request, config));
}

/** Each call replaces the route's earlier handler. */
export const apiStub = {
  respond(route: Route, body?: object | ((request: RecordedRequest) => unknown)): void {
    handlers.set(route, (request) => (typeof body === 'function' ? body(request) : body));
  },

  refuse(route: Route, status: number, code: ErrorCode, details: Partial<Problem> = {}): void {
    const problem: Problem = { status, code, title: code, detail: code, ...details };
    handlers.set(route, (_request, config) => {
      throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, buildResponse(config, status, problem));
    });
  },

  fail(route: Route, failure: 'network' | 'timeout'): void {
    handlers.set(route, (_request, config) => {
      throw new AxiosError(failure, failure === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK, config);
    });
  },

  getRequests(route: Route): RecordedRequest[] {
    return requests.filter((request) => request.route === route);
  },

  reset(): void {
    handlers.clear();
    requests = [];
  },
};
