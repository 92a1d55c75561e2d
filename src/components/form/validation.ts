import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { normalizePhone } from '../../utils/phones';

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return i18n.t('common.form.required');
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'common.form.tooLong' : 'common.form.tooMany';
    return i18n.t(key, { maximum: String(issue.maximum) });
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'array'
      ? i18n.t('common.form.required')
      : i18n.t('common.form.tooSmall', { minimum: String(issue.minimum) });
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return i18n.t(isEmail ? 'common.form.invalidEmail' : 'common.form.invalid');
}

/** Validates trimmed text, as the server does, and words the issues in the user's language. */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  const resolve = zodResolver(schema, { error: translateIssue });
  return (values, context, options) => {
    const entries = Object.entries(values).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]);
    return resolve(Object.fromEntries(entries) as Input, context, options);
  };
}

/** Accepts any usual spelling and outputs E.164. */
export const phoneSchema = z
  .string()
  .min(1)
  .transform(normalizePhone)
  .pipe(z.string({ error: () => i18n.t('common.form.invalidPhone') }));
