import { isAxiosError } from 'axios';

import type { ErrorResponse } from './generated/endpoints';

export interface ApiError extends ErrorResponse {
  /** Null when no response arrived. */
  status: number | null;
  retryAfterS?: number;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return isApiError(error) ? error : { status: null, code: 'unknown', message: String(error) };
  }
  if (!error.response) {
    return { status: null, code: 'network', message: error.message };
  }
  const { status, data, headers } = error.response;
  return {
    status,
    code: data?.code ?? 'unknown',
    message: data?.message ?? error.message,
    fields: data?.fields,
    retryAfterS: Number(headers['retry-after']) || undefined,
  };
}

/** Whether the same request may succeed later, unchanged. */
export function isTransient({ status, code }: ApiError): boolean {
  return status === null ? code === 'network' : status >= 500 || [401, 408, 429].includes(status);
}

/** Whether the item was deleted or the account may no longer see it. */
export function isGone(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 404);
}
