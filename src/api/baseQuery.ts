import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';

import { isGone, isTransient, toApiError } from './errors';
import type { ApiError } from './errors';
import type { HttpClient } from './HttpClient';
import type { ResponseCache } from './ResponseCache';
import type { Session } from './Session';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

export interface ResponseMeta {
  /** The data came from the response cache, and the server has not been asked yet. */
  needsRevalidation?: boolean;
}

interface Dependencies {
  http: HttpClient;
  responseCache: ResponseCache;
  session: Session;
}

interface QueryState {
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

function hasDataInStore({ getState, queryCacheKey = '' }: BaseQueryApi): boolean {
  return (getState() as QueryState).api.queries[queryCacheKey]?.data !== undefined;
}

/**
 * A query's first result comes from the response cache when it has one, so that no screen waits
 * for a weak signal. A forced query asks the server first and falls back to the cache.
 */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, object, ResponseMeta> = async (
  { url, method, body, params },
  queryApi,
) => {
  const { http, responseCache, session } = queryApi.extra as Dependencies;
  const request = { url, method, data: body, params };
  const cacheOwnerId = queryApi.type === 'query' && !method ? session.accountId : null;
  const cacheKey = http.getUrl(request);
  const readCache = async () =>
    cacheOwnerId && !hasDataInStore(queryApi)
      ? responseCache.read(cacheOwnerId, cacheKey)
      : undefined;

  const cached = queryApi.forced ? undefined : await readCache();
  if (cached !== undefined) return { data: cached, meta: { needsRevalidation: true } };

  try {
    const data = await http.send(request);
    if (cacheOwnerId && cacheOwnerId === session.accountId) {
      void responseCache.write(cacheOwnerId, cacheKey, data);
    }
    return { data };
  } catch (cause) {
    const error = toApiError(cause);
    if (cacheOwnerId && isGone(error)) await responseCache.remove(cacheOwnerId, cacheKey);
    const fallback = isTransient(error) ? await readCache() : undefined;
    return fallback === undefined ? { error } : { data: fallback };
  }
};
