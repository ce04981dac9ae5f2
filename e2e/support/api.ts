import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../mobile/src/types/api';

export type Schemas = components['schemas'];
export type Api = Client<paths>;

/** Returns a typed client that throws on every error response. */
export function createApi(baseUrl: string, token?: string): Api {
  const api = createClient<paths>({ baseUrl, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(`${request.method} ${request.url} answered ${response.status}: ${await response.text()}`);
    },
  });
  return api;
}

export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call;
  if (data === undefined) throw new Error('the response has no body');
  return data;
}
