import type { ParseKeys } from 'i18next';

import { toApiError } from '../api/errors';
import { AREAS } from './areas';
import { i18n } from './index';

/** Looks `code` up in the `errors` of every area. */
export function translateErrorCode(code: string): string {
  const keys = Object.keys(AREAS).map((area) => `${area}.errors.${code}`);
  const key = keys.find((candidate) => i18n.exists(candidate)) ?? 'common.errors.unknown';
  return i18n.t(key as ParseKeys as 'common.errors.unknown');
}

function describeWait(seconds: number): string {
  if (seconds < 60) return i18n.t('common.wait.seconds', { count: seconds });
  if (seconds < 3600) return i18n.t('common.wait.minutes', { count: Math.ceil(seconds / 60) });
  return i18n.t('common.wait.hours', { count: Math.ceil(seconds / 3600) });
}

export function getErrorMessage(cause: unknown): string {
  const { code, retryAfterS } = toApiError(cause);
  const message = translateErrorCode(code);
  return retryAfterS ? `${message} ${describeWait(retryAfterS)}` : message;
}
